import { MINUTE, SECOND } from '@city-guide/contract/common/durations';

/** How long an answer counts as fresh, unless its screen says otherwise. */
export const USUAL_MAX_AGE_MS = 15 * MINUTE;

const [FIRST_PAUSE_MS, LONGEST_PAUSE_MS] = [2 * SECOND, 30 * SECOND];

/** Spaces out the tries of something that keeps failing. The pauses are short again after a quiet spell. */
export function createBackoff() {
  let [pause, triedAt] = [FIRST_PAUSE_MS, 0];
  return {
    /** Returns the way to call it off. */
    schedule(retry: () => void) {
      if (Date.now() - triedAt > LONGEST_PAUSE_MS) pause = FIRST_PAUSE_MS;
      const timer = setTimeout(() => {
        [pause, triedAt] = [Math.min(2 * pause, LONGEST_PAUSE_MS), Date.now()];
        retry();
      }, pause);
      return () => clearTimeout(timer);
    },
  };
}
