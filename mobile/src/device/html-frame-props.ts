import type { Ref } from 'react';

export interface FrameHandle {
  /** A browser's frame gets the object itself. A WebView gets its JSON, with bytes in base64. */
  post(message: Record<string, string | number | Uint8Array>): void;
}

export interface HtmlFrameProps {
  ref: Ref<FrameHandle>;
  title: string;
  html: string;
  onMessage: (text: string) => void;
}
