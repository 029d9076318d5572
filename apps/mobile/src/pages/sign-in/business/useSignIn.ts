import {
  appReturnAddress,
  authorizePath,
  oauthClientId,
  returnPath,
  tokenPath,
} from '@city-guide/contract/members/sign-in';
import { exchangeCodeAsync, makeRedirectUri, useAuthRequest } from 'expo-auth-session';
import { useEffect, useRef, useState } from 'react';

import { goBack } from '@/lib/navigation';
import { serverUrl } from '@/lib/server-url';
import { settleSignIn } from '@/lib/session/prompt';
import { sessionStarted } from '@/lib/session/slice';
import { useAppDispatch } from '@/lib/store';

const client = {
  clientId: oauthClientId,
  redirectUri: makeRedirectUri({ native: appReturnAddress, path: returnPath }),
};

const discovery = {
  authorizationEndpoint: serverUrl(authorizePath),
  tokenEndpoint: serverUrl(tokenPath),
};

export function useSignIn() {
  const dispatch = useAppDispatch();
  const [request, , prompt] = useAuthRequest(client, discovery);
  const [phase, setPhase] = useState<'idle' | 'busy' | 'failed'>('idle');
  const signedIn = useRef(false);

  // Whoever asked carries on only once this screen has gone, so that their own navigation is not undone.
  useEffect(() => () => settleSignIn(signedIn.current), []);

  async function authorise() {
    const result = await prompt();
    if (result.type === 'error') return setPhase('failed');
    if (result.type !== 'success') return setPhase('idle');
    const { accessToken } = await exchangeCodeAsync(
      {
        ...client,
        code: result.params.code ?? '',
        extraParams: { code_verifier: request?.codeVerifier ?? '' },
      },
      discovery,
    );
    dispatch(sessionStarted({ token: accessToken, startedAt: Date.now() }));
    signedIn.current = true;
    goBack();
  }

  return {
    ready: request !== null,
    phase,
    signIn() {
      setPhase('busy');
      authorise().catch(() => setPhase('failed'));
    },
  };
}
