import { Problem, isProblem } from '@notary/core/problem';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';

/** Makes every failure leave as a problem document that quotes nothing of the request. */
export function answerWithProblems(app: FastifyInstance, ctx: Context): void {
  app.setNotFoundHandler((request, reply) => send(ctx, request, reply, new Problem('not_found')));
  app.setErrorHandler((err, request, reply) => {
    const problem = toProblem(err);
    if (problem.status >= 500 || problem.code === 'integrity_failed') {
      // A full queue for an office's seal is load, not a fault.
      const level = problem.code === 'signing_busy' ? 'warn' : 'error';
      ctx.log[level]({ err, route: request.routeOptions.url }, 'request failed');
    }
    return send(ctx, request, reply, problem);
  });
}

function toProblem(error: unknown): Problem {
  if (isProblem(error)) return error;
  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
  if (status === 413) return new Problem('too_large');
  return new Problem(status >= 400 && status < 500 ? 'invalid_request' : 'internal');
}

function send(
  ctx: Context,
  request: FastifyRequest,
  reply: FastifyReply,
  problem: Problem,
): FastifyReply {
  const { retryAt } = problem.details;
  if (retryAt) {
    const waitMs = Date.parse(retryAt) - ctx.clock.now().getTime();
    reply.header('retry-after', Math.max(1, Math.ceil(waitMs / 1000)));
  }
  const language = /^vi\b/i.test(request.headers['accept-language'] ?? '') ? 'vi' : 'en';
  return reply
    .status(problem.status)
    .type('application/problem+json')
    .send(JSON.stringify(problem.toDocument(language)));
}
