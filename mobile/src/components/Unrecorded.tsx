import type { ReactNode } from 'react';
import { useBlockScreenshots } from '@/device/screen-capture';

/** For a modal. Android gives it a window of its own, which takes the block only as it opens. */
export function Unrecorded({ children }: { children: ReactNode }): ReactNode {
  return useBlockScreenshots() && children;
}
