import { askToSignIn } from '../session/prompt';
import { store } from '../store';

/** Runs a member-only action: at once for a member, and after Sign-in for a guest who goes through with it. */
export async function asMember(action: () => unknown) {
  if (store.getState().session.token || (await askToSignIn())) await action();
}
