import type { Endpoint, ParsedInput, Reply } from '@notary/core/contract/endpoint';
import type { Actor, StaffAccess, StaffActor } from '@notary/core/policy';
import type { Context } from '../context';

type ActorOf<E extends Endpoint> = E['access'] extends 'public'
  ? Actor | null
  : E['access'] extends StaffAccess
    ? StaffActor
    : Actor;

export type Request<E extends Endpoint> = ParsedInput<E, Buffer> & {
  actor: ActorOf<E>;
  /** The caller's network address. */
  address: string;
};

export interface Route {
  endpoint: Endpoint;
  handle(ctx: Context, request: unknown): Promise<unknown>;
}

/** The handler runs after the endpoint's access level, limits and input shapes are checked. */
export function route<E extends Endpoint>(
  endpoint: E,
  handle: (ctx: Context, request: Request<E>) => Promise<Reply<E>>,
): Route {
  return { endpoint, handle: (ctx, request) => handle(ctx, request as Request<E>) };
}
