/** What the app tells the viewer page. */
export type ViewerCommand =
  { type: 'open'; base64: string } | { type: 'zoom'; zoom: number } | { type: 'end' };

/** What the viewer page tells the app. */
export type ViewerReport =
  | { type: 'ready' }
  | { type: 'position'; page: number; pages: number; atEnd: boolean }
  | { type: 'failed' };
