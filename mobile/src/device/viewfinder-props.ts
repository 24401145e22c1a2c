import type { Ref } from 'react';

export type CameraState = 'starting' | 'ready' | 'denied' | 'missing';

export interface Shutter {
  /** The address of a temporary picture at the camera's full size. */
  takePicture(): Promise<string>;
}

export interface ViewfinderProps {
  ref?: Ref<Shutter>;
  facing: 'front' | 'back';
  torch: boolean;
  /** From 0 to 1, as a share of what the camera can do. */
  zoom: number;
  onState: (state: CameraState) => void;
  /** Given only when QR codes are wanted. */
  onCode?: (text: string) => void;
}
