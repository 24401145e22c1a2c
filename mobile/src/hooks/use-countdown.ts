import { SECOND } from '@notary/core/time';
import { useEffect } from 'react';
import { checkServer, useNow } from '@/api/connection';

/** The time left until an instant that the server set. */
export function useCountdown(until: string | null | undefined): { seconds: number; text: string } {
  const now = useNow();
  useEffect(() => {
    if (until) void checkServer();
  }, [until]);
  const seconds = until ? Math.max(0, Math.ceil((Date.parse(until) - now.getTime()) / SECOND)) : 0;
  return { seconds, text: `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}` };
}
