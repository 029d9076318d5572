import {
  appReturnAddress,
  authorizePath,
  oauthClientId,
  returnPath,
  tokenPath,
} from '@city-guide/contract/members/sign-in';
import { exchangeCodeAsync, makeRedirectUri, useAuthRequest } from 'expo-auth-session';
import { useEffect, useRef, useState } from 'react';

import { signInWith } from '@/lib/member/sign-in';
import { goBack } from '@/lib/navigation';
import { serverUrl } from '@/lib/server-url';
import { settleSignIn } from '@/lib/session/prompt';
import { store } from '@/lib/store';

const client = {
  clientId: oauthClientId,
  redirectUri: makeRedirectUri({ native: appReturnAddress, path: returnPath }),
};

const discovery = {
  authorizationEndpoint: serverUrl(authorizePath),
  tokenEndpoint: serverUrl(tokenPath),
};

export function useSignIn() {
  // As it stood on arrival, since signing in changes it before the screen has gone.
  const [{ ownerId, ownerName }] = useState(() => store.getState().kept);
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
    await signInWith(accessToken);
    signedIn.current = true;
    goBack();
  }

  return {
    ready: request !== null,
    phase,
    /** The member whose sign-in ended without their signing out. Release 0.1.0 did not keep the name. */
    ended: ownerId === null ? undefined : { name: ownerName },
    signIn() {
      setPhase('busy');
      authorise().catch(() => setPhase('failed'));
    },
  };
}
