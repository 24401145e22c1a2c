import { SECOND } from '@notary/core/time';
import { useEffect } from 'react';
import { refreshUser } from '@/stores/session';

/** Rereads the account while someone else, a notary or another device, may be about to open it. */
export function useWatchAccount(): void {
  useEffect(() => {
    const timer = setInterval(() => void Promise.allSettled([refreshUser()]), 3 * SECOND);
    return () => clearInterval(timer);
  }, []);
}
