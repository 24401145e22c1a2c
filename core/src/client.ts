import type { Endpoint, Input, Reply } from './contract/endpoint';
import { Problem } from './problem';

export interface ApiRequest {
  method: Endpoint['method'];
  /** The path and query, to go after the server's address. */
  path: string;
  headers: Record<string, string>;
  json?: string;
  file?: Uint8Array;
}

export type ApiResponse = Pick<Response, 'ok' | 'json' | 'arrayBuffer'> & {
  headers: Pick<Headers, 'get'>;
};

/** Carries a request to the server. It adds the address and the token. */
export type Transport = (request: ApiRequest, endpoint: Endpoint) => Promise<ApiResponse>;

export interface CallOptions {
  /** Repeating a write with the same key has its effect once. */
  idempotencyKey?: string;
}

export type CallArguments<E extends Endpoint> =
  Record<string, never> extends Input<E>
    ? [input?: Input<E>, options?: CallOptions]
    : [input: Input<E>, options?: CallOptions];

export type Call = <E extends Endpoint>(
  endpoint: E,
  ...rest: CallArguments<E>
) => Promise<Reply<E>>;

interface AnyInput {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  file?: Uint8Array;
}

/** The typed client that the app, the command line and the tests share. It throws a Problem. */
export function createClient(transport: Transport): Call {
  return async <E extends Endpoint>(endpoint: E, ...[input, options]: CallArguments<E>) => {
    const response = await transport(toRequest(endpoint, input ?? {}, options), endpoint);
    return (await readReply(endpoint, response)) as Reply<E>;
  };
}

function toRequest(endpoint: Endpoint, input: AnyInput, options: CallOptions = {}): ApiRequest {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(input.params?.[name] ?? ''),
  );
  const query = Object.entries(input.query ?? {})
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  const json = input.body === undefined ? undefined : JSON.stringify(input.body);
  const headers = {
    ...(json && { 'content-type': 'application/json' }),
    ...(options.idempotencyKey && { 'idempotency-key': options.idempotencyKey }),
  };
  const { method } = endpoint;
  return { method, path: query ? `${path}?${query}` : path, headers, json, file: input.file };
}

async function readReply({ reply }: Endpoint, response: ApiResponse): Promise<unknown> {
  if (response.ok && 'file' in reply) {
    const disposition = response.headers.get('content-disposition') ?? '';
    return {
      bytes: new Uint8Array(await response.arrayBuffer()),
      contentType: response.headers.get('content-type') ?? reply.file,
      fileName: /filename="([^"]+)"/.exec(disposition)?.[1],
    };
  }
  const body: unknown = await response.json().catch(() => undefined);
  if (!response.ok || 'file' in reply) throw Problem.fromDocument(body);
  const parsed = reply.safeParse(body);
  if (!parsed.success) throw new Problem('bad_reply', {}, { cause: parsed.error });
  return parsed.data;
}
