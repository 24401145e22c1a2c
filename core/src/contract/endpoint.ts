import type { z } from 'zod';
import type { Access } from '../policy';

/** One route of the API. The server, the clients and /openapi.json all read this. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** `:id` marks a parameter. No personal data goes in a path or a query. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is multipart, with one part named `file` of at most this many bytes. */
  upload?: { maxBytes: number };
  /** A schema for JSON, or the media type of bytes. */
  reply: z.ZodType | { file: string };
  /** Body keys that hold a PIN, code or token. They are left out of the idempotency record. */
  secrets?: readonly string[];
  /** Calls a minute, per user or, when signed out, per address. */
  perMinute?: number;
}

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

export interface FileReply {
  bytes: Uint8Array;
  contentType: string;
  fileName?: string;
}

type Part = 'params' | 'query' | 'body';
type PartsOf<E> = { [P in Part]: E extends Record<P, z.ZodType> ? P : never }[Part];
type FileOf<E, Content> = E extends { upload: object } ? { file: Content } : unknown;

/** What a caller passes. */
export type Input<E extends Endpoint> = { [P in PartsOf<E>]: z.input<E[P]> } & FileOf<
  E,
  Uint8Array
>;

/** What a route's handler gets. */
export type ParsedInput<E extends Endpoint, Content> = {
  [P in PartsOf<E>]: z.output<E[P]>;
} & FileOf<E, Content>;

export type Reply<E extends Endpoint> = E['reply'] extends z.ZodType
  ? z.output<E['reply']>
  : FileReply;
