import { sessionEnded } from '../session/slice';
import { store } from '../store';
import { memberApi } from './member.service';

/** Drops the token and everything of the member on this device. */
export const forgetSession = () => void store.dispatch(sessionEnded('signed-out'));

/** Revokes the token too. The device forgets the member even when the server cannot be told. */
export async function signOut() {
  await store.dispatch(memberApi.endpoints.revokeSession.initiate());
  forgetSession();
}
