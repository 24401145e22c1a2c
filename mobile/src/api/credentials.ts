import { createClient } from '@notary/core/client';
import { refreshSession, Tokens } from '@notary/core/contract/accounts';
import { isProblem, Problem } from '@notary/core/problem';
import { z } from 'zod';
import { readSecret, removeSecret, writeSecret } from '@/device/secrets';
import { send } from './send';

const SECRET = 'credentials';
const Credentials = Tokens.extend({ accountId: z.string() });
export type Credentials = z.infer<typeof Credentials>;

let current: Credentials | null = null;
let renewing: Promise<void> | null = null;
let onRefused = (): void => undefined;

export function currentCredentials(): Credentials | null {
  return current;
}

export async function loadCredentials(): Promise<Credentials | null> {
  return (current = await readStored());
}

export async function setCredentials(credentials: Credentials | null): Promise<void> {
  current = credentials;
  await (credentials ? writeSecret(SECRET, JSON.stringify(credentials)) : removeSecret(SECRET));
}

export function whenCredentialsRefused(listener: () => void): void {
  onRefused = listener;
}

/** Replaces credentials that got a 401. However many requests ask, the server is asked once. */
export async function renewCredentials(expired: Credentials): Promise<void> {
  if (current === expired) renewing ??= renew(expired).finally(() => (renewing = null));
  await renewing;
}

/** Ends the session, unless a newer one has taken its place. */
export function refuseCredentials(refused: Credentials): Problem {
  if (current === refused) {
    current = null;
    onRefused();
  }
  return new Problem('signed_out');
}

async function renew(expired: Credentials): Promise<void> {
  // Another browser tab may have renewed them, and a refresh token works once.
  const stored = await readStored();
  const { refreshToken } = stored?.accountId === expired.accountId ? stored : expired;
  try {
    const tokens = await createClient(send)(refreshSession, { body: { refreshToken } });
    if (current === expired) await setCredentials({ ...tokens, accountId: expired.accountId });
  } catch (error) {
    // Only the server's own "no" ends a session. A dead line or a busy server does not.
    throw isProblem(error) && error.status === 401 ? refuseCredentials(expired) : error;
  }
}

async function readStored(): Promise<Credentials | null> {
  return Credentials.safeParse(JSON.parse((await readSecret(SECRET)) ?? 'null')).data ?? null;
}
