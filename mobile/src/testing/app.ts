import { createHash, randomUUID } from 'node:crypto';
import { searchArchive } from '@notary/core/contract/cases';
import { Problem } from '@notary/core/problem';

export const hex = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');
export const bytesOf = (text: string) => Uint8Array.from(Buffer.from(text));

/** Starts the app's data layer afresh, on whatever the phone has stored. */
export async function launch() {
  jest.resetModules();
  const app = Object.assign(
    {},
    ...[
      '@/stores/session',
      '@/stores/vault',
      '@/api/client',
      '@/api/connection',
      '@/api/background',
      '@/api/query-client',
      '@/api/kept-file',
      '@/api/outbox/store',
      '@/api/outbox/queue-writes',
      '@/api/outbox/mend-batch',
    ].map(path => jest.requireActual(path)),
  );
  await app.restoreSession();
  return app;
}

/** All that the phone holds outside its keychain, as one text. */
export function storedText() {
  const records = [...phone.records].flatMap(([name, value]) => [
    name,
    value,
    Buffer.from(value, 'base64'),
  ]);
  const files = [...phone.files].flatMap(([uri, bytes]) =>
    bytes.length ? [uri, Buffer.from(bytes)] : [],
  );
  return [...records, ...files].join('\n');
}

export function refusal(code) {
  return new Problem(code);
}

/**
 * Replaces fetch with a server that has the real one's tokens and idempotency keys, and no rules.
 * `line` decides each request's fate: 'down', 'loses reply', 'cuts reply' (half of it arrives, with
 * no error, as on Android), a refusal, or nothing to let it pass.
 */
export function standInServer() {
  const replies = new Map();
  const accounts = new Map();
  const server = {
    requests: [],
    effects: [],
    document: bytesOf('%PDF deed of ĐẶNG VĂN ĐỨC'),
    generation: 1,
    archive: () => ({ items: [], nextCursor: null }),
    line: request => void request,
    count: path => server.requests.filter(request => request.path === path).length,
    change: (id, details) => accounts.set(id, { ...accounts.get(id), ...details }),
    expireTokens: () => server.generation++,
    signIn(details = {}) {
      const user = {
        id: randomUUID(),
        authId: 'phone',
        phone: '0900000001',
        fullName: 'ĐẶNG VĂN ĐỨC',
        idNumber: '000080000001',
        dateOfBirth: '1980-05-17',
        address: null,
        role: 'citizen',
        officeId: null,
        ekycStatus: 'verified',
        ekycAttemptsToday: 0,
        deviceKnown: true,
        phoneReleased: false,
        createdAt: '2027-01-01T00:00:00Z',
        ...details,
      };
      accounts.set(user.id, user);
      return { ...tokensFor(user.id), user };
    },
  };
  const tokensFor = id => ({ accessToken: `${id} ${server.generation}`, refreshToken: id });

  function answer({ method, path, headers, body, file }) {
    if (path === '/health') return { mode: 'serve', now: new Date().toISOString() };
    if (path === '/auth/refresh') return tokensFor(body.refreshToken);
    const [, id, generation] = headers.authorization.split(' ');
    if (Number(generation) !== server.generation) return refusal('signed_out');
    if (path === '/users/me') return accounts.get(id);
    if (path === '/alerts/unread') return { count: 0, newest: [] };
    if (path === searchArchive.path) return server.archive(body.cursor);
    if (path === '/offices') return [];
    if (method === 'GET') return server.document;

    const key = headers['idempotency-key'] ?? randomUUID();
    if (!replies.has(key)) {
      const reply = { id: randomUUID(), fileRef: randomUUID(), sha256: hex(file ?? '') };
      replies.set(key, reply);
      server.effects.push({ path, body, file: file && Buffer.from(file).toString(), reply });
    }
    return replies.get(key);
  }

  globalThis.fetch = async (url, { method, headers, body, signal }) => {
    const sent =
      typeof body === 'object'
        ? { file: await body.get('file').bytes() }
        : { body: body && JSON.parse(body) };
    const request = { method, path: new URL(url).pathname, headers, signal, ...sent };
    server.requests.push(request);
    const fate = await server.line(request);
    const reply = fate === 'down' || fate instanceof Problem ? fate : answer(request);
    if (fate === 'down' || fate === 'loses reply') throw new TypeError('Network request failed');

    const status = reply instanceof Problem ? reply.status : 200;
    const content =
      reply instanceof Uint8Array
        ? reply
        : bytesOf(JSON.stringify(status === 200 ? reply : reply.toDocument('en')));
    return {
      ok: status === 200,
      status,
      headers: new Map([['content-length', String(content.length)]]),
      arrayBuffer: async () =>
        content.slice(0, fate === 'cuts reply' ? content.length / 2 : undefined).buffer,
    };
  };
  return server;
}
