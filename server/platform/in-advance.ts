/** Marks work that was started early and may never be awaited. It still throws where it is. */
export function inAdvance<T>(work: Promise<T>): Promise<T> {
  work.catch(() => undefined);
  return work;
}
