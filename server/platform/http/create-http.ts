import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import { getHealth, getReadiness } from '@notary/core/contract/service';
import { Problem } from '@notary/core/problem';
import { MINUTE } from '@notary/core/time';
import fastify, {
  type FastifyInstance,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { Capability } from '../capability';
import type { Context } from '../context';
import { sharedCallCounts } from './call-counts';
import { limitPages } from './limit-calls';
import { mountRoute, type Authenticate } from './mount-route';
import { publishOpenApi } from './openapi';
import { answerWithProblems } from './problems';

const MAX_JSON_BYTES = 256 * 1024;

export type HttpOptions = Pick<FastifyServerOptions, 'trustProxy'> & {
  https?: { cert: string; key: string };
};

export async function createHttp(
  ctx: Context,
  authenticate: Authenticate,
  capabilities: Capability[],
  options: HttpOptions = {},
): Promise<FastifyInstance> {
  const limits = { bodyLimit: MAX_JSON_BYTES, requestTimeout: 5 * MINUTE };
  const app = fastify({ ...options, ...limits }) as FastifyInstance;
  app.decorateRequest('actor', null);
  app.setValidatorCompiler<z.ZodType>(({ schema }) => input => {
    // A request without a body reads as an empty one, so all-optional bodies can be left out.
    const parsed = schema.safeParse(input ?? {});
    return parsed.success
      ? { value: parsed.data }
      : { error: Problem.fromIssues(parsed.error.issues) };
  });
  app.setSerializerCompiler(serializerCompiler);
  answerWithProblems(app, ctx);

  app.addHook('onRequest', async (_, reply) => {
    reply.header('cache-control', 'no-store');
  });
  if (options.trustProxy) app.addHook('onRequest', requireTls);
  endConnectionsOnClose(app);
  // The route's pattern is logged, never the address that was asked for.
  app.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
    const ms = Math.round(elapsedTime);
    ctx.log.info({ method, route: routeOptions.url, status: statusCode, ms }, 'request');
  });

  await app.register(helmet);
  await app.register(multipart);
  const store = ctx.mode === 'serve' ? sharedCallCounts(ctx) : undefined;
  await app.register(rateLimit, { global: false, store });
  limitPages(app, ctx);
  await publishOpenApi(app);
  for (const capability of capabilities) {
    for (const route of capability.routes ?? []) mountRoute(app, ctx, authenticate, route);
    await capability.mountPages?.(app, ctx);
  }
  return app;
}

/** Only a declared proxy can say that a request came over TLS. Probes may call directly. */
async function requireTls({ protocol, url }: FastifyRequest): Promise<void> {
  const isProbe = url === getHealth.path || url === getReadiness.path;
  if (protocol !== 'https' && !isProbe) throw new Problem('tls_required');
}

/** A connection that is busy when the server closes would else be kept alive, and hold it up. */
function endConnectionsOnClose(app: FastifyInstance): void {
  app.addHook('onResponse', async () => {
    if (!app.server.listening) app.server.closeIdleConnections();
  });
}
