import { createClient, type ApiRequest, type Call, type CallArguments } from '@notary/core/client';
import type { Endpoint, Reply } from '@notary/core/contract/endpoint';
import { uploadPhoto } from '@notary/core/contract/uploads';
import type { PhotoPurpose } from '@notary/core/photos';
import { isProblem, Problem } from '@notary/core/problem';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { checkServer } from './connection';
import {
  currentCredentials,
  refuseCredentials,
  renewCredentials,
  type Credentials,
} from './credentials';
import { send, type Answer } from './send';

/** The last write whose reply never came. The user's own retry of it goes under the same key. */
let unanswered: { fingerprint: string; idempotencyKey: string } | null = null;

/** One attempt, with no idempotency key of its own. For reads, and for the outbox. */
export const call: Call = createClient(async (request, endpoint) => {
  try {
    return await (endpoint.access === 'public' ? send : sendSignedIn)(request, endpoint);
  } catch (error) {
    if (isProblem(error, 'offline')) await checkServer();
    throw error;
  }
});

/** Calls the server. A write has its effect once, however often a poor line makes it repeat. */
export const api: Call = async <E extends Endpoint>(
  endpoint: E,
  ...[input, options]: CallArguments<E>
) => {
  const attempt = (idempotencyKey?: string): Promise<Reply<E>> =>
    call(endpoint, ...([input, { idempotencyKey }] as CallArguments<E>));
  if (endpoint.method === 'GET' || endpoint.access === 'public') return attempt();

  const fingerprint = fingerprintOf(endpoint, input);
  const idempotencyKey =
    options?.idempotencyKey ??
    (unanswered?.fingerprint === fingerprint ? unanswered.idempotencyKey : randomUUID());
  try {
    const reply = await attempt(idempotencyKey).catch((error: unknown) => {
      // A wrong PIN or code is charged each time it arrives, so only its owner may resend it.
      const repeat = isProblem(error, 'offline') && onlineManager.isOnline() && !endpoint.secrets;
      if (!repeat) throw error;
      return attempt(idempotencyKey);
    });
    unanswered = null;
    return reply;
  } catch (error) {
    unanswered = isUnanswered(error) ? { fingerprint, idempotencyKey } : null;
    throw error;
  }
};

export async function upload(
  { bytes }: { bytes: Uint8Array },
  purpose: PhotoPurpose,
): Promise<string> {
  return (await api(uploadPhoto, { query: { purpose }, file: bytes })).fileRef;
}

/** Our server's reply did not arrive: nothing came, or a proxy answered in its place. */
export function isUnanswered(error: unknown): boolean {
  return isProblem(error, 'offline') || isProblem(error, 'bad_reply');
}

async function sendSignedIn(request: ApiRequest, endpoint: Endpoint): Promise<Answer> {
  const first = credentialsOf(currentCredentials()?.accountId);
  let answer = await send(request, endpoint, first.accessToken);
  if (answer.status === 401) {
    await renewCredentials(first);
    const renewed = credentialsOf(first.accountId);
    answer = await send(request, endpoint, renewed.accessToken);
    if (answer.status === 401) throw refuseCredentials(renewed);
  }
  // A slow reply must not land in the cache of whoever has signed in since.
  credentialsOf(first.accountId);
  return answer;
}

function credentialsOf(accountId: string | undefined): Credentials {
  const credentials = currentCredentials();
  if (!credentials || credentials.accountId !== accountId) throw new Problem('signed_out');
  return credentials;
}

/** A PIN counts too. The server ignores it on a repeat, and would call a second choice saved. */
function fingerprintOf({ method, path, upload: isUpload }: Endpoint, input: unknown): string {
  return isUpload ? randomUUID() : JSON.stringify([method, path, input]);
}
