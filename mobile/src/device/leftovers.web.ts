export function discardLeftover(uri: string): void {
  URL.revokeObjectURL(uri);
}

export function sweepLeftovers(): void {
  // A browser keeps pictures in memory only, and they go with the page.
}
