/** Calls that come while the work is running share that run. */
export function singleFlight<Args extends unknown[], Result>(work: (...args: Args) => Promise<Result>) {
  let running: Promise<Result> | undefined;
  return (...args: Args) => (running ??= work(...args).finally(() => (running = undefined)));
}
