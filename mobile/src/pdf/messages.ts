/** What the app tells the viewer page. In a WebView, bytes arrive in base64. */
export type ViewerCommand =
  | { type: 'open'; length: number }
  | { type: 'range'; begin: number; bytes: Uint8Array | string }
  | { type: 'zoom'; zoom: number }
  | { type: 'end' };

/** What the viewer page tells the app. */
export type ViewerReport =
  | { type: 'ready' }
  | { type: 'wants'; begin: number; end: number }
  | { type: 'position'; page: number; pages: number; atEnd: boolean }
  | { type: 'failed' };
