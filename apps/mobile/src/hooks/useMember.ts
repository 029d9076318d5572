import { sessionApi } from '@/lib/session/endpoints';
import { askToSignIn } from '@/lib/session/prompt';
import { sessionEnded } from '@/lib/session/slice';
import { store, useAppSelector } from '@/lib/store';

export const useSignedIn = () => useAppSelector((state) => state.session.token !== null);

/** The signed-in member, once known. */
export function useMember() {
  const signedIn = useSignedIn();
  return sessionApi.useMeQuery(undefined, { skip: !signedIn }).currentData;
}

/** Runs a member-only action: at once for a member, and after Sign-in for a guest who goes through with it. */
export async function asMember(action: () => unknown) {
  if (store.getState().session.token || (await askToSignIn())) await action();
}

/** Drops the token and everything of the member on this device. */
export const forgetSession = () => void store.dispatch(sessionEnded('signed-out'));

/** Revokes the token too. The device forgets the member even when the server cannot be told. */
export async function signOut() {
  await store.dispatch(sessionApi.endpoints.revokeSession.initiate());
  forgetSession();
}
