/** What the app tells the viewer page. In a WebView, the PDF arrives in base64. */
export type ViewerCommand =
  { type: 'open'; pdf: Uint8Array | string } | { type: 'zoom'; zoom: number } | { type: 'end' };

/** What the viewer page tells the app. */
export type ViewerReport =
  | { type: 'ready' }
  | { type: 'position'; page: number; pages: number; atEnd: boolean }
  | { type: 'failed' };
