import {
  appReturnAddress,
  authorizePath,
  oauthClientId,
  returnPath,
  tokenPath,
} from '@city-guide/contract/members/sign-in';
import { exchangeCodeAsync, makeRedirectUri, useAuthRequest } from 'expo-auth-session';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { i18n } from '@/lib/i18n';
import { signInWith } from '@/lib/member/sign-in';
import { goBack } from '@/lib/navigation';
import { serverUrl } from '@/lib/server-url';
import { isAskedToSignIn, settleSignIn } from '@/lib/session/prompt';
import { store } from '@/lib/store';
import { showToast } from '@/lib/toast';

import { forgetRequest, keepRequest, keptVerifier } from './kept-request';

const client = {
  clientId: oauthClientId,
  redirectUri: makeRedirectUri({ native: appReturnAddress, path: returnPath }),
};

const discovery = {
  authorizationEndpoint: serverUrl(authorizePath),
  tokenEndpoint: serverUrl(tokenPath),
};

async function redeem(code = '', verifier = '') {
  const { accessToken } = await exchangeCodeAsync(
    { ...client, code, extraParams: { code_verifier: verifier } },
    discovery,
  );
  forgetRequest().catch(() => {});
  await signInWith(accessToken);
}

export function useSignIn() {
  // These are set when the browser's return started the app.
  const { code, state } = useLocalSearchParams<{ code?: string; state?: string }>();
  // As it stood on arrival, since signing in changes it before the screen has gone.
  const [{ kept, session }] = useState(store.getState);
  // A refused token is held until its prompt closes, so a member who was asked has one that no longer works.
  const [isStillSignedIn] = useState(() => session.token !== null && !isAskedToSignIn());
  const [request, , prompt] = useAuthRequest(client, discovery);
  const [phase, setPhase] = useState<'idle' | 'busy' | 'failed'>(state ? 'busy' : 'idle');
  const signedIn = useRef(false);

  // Whoever asked carries on only once this screen has gone, so that their own navigation is not undone.
  useEffect(() => () => settleSignIn(signedIn.current), []);

  function leave() {
    signedIn.current = true;
    goBack();
  }

  useEffect(() => {
    if (!state) return;
    keptVerifier(state)
      .then((verifier) => redeem(code, verifier))
      .then(() => {
        leave();
        showToast(i18n.t('signIn.done'));
      })
      .catch(() => setPhase('failed'));
  }, [code, state]);

  async function authorise() {
    // Not awaited, since a browser opens its pop-up only within the tap. Signing in works without it.
    if (request) keepRequest(request).catch(() => {});
    const result = await prompt();
    if (result.type === 'error') return setPhase('failed');
    if (result.type !== 'success') return setPhase('idle');
    await redeem(result.params.code, request?.codeVerifier);
    leave();
  }

  return {
    ready: request !== null,
    phase,
    /** The member whose sign-in ended without their signing out. Release 0.1.0 did not keep the name. */
    ended: kept.ownerId === null || isStillSignedIn ? undefined : { name: kept.ownerName },
    signIn() {
      setPhase('busy');
      authorise().catch(() => setPhase('failed'));
    },
  };
}
