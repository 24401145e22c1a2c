import { usePreventScreenCapture } from 'expo-screen-capture';
import { useId } from 'react';

/** Blocks screenshots and recordings while the caller is mounted. Callers may overlap. */
export function useBlockScreenshots(): void {
  usePreventScreenCapture(useId());
}
