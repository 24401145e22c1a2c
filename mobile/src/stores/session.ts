import { getMe, signOut, type Session } from '@notary/core/contract/accounts';
import { User } from '@notary/core/contract/user';
import { SECOND } from '@notary/core/time';
import { getRandomBytes } from 'expo-crypto';
import { modelName, osName } from 'expo-device';
import { create } from 'zustand';
import { call } from '@/api/client';
import {
  currentCredentials,
  loadCredentials,
  setCredentials,
  whenCredentialsRefused,
} from '@/api/credentials';
import { keepReplies } from '@/api/keep-replies';
import { forgetOutbox, loadOutbox, OUTBOX } from '@/api/outbox/store';
import { queryClient } from '@/api/query-client';
import { toHex } from '@/device/digest';
import { sweepLeftovers } from '@/device/leftovers';
import { clearNotifications } from '@/device/notifications';
import { tellOtherTabs } from '@/device/other-tabs';
import { readSecret, writeSecret } from '@/device/secrets';
import { usePreferences } from './preferences';
import { openVault, vault, wipeVault } from './vault';

export type Stage = 'signed_out' | 'unverified' | 'locked' | 'ready';

const DEVICE_KEY = 'device-key';
const USER = 'user';
/** How long signing out waits to tell the server, before it wipes the device regardless. */
const FAREWELL = 3 * SECOND;

export const useSession = create<{ user: User | null; restored: boolean }>(() => ({
  user: null,
  restored: false,
}));

let restoring: Promise<void> | null = null;
let leaving: Promise<void> = Promise.resolve();
let stopKeepingReplies: (() => void) | null = null;
const userReads = { asked: 0, shown: 0 };

// The author of unsent work did not choose to lose it. It waits, encrypted, for their return.
whenCredentialsRefused(() => void leave(OUTBOX));

export function useUser(): User | null {
  return useSession(({ user }) => user);
}

export function stageOf(user: User | null): Stage {
  if (!user) return 'signed_out';
  if (!user.deviceKnown) return 'locked';
  return user.ekycStatus === 'verified' ? 'ready' : 'unverified';
}

/** Opens the last session from the device alone, so it works offline and with an expired token. */
export function restoreSession(): Promise<void> {
  restoring ??= (async () => {
    await usePreferences.persist.rehydrate();
    sweepLeftovers();
    const credentials = await loadCredentials();
    if (!credentials) return;
    await openVault(credentials.accountId);
    const user = await vault.readJson(USER, User);
    // The iOS keychain outlives an uninstall. Tokens without their store are not a session.
    await (user ? enter(user) : leave());
  })()
    // A keychain is unreadable until the phone's first unlock. Nothing is wiped, and we try again.
    .catch(() => void (restoring = null))
    .finally(() => useSession.setState({ restored: true }));
  return restoring;
}

export async function startSession({ user, ...tokens }: Session): Promise<void> {
  await Promise.allSettled([leaving]);
  stopKeepingReplies?.();
  queryClient.clear();
  await openVault(user.id);
  await vault.writeJson(USER, user);
  await setCredentials({ ...tokens, accountId: user.id });
  await enter(user);
  tellOtherTabs();
}

export async function refreshUser(): Promise<void> {
  if (!useSession.getState().user) return;
  const turn = ++userReads.asked;
  const user = await call(getMe);
  if (turn < userReads.shown) return;
  userReads.shown = turn;
  // Proving an identity that already has an account moves the session to that account.
  const credentials = currentCredentials();
  if (credentials && credentials.accountId !== user.id)
    return startSession({ ...credentials, user });
  if (JSON.stringify(user) === JSON.stringify(useSession.getState().user)) return;
  useSession.setState({ user });
  await vault.writeJson(USER, user);
}

/** Signs out and erases all that this account kept on the device, unsent work included. */
export async function endSession(): Promise<void> {
  if (currentCredentials()) {
    let timer: ReturnType<typeof setTimeout> | undefined;
    await Promise.race([
      Promise.allSettled([call(signOut)]),
      new Promise(resolve => (timer = setTimeout(resolve, FAREWELL))),
    ]);
    clearTimeout(timer);
  }
  await leave();
}

/** The key outlives a sign-out: it is how the server knows this device the next time. */
export async function deviceIdentity(): Promise<{ deviceKey: string; deviceName: string }> {
  let deviceKey = await readSecret(DEVICE_KEY);
  if (!deviceKey) {
    deviceKey = toHex(getRandomBytes(32));
    await writeSecret(DEVICE_KEY, deviceKey);
  }
  return { deviceKey, deviceName: [modelName, osName].filter(Boolean).join(', ').slice(0, 100) };
}

async function enter(user: User): Promise<void> {
  [stopKeepingReplies] = await Promise.all([keepReplies(), loadOutbox()]);
  useSession.setState({ user });
}

function leave(spared?: string): Promise<void> {
  leaving = Promise.allSettled([leaving]).then(async () => {
    stopKeepingReplies?.();
    try {
      await Promise.all([setCredentials(null), wipeVault(spared), clearNotifications()]);
      sweepLeftovers();
    } finally {
      useSession.setState({ user: null });
      queryClient.clear();
      forgetOutbox();
      tellOtherTabs();
    }
  });
  return leaving;
}
