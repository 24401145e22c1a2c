import type { Endpoint, FileReply } from '@notary/core/contract/endpoint';
import { accessRefusal, type Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { fileSha256, sha256 } from '../sha256';
import { DEFAULT_PER_MINUTE } from './call-counts';
import { runOnce } from './idempotency';
import { limitCalls } from './limit-calls';
import { describeRoute } from './openapi';
import type { Route } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    actor: Actor | null;
  }
}

/** The holder of an access token, or null when the token is no good. */
export type Authenticate = (ctx: Context, accessToken: string) => Promise<Actor | null>;

export function mountRoute(
  app: FastifyInstance,
  ctx: Context,
  authenticate: Authenticate,
  route: Route,
): void {
  const { endpoint } = route;
  const { method, path, perMinute = DEFAULT_PER_MINUTE } = endpoint;
  const countCall = limitCalls(app, ctx, `${method} ${path}`, perMinute);

  app.route({
    method,
    url: path,
    schema: describeRoute(endpoint),
    // This runs before the body is read, so a refused upload costs nothing.
    async onRequest(request) {
      const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
      request.actor = token ? await authenticate(ctx, token) : null;
      await countCall(request);
      const refusal = accessRefusal(endpoint.access, request.actor);
      if (refusal) throw new Problem(refusal);
    },
    async handler(request, reply) {
      const result = await handle(ctx, route, request);
      return 'file' in endpoint.reply ? sendFile(reply, result as FileReply) : result;
    },
  });
}

async function handle(ctx: Context, route: Route, request: FastifyRequest): Promise<unknown> {
  const { endpoint } = route;
  const { actor, params, query, body, ip: address } = request;
  const file = endpoint.upload && (await readUpload(request, endpoint.upload.maxBytes));
  const run = (context: Context): Promise<unknown> =>
    route.handle(context, { actor, params, query, body, file, address });

  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string' || !actor || endpoint.method === 'GET') return run(ctx);
  const content = [
    request.method,
    request.url,
    withoutSecrets(endpoint, body),
    file && (await fileSha256(file)),
  ];
  return runOnce(ctx, { userId: actor.id, key, request: sha256(JSON.stringify(content)) }, run);
}

function withoutSecrets({ secrets = [] }: Endpoint, body: unknown): unknown {
  return Object.entries(body ?? {}).filter(([name]) => !secrets.includes(name));
}

async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  const tooLarge = new Problem('file_too_large', { values: { megabytes: maxBytes / 2 ** 20 } });
  const formOverhead = 16 * 1024;
  if (Number(request.headers['content-length']) > maxBytes + formOverhead) throw tooLarge;
  const unreadable = (cause?: unknown): never => {
    throw new Problem('invalid_request', {}, { cause });
  };
  const limits = { fileSize: maxBytes, files: 1, fields: 5, fieldSize: 1024 };
  const part = await request.file({ limits, throwFileSizeLimit: false }).catch(unreadable);
  const content = await part?.toBuffer().catch(unreadable);
  if (part?.file.truncated) throw tooLarge;
  return content ?? unreadable();
}

function sendFile(reply: FastifyReply, { bytes, contentType, fileName }: FileReply): FastifyReply {
  if (fileName) {
    reply.header(
      'content-disposition',
      `attachment; filename="${fileName.replace(/[^\w.-]/g, '-')}"`,
    );
  }
  return reply.type(contentType).send(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
}
