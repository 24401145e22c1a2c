import type { ApiRequest, ApiResponse } from '@notary/core/client';
import type { Endpoint } from '@notary/core/contract/endpoint';
import { Problem } from '@notary/core/problem';
import { MINUTE, SECOND } from '@notary/core/time';
import { formWithFile } from '@/device/form-data';
import { SERVER_ADDRESS } from '@/device/server-address';

export interface Answer extends ApiResponse {
  status: number;
}

/** One HTTP exchange, read to its end. Any failure on the way is the problem `offline`. */
export async function send(
  request: ApiRequest,
  endpoint: Endpoint,
  accessToken?: string,
): Promise<Answer> {
  // Android's fetch has no timeout of its own.
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), timeoutFor(endpoint));
  try {
    const response = await fetch(SERVER_ADDRESS + request.path, {
      method: request.method,
      headers: {
        ...request.headers,
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        // Android's fetch would otherwise keep replies, unencrypted, in its disk cache.
        'cache-control': 'no-store',
      },
      body: request.file ? formWithFile(request.file) : request.json,
      credentials: 'omit',
      signal: patience.signal,
    });
    const body = await response.arrayBuffer();
    if (isCutShort(body, response.headers)) throw new Error('The reply was cut short');
    return {
      ok: response.ok,
      status: response.status,
      headers: response.headers,
      arrayBuffer: async () => body,
      json: async (): Promise<unknown> => JSON.parse(new TextDecoder().decode(body)),
    };
  } catch (cause) {
    throw new Problem('offline', {}, { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** When the line drops during a reply, Android's fetch returns what came as if it were all. */
function isCutShort(body: ArrayBuffer, headers: Headers): boolean {
  return (
    !headers.has('content-encoding') && body.byteLength < Number(headers.get('content-length'))
  );
}

function timeoutFor({ method, upload, reply }: Endpoint): number {
  if (upload || 'file' in reply) return 5 * MINUTE;
  return method === 'GET' ? 20 * SECOND : 90 * SECOND;
}
