export function useBlockScreenshots(): void {
  // A browser cannot block screenshots.
}
