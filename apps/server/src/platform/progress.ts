import { SECOND } from '@city-guide/contract/common/durations';

const PAUSE = 2 * SECOND;

/** Tells the operator how long work is getting on, at most every two seconds. Quick work says nothing. */
export function showProgress() {
  let due = performance.now() + PAUSE;
  return (line: string) => {
    if (performance.now() < due) return;
    due = performance.now() + PAUSE;
    console.error(`${line}…`);
  };
}
