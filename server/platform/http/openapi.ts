import swagger from '@fastify/swagger';
import type { Endpoint } from '@notary/core/contract/endpoint';
import { ProblemDocument } from '@notary/core/problem';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

const BINARY = { type: 'string', format: 'binary' };
const UPLOAD_FORM = { type: 'object', required: ['file'], properties: { file: BINARY } };

type Described = FastifySchema & { 'x-access': string; media: { upload: boolean; file?: string } };

export function describeRoute(endpoint: Endpoint): Described {
  const { summary, access, params, query, body, upload, reply } = endpoint;
  const isFile = 'file' in reply;
  return {
    summary,
    security: access === 'public' ? [] : [{ bearer: [] }],
    'x-access': access,
    media: { upload: upload !== undefined, file: isFile ? reply.file : undefined },
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { ...(!isFile && { 200: reply }), default: ProblemDocument },
  };
}

export async function publishOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Digital Notarization Platform', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform(route) {
      const { media } = (route.schema ?? {}) as Partial<Described>;
      if (!media) return { url: route.url, schema: { hide: true } };
      const { url, schema } = jsonSchemaTransform(route);
      const { default: problem, 200: json } = schema.response as Record<string, unknown>;
      const response = {
        200: media.file ? { content: { [media.file]: { schema: BINARY } } } : json,
        default: { content: { 'application/problem+json': { schema: problem } } },
      };
      const form = media.upload && { consumes: ['multipart/form-data'], body: UPLOAD_FORM };
      return { url, schema: { ...schema, ...form, response } };
    },
  });
  app.get('/openapi.json', () => app.swagger());
}
