import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** A server on loopback. `handle` gets Node's request and response. */
export async function startHttp(handle) {
  const server = createServer(handle).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => (server.closeAllConnections(), once(server.close(), 'close')),
  };
}

export const PROVIDER_TOKEN = 'token-of-the-tests';

/** The three providers, as docs/providers.md describes them. */
export async function startProviders() {
  const texts = [];
  /** Every submission, repeats included. */
  const submissions = [];
  const answers = {
    '/sms': body => (texts.push(body), { result: 'accepted' }),
    '/population': ({ requestId }) => ({ requestId, result: 'match' }),
    '/authority': body => (submissions.push(body), { key: body.key, result: 'accepted' }),
  };
  const http = await startHttp(async (request, response) => {
    const body = await text(request).catch(() => null);
    if (!body || request.headers.authorization !== `Bearer ${PROVIDER_TOKEN}`) {
      return response.writeHead(401).end();
    }
    response.end(JSON.stringify(answers[request.url](JSON.parse(body))));
  });
  return { ...http, texts, submissions };
}
