import { useDeferredValue, type ReactNode } from 'react';

/** The lower part of a long screen. It is drawn once the top is showing. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
