/** Runs calls to the device one after another, so that the last one asked for is the one that stands. */
export function takeTurns() {
  let last: Promise<unknown> = Promise.resolve();
  /** For comforts that the app works without: a failure is dropped. */
  return (work: () => Promise<unknown>): void => {
    last = last.then(work).catch(() => undefined);
  };
}
