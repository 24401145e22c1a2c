import { Problem } from '@notary/core/problem';
import { MINUTE, later } from '@notary/core/time';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { networkOf } from '../network-of';

/** One visit to the browser build fetches dozens of files, and an office shares an address. */
export const PAGES_PER_MINUTE = 3000;

/** A check that counts a request against its caller's limit for `scope`, and throws past it. */
export function limitCalls(
  app: FastifyInstance,
  ctx: Context,
  scope: string,
  perMinute: number,
): (request: FastifyRequest) => Promise<void> {
  const countCall = app.createRateLimit({
    max: perMinute,
    timeWindow: MINUTE,
    keyGenerator: request => `${scope} ${callerOf(request)}`,
  });
  return async request => {
    const count = await countCall(request);
    if (count.isAllowed || !count.isExceeded) return;
    throw new Problem('rate_limited', { retryAt: later(ctx.clock.now(), count.ttl).toISOString() });
  };
}

/** One limit for all that is not a route of the API: pages, their files, and unknown addresses. */
export function limitPages(app: FastifyInstance, ctx: Context): void {
  const countCall = limitCalls(app, ctx, 'pages', PAGES_PER_MINUTE);
  app.addHook('onRequest', async request => {
    if (!('x-access' in (request.routeOptions.schema ?? {}))) await countCall(request);
  });
}

/** A stranger on an unknown device must not use up the calls of the account's owner. */
function callerOf({ actor, ip }: FastifyRequest): string {
  if (!actor) return networkOf(ip);
  return actor.deviceKnown ? actor.id : actor.deviceId;
}
