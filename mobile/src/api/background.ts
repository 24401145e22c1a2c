import { MINUTE, SECOND } from '@notary/core/time';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { watchNetwork } from '@/device/network';
import { refreshUser, restoreSession, stageOf, useSession } from '@/stores/session';
import { announceAlerts } from './announce-alerts';
import { checkServer } from './connection';
import { sendOutbox } from './outbox/send-outbox';
import { prepareForOffline } from './prepare-for-offline';

const RETRY_EVERY = 5 * SECOND;

/** All that the app does unasked. It runs in front, and from the system's background task. */
export async function catchUp(): Promise<void> {
  await restoreSession();
  await checkServer();
  if (!onlineManager.isOnline()) return;
  await refreshUser();
  if (stageOf(useSession.getState().user) !== 'ready') return;
  await sendOutbox();
  await Promise.all([announceAlerts(), prepareForOffline()]);
}

/** Catches up now, on reconnect, on return to the front, at sign-in, and once a minute. */
export function keepCatchingUp(): () => void {
  // Whatever fails here is tried again at the next of these moments.
  const run = (): void => void catchUp().catch(() => undefined);
  const retry = (): void =>
    void (onlineManager.isOnline() ? sendOutbox() : checkServer()).catch(() => undefined);
  const foreground = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') run();
  });
  const timers = [setInterval(run, MINUTE), setInterval(retry, RETRY_EVERY)];
  const stops = [
    watchNetwork(connected => (connected ? void checkServer() : onlineManager.setOnline(false))),
    onlineManager.subscribe(online => online && run()),
    useSession.subscribe(({ user }, before) => stageOf(user) !== stageOf(before.user) && run()),
  ];
  run();
  return () => {
    foreground.remove();
    timers.forEach(clearInterval);
    stops.forEach(stop => stop());
  };
}
