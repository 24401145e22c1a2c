import { execFile } from 'node:child_process';
import { X509Certificate, createPrivateKey } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { getRevocationList, getRootCertificate } from '@notary/core/contract/signing';
import { DAY, HOUR, MINUTE, later } from '@notary/core/time';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { fromPem } from '../pades/certificates';
import { issueRevocationList } from '../pades/revocation-list';
import { softwareKey } from '../pades/signing-key';
import { createAuthority } from '../pades/testing/specimen-deed';
import { builtInTimestampService } from '../pades/timestamp-service';
import { httpRevocationLists } from '../providers/http-revocation-lists';
import { program } from '../testing/programs';
import { useTestServer } from '../testing/test-server';
import { timestampService } from './authority';
import { importAuthority, prepareAuthority } from './set-up-authority';
import { authorities } from './tables';
import { outcome, roundAt } from './testing/rounds';

let outsideLists = async () => [];
const server = useTestServer({ outsideLists: () => outsideLists() });
const run = (name, line) =>
  promisify(execFile)(program(name), line.split(' '), { cwd: server.folder });
const read = name => readFile(join(server.folder, name), 'utf8');
const save = (name, bytes) => writeFile(join(server.folder, name), bytes);
const rootsServed = async () => Buffer.from((await server.client()(getRootCertificate)).bytes);

beforeAll(async () => {
  const ca = '-nodes -days 3650 -addext keyUsage=critical,keyCertSign,cRLSign';
  const request = (name, more) =>
    run(
      'openssl',
      `req -x509 ${ca} -subj /CN=${name} -keyout ${name}.key -out ${name}.pem ${more}`,
    );
  await request('top', '-newkey ec -pkeyopt ec_paramgen_curve:P-256');
  await request('issuing', '-newkey rsa:2048 -CA top.pem -CAkey top.key');
  const below = '-newkey ec -pkeyopt ec_paramgen_curve:P-256 -CA top.pem -CAkey top.key';
  await request('constrained', `${below} -addext nameConstraints=critical,permitted;DNS:a.test`);
  await run(
    'openssl',
    `req -x509 -nodes -subj /CN=listless -keyout listless.key -out listless.pem ${below} -addext keyUsage=keyCertSign`,
  );
  server.clock.advance(MINUTE);
});

const operatorFiles = async (key, ...certificates) => ({
  privateKeyPem: await read(key),
  certificatesPem: (await Promise.all(certificates.map(read))).join(''),
});

it('keeps one root when several servers start together', async () => {
  await server.ctx.db.delete(authorities);
  await Promise.all([1, 2, 3].map(() => prepareAuthority(server.ctx)));
  const roots = fromPem((await rootsServed()).toString());
  expect(roots).toHaveLength(1);
  expect(new X509Certificate(roots[0]).subject).toContain('MẪU');
});

it.each([
  [['top.key', 'issuing.pem', 'top.pem'], 'does not belong'],
  [['issuing.key', 'issuing.pem'], 'whole chain'],
  [['issuing.pem', 'issuing.pem', 'top.pem'], 'no PEM private key'],
  [['listless.key', 'listless.pem', 'top.pem'], 'cRLSign'],
  [['constrained.key', 'constrained.pem', 'top.pem'], 'would not verify'],
  [['issuing.key', 'issuing.key'], 'no PEM certificate'],
])("refuses the operator's files %j, and says why", async (files, message) => {
  await expect(importAuthority(server.ctx, await operatorFiles(...files))).rejects.toThrow(message);
});

it("seals under the operator's CA a round begun under the earlier one", async () => {
  const round = await roundAt(server, 'signed');
  await importAuthority(server.ctx, await operatorFiles('issuing.key', 'issuing.pem', 'top.pem'));
  await round.advance('sealed');
  expect((await round.verify()).verdict).toBe('valid');

  const list = await server.client()(getRevocationList, { params: { generation: 2 } });
  await save('revoked.crl', list.bytes);
  const checked = await run(
    'openssl',
    'crl -inform DER -in revoked.crl -noout -CAfile issuing.pem',
  );
  expect(checked.stderr).toContain('verify OK');
  expect(fromPem((await rootsServed()).toString())).toHaveLength(2);
});

it("embeds the list of the issuer above the operator's CA, and leaves a CA that it revokes", async () => {
  const pkcs8 = createPrivateKey(await read('top.key')).export({ type: 'pkcs8', format: 'der' });
  const top = { key: softwareKey(pkcs8), certificate: fromPem(await read('top.pem'))[0] };
  const listAt = (now, revoked = []) => issueRevocationList(top, { revoked, now });
  let list = await listAt(later(server.clock.now(), -8 * DAY));
  const host = createServer((_, response) => response.end(list));
  await new Promise(resolve => host.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => void host.close());
  await importAuthority(server.ctx, await operatorFiles('issuing.key', 'issuing.pem', 'top.pem'));
  const round = await roundAt(server, 'signed');
  const next = await roundAt(server, 'signed', { office: round.office, parties: round.parties });
  outsideLists = httpRevocationLists([`http://127.0.0.1:${host.address().port}`], server.clock);

  expect(await outcome(round.sign(round.notary))).toBe('revocation_lists_failed');
  list = await listAt(server.clock.now());
  await round.sign(round.notary);
  expect((await round.download()).includes(list)).toBe(true);
  expect((await round.verify()).verdict).toBe('valid');

  const { serialNumber: serial } = new X509Certificate(await read('issuing.pem'));
  server.clock.advance(MINUTE);
  list = await listAt(server.clock.now(), [{ serial, revokedAt: server.clock.now() }]);
  server.clock.advance(HOUR);
  expect(await outcome(next.sign(next.notary))).toBe('authority_expired');

  await importAuthority(server.ctx, await operatorFiles('top.key', 'top.pem'));
  await next.sign(next.notary);
  const { verdict, signatures } = await next.verify();
  expect([verdict, ...signatures.map(({ issuer }) => issuer)].join(' ')).toBe(
    'valid issuing issuing top top',
  );
});

describe('a timestamp', () => {
  const stamp = async changes => {
    const ctx = { ...server.ctx, outsideLists: undefined, ...changes };
    return (await timestampService(ctx, ctx.db)).stamp(Buffer.alloc(32));
  };

  it("from outside is refused unless its root is the operator's and its time is right", async () => {
    const { timestamper, root } = await createAuthority(server.clock.now());
    const from = (ahead, roots) => {
      const clock = { now: () => later(server.clock.now(), ahead) };
      return outcome(
        stamp({ timestamps: { ...builtInTimestampService(timestamper, clock), roots } }),
      );
    };
    expect(await from(MINUTE, [root.certificate])).toBe('ok');
    expect(await from(HOUR, [root.certificate])).toBe('timestamp_failed');
    expect(await from(0, [])).toBe('timestamp_failed');
  });

  it('is not given by the built-in service once its authority has expired', async () => {
    const clock = { now: () => later(server.clock.now(), 41 * 366 * DAY) };
    expect(await outcome(stamp({ clock }))).toBe('authority_expired');
  });
});
