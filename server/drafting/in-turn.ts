let last: Promise<unknown> = Promise.resolve();

/** Makes large files one after another, so that this process holds one of them at a time. */
export function inTurn<T>(work: () => Promise<T>): Promise<T> {
  const result = last.then(work);
  last = result.then(
    () => undefined,
    () => undefined,
  );
  return result;
}
