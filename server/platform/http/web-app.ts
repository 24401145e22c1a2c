import { existsSync } from 'node:fs';
import fastifyStatic from '@fastify/static';
import type { Capability } from '../capability';
import { packagePath } from '../package-path';

const ROOT = packagePath('dist/web');

// The PDF viewer is an inline document in a sandboxed frame, and inherits this policy.
const CONTENT_POLICY = [
  "default-src 'self' blob: data:",
  "script-src 'self' 'unsafe-inline' 'wasm-unsafe-eval' blob:",
  "style-src 'self' 'unsafe-inline'",
  "object-src 'none'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

export const hasWebApp = (): boolean => existsSync(`${ROOT}/index.html`);

/** The browser build of the app, under /app. Any path that is not a file opens the app there. */
export const webAppCapability: Capability = {
  async mountPages(app) {
    app.get('/', (_, reply) => reply.redirect('/app/'));
    await app.register(
      async scope => {
        scope.addHook('onSend', async ({ url }, reply) => {
          reply.header('content-security-policy', CONTENT_POLICY);
          // These names hold a hash of the content.
          if (/^\/app\/(_expo|assets)\//.test(url) && reply.statusCode === 200) {
            reply.header('cache-control', 'public, max-age=31536000, immutable');
          }
        });
        await scope.register(fastifyStatic, { root: ROOT, cacheControl: false });
        scope.setNotFoundHandler(({ url }, reply) =>
          /^[^?]*\.\w+(\?|$)/.test(url) ? reply.status(404).send() : reply.sendFile('index.html'),
        );
      },
      { prefix: '/app' },
    );
  },
};
