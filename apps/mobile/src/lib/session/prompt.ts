import { router } from 'expo-router';

let open: { outcome: Promise<boolean>; settle: (signedIn: boolean) => void } | undefined;

/** Opens Sign-in over the current screen and resolves once it has closed. Concurrent callers share one. */
export function askToSignIn() {
  if (!open) {
    let settle: (signedIn: boolean) => void = () => {};
    const outcome = new Promise<boolean>((resolve) => (settle = resolve));
    open = { outcome, settle };
    router.navigate('/sign-in');
  }
  return open.outcome;
}

export const isAskedToSignIn = () => open !== undefined;

export function settleSignIn(signedIn: boolean) {
  open?.settle(signedIn);
  open = undefined;
}
