import { createClient } from '@notary/core/client';
import { getHealth } from '@notary/core/contract/service';
import { isProblem } from '@notary/core/problem';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { usePreferences } from '@/stores/preferences';
import { send } from './send';

let clockOffsetMs = 0;
let checking: Promise<void> | null = null;

// "Online" means that our server answers, which a network alone does not promise.
onlineManager.setEventListener(() => undefined);

/** Asks the server for its mode and time, and learns from that whether it can be reached. */
export function checkServer(): Promise<void> {
  checking ??= createClient(send)(getHealth)
    .then(
      ({ mode, now }) => {
        clockOffsetMs = Date.parse(now) - Date.now();
        usePreferences.setState({ demo: mode === 'demo' });
        onlineManager.setOnline(true);
      },
      (error: unknown) => onlineManager.setOnline(isProblem(error, 'rate_limited')),
    )
    .finally(() => (checking = null));
  return checking;
}

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsDemo(): boolean {
  return usePreferences(({ demo }) => demo);
}

/** Locks and deadlines are set by the server's clock, and a phone's may be wrong. */
export function serverNow(): Date {
  return new Date(Date.now() + clockOffsetMs);
}

export function useNow(everyMs = 1000): Date {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
