import { execFile } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { getRevocationList, getRootCertificate } from '@notary/core/contract/signing';
import { MINUTE } from '@notary/core/time';
import { beforeAll, expect, it } from 'vitest';
import { fromPem } from '../pades/certificates';
import { program } from '../testing/programs';
import { useTestServer } from '../testing/test-server';
import { importAuthority, prepareAuthority } from './set-up-authority';
import { authorities } from './tables';
import { roundAt } from './testing/rounds';

const server = useTestServer();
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
