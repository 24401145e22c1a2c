import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { useEffect, useId, useState } from 'react';

/**
 * Blocks screenshots and recordings while the caller is mounted. Callers may overlap.
 * It turns true once the system has answered, also with a refusal, so that nobody is locked out.
 */
export function useBlockScreenshots(): boolean {
  const key = useId();
  const [answered, setAnswered] = useState(false);
  useEffect(() => {
    void Promise.allSettled([preventScreenCaptureAsync(key)]).then(() => setAnswered(true));
    return () => void allowScreenCaptureAsync(key);
  }, [key]);
  return answered;
}
