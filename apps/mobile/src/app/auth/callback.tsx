import { Redirect, useLocalSearchParams } from 'expo-router';

import { useSignedIn } from '@/hooks/useSignedIn';

/** Reached only when no sign-in is waiting for this address, as after Android ended the app behind the browser. */
export default function UnawaitedReturn() {
  const { code, state } = useLocalSearchParams<{ code?: string; state?: string }>();
  const signedIn = useSignedIn();
  return <Redirect href={state && !signedIn ? { pathname: '/sign-in', params: { code, state } } : '/'} />;
}
