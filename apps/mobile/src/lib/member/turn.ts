import { sessionEnded, sessionStarted } from '../session/slice';
import { store, useAppSelector } from '../store';
import { memberRecognised } from '../store/kept';

/** As a `key`, it keeps one member's half-filled form from the next. */
export const useTurn = () => useAppSelector((state) => state.session.turn);

/** For work that outlasts a moment: the function returned says whether the same person still has the device. */
export function watchTurn() {
  const { turn } = store.getState().session;
  return () => store.getState().session.turn === turn;
}

/** Calls the listener each time that a sign-in ends, and returns the way to stop. */
export function onTurnEnd(listener: () => void) {
  let isSameTurn = watchTurn();
  return store.subscribe(() => {
    if (isSameTurn()) return;
    isSameTurn = watchTurn();
    listener();
  });
}

/** Gives the device to the member whose token this is. All that is another's goes first. */
export function admitMember(
  member: { id: string; displayName: string },
  token = store.getState().session.token,
) {
  const { kept, session } = store.getState();
  const isAnother = kept.ownerId ? kept.ownerId !== member.id : session.token && session.token !== token;
  if (isAnother) store.dispatch(sessionEnded('signed-out'));
  store.dispatch(memberRecognised(member));
  if (isAnother || session.token !== token) store.dispatch(sessionStarted({ token, startedAt: Date.now() }));
}
