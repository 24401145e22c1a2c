import { readFile } from 'node:fs/promises';
import type { FastifyInstance } from 'fastify';
import { packagePath } from '../platform/package-path';

const FILES = [
  { path: '/check', file: 'index.html', type: 'text/html' },
  { path: '/check/page.css', file: 'page.css', type: 'text/css' },
  { path: '/check/page.js', file: 'page.js', type: 'text/javascript' },
  { path: '/check/texts.js', file: 'texts.js', type: 'text/javascript' },
];

const CONTENT_POLICY = [
  "default-src 'self'",
  "img-src 'self' data:",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** The page that a deed's QR code opens. It needs neither the app's bundle nor an account. */
export async function mountCheckPage(app: FastifyInstance): Promise<void> {
  for (const { path, file, type } of FILES) {
    const content = await readFile(packagePath('assets/check', file));
    app.get(path, { schema: { hide: true } }, (_, reply) =>
      reply
        .header('content-security-policy', CONTENT_POLICY)
        .type(`${type}; charset=utf-8`)
        .send(content),
    );
  }
}
