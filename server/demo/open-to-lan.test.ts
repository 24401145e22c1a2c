import { X509Certificate, createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { get } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import fastify from 'fastify';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { freePort } from '../platform/http/free-port';
import { lanCertificate } from './lan-certificate';
import { openToLan } from './open-to-lan';

const folder = mkdtempSync(join(tmpdir(), 'notary-lan-'));
const app = fastify().get('/health', () => 'up');
beforeAll(() => app.listen({ host: '127.0.0.1', port: 0 }).then(() => undefined));
afterAll(() => app.close().finally(() => rmSync(folder, { recursive: true })));

it('serves HTTPS under the CA and the first of the two pins that it prints', async () => {
  const place = { folder, address: '127.0.0.1', port: await freePort() };
  const printed = await openToLan(app, place);
  const [, url] = /NOTARY_API_URL=(\S+)/.exec(printed);
  const pins = /NOTARY_API_PINS=(\S+)/.exec(printed)[1].split(',');
  const ca = readFileSync(/Install (\S+)/.exec(printed)[1]);

  const [reply] = await once(get(`${url}/health`, { ca, agent: false }), 'response');
  const served = reply.socket
    .getPeerX509Certificate()
    .publicKey.export({ type: 'spki', format: 'der' });
  expect(await text(reply)).toBe('up');
  expect(pins[0]).toBe(createHash('sha256').update(served).digest('base64'));
  expect(new Set(pins).size).toBe(2);
  await expect(openToLan(app, place)).rejects.toThrow('another program is using that port');
});

it("keeps its pins when the address changes, and never keeps the CA's key", async () => {
  const own = join(folder, 'moved');
  const first = await lanCertificate(own, '127.0.0.1');
  expect(await lanCertificate(own, '127.0.0.1')).toEqual(first);
  const moved = await lanCertificate(own, '127.0.0.2');
  expect(moved.pins).toEqual(first.pins);
  expect(new X509Certificate(moved.cert).checkIP('127.0.0.2')).toBe('127.0.0.2');
  expect(readdirSync(own)).toEqual(['ca.crt', 'server.crt', 'server.key', 'spare.key']);
});

it('asks for an IPv4 address in place of a name', async () => {
  await expect(openToLan(app, { folder, address: 'localhost', port: 1 })).rejects.toThrow(
    'IPv4 address',
  );
});
