/** Where an outside service is, and how long it may take. */
export interface ProviderAddress {
  url: string;
  token: string;
  timeoutMs: number;
}

const MAX_REPLY_BYTES = 64 * 1024;

/** Its code goes to the log. What the provider said does not, since it may quote the request. */
export class ProviderError extends Error {
  constructor(readonly code: string) {
    super(`The provider failed: ${code}`);
  }
}

/** Throws unless the provider answers 200 with JSON in time. A redirect is never followed. */
export async function postJson(
  { url, token, timeoutMs }: ProviderAddress,
  body: object,
): Promise<unknown> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (response.status !== 200) {
    await response.body?.cancel();
    throw new ProviderError(`HTTP_${response.status}`);
  }
  let size = 0;
  const limit = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, stream) {
      if ((size += chunk.length) > MAX_REPLY_BYTES) throw new ProviderError('REPLY_TOO_LARGE');
      stream.enqueue(chunk);
    },
  });
  return new Response(response.body?.pipeThrough(limit)).json();
}
