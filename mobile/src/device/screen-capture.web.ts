/** A page cannot stop a screenshot, so there is nothing to wait for. */
export function useBlockScreenshots(): boolean {
  return true;
}
