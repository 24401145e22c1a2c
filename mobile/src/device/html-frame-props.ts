import type { Ref } from 'react';

export interface FrameHandle {
  post(text: string): void;
}

export interface HtmlFrameProps {
  ref: Ref<FrameHandle>;
  title: string;
  html: string;
  onMessage: (text: string) => void;
}
