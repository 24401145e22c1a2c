import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import { Problem } from '@notary/core/problem';
import { MINUTE } from '@notary/core/time';
import fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { Capability } from '../capability';
import type { Context } from '../context';
import { mountRoute, type Authenticate } from './mount-route';
import { publishOpenApi } from './openapi';
import { answerWithProblems } from './problems';

const MAX_JSON_BYTES = 256 * 1024;

export type HttpOptions = Pick<FastifyServerOptions, 'trustProxy' | 'serverFactory'>;

export async function createHttp(
  ctx: Context,
  authenticate: Authenticate,
  capabilities: Capability[],
  options: HttpOptions = {},
): Promise<FastifyInstance> {
  const app = fastify({ ...options, bodyLimit: MAX_JSON_BYTES, requestTimeout: 5 * MINUTE });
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
  // The route's pattern is logged, never the address that was asked for.
  app.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
    const ms = Math.round(elapsedTime);
    ctx.log.info({ method, route: routeOptions.url, status: statusCode, ms }, 'request');
  });

  await app.register(helmet);
  await app.register(multipart);
  await app.register(rateLimit, { global: false });
  await publishOpenApi(app);
  for (const capability of capabilities) {
    for (const route of capability.routes ?? []) mountRoute(app, ctx, authenticate, route);
    await capability.mountPages?.(app, ctx);
  }
  return app;
}
