import { execFile } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { PDF } from '@libpdf/core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { httpTimestampService } from '../providers/http-timestamps';
import { program } from '../testing/programs';
import { issueCertificate, toPem } from './certificates';
import { digestOf } from './cms';
import { issueRevocationList } from './revocation-list';
import { softwareKey } from './signing-key';
import {
  BLANKS,
  BUYER,
  SELLER,
  createAuthority,
  draftDeed,
  signDeed,
} from './testing/specimen-deed';
import { tamperedDeeds } from './testing/tampering';
import { verifyPdf } from './verify/verify-pdf';

const now = new Date();
const folder = await mkdtemp(join(tmpdir(), 'notary-pades-'));
const authority = await createAuthority(now);
const draft = await draftDeed();
const { pdf, revisions } = await signDeed(draft, authority);
const tampered = await tamperedDeeds(draft, revisions, authority);
const rsa = generateKeyPairSync('rsa', {
  modulusLength: 2048,
  publicKeyEncoding: { type: 'spki', format: 'der' },
  privateKeyEncoding: { type: 'pkcs8', format: 'der' },
});
const subject = { profile: 'signer', commonName: SELLER, specimen: true, now } as const;
const rsaSigner = {
  ...(await issueCertificate(authority.root, { ...subject, publicKey: rsa.publicKey })),
  key: softwareKey(rsa.privateKey),
  chain: [authority.root.certificate],
};

const save = (name, content) => writeFile(join(folder, name), content);
const load = name => readFile(join(folder, name));
const keyPem = der =>
  `-----BEGIN PRIVATE KEY-----\n${der.toString('base64')}\n-----END PRIVATE KEY-----\n`;
const run = (name, words: string): Promise<{ ok: boolean; output: string }> =>
  new Promise(resolve => {
    execFile(program(name), words.split(' '), { cwd: folder }, (error, stdout, stderr) =>
      resolve({ ok: !error, output: stdout + stderr }),
    );
  });
const verify = (file, roots = [authority.root.certificate]) => verifyPdf(file, { roots, now });

async function soundByPyhanko(name, options = '--no-revocation-check') {
  const { output } = await run(
    'pyhanko',
    `sign validate --trust root.pem --trust-replace ${options} ${name}`,
  );
  const lines = output.split('\n').filter(line => /^[\w-]+:/.test(line));
  const isSound = line => /:INTACT:TRUSTED/.test(line) && !/ILLEGAL|NONSTANDARD|INVALID/.test(line);
  return {
    sound: lines.filter(isSound).length,
    unsound: lines.filter(line => !isSound(line)).length,
    output,
  };
}

beforeAll(async () => {
  await save('deed.pdf', pdf);
  await save('root.pem', toPem(authority.root.certificate));
});
afterAll(() => rm(folder, { recursive: true }));

describe.concurrent('a sealed deed', () => {
  it('passes pyHanko, also as B-LTA with only its embedded revocation data', async () => {
    expect(await soundByPyhanko('deed.pdf')).toMatchObject({ sound: 4, unsound: 0 });
    const archival = '--ltv-profile pades-lta --force-revinfo --retroactive-revinfo';
    expect(await soundByPyhanko('deed.pdf', archival)).toMatchObject({ sound: 4, unsound: 0 });
  });

  it('passes pyHanko and our verifier with an RSA signer', async () => {
    const signed = await signDeed(draft, { ...authority, seller: rsaSigner });
    await save('rsa.pdf', signed.pdf);
    expect(await soundByPyhanko('rsa.pdf')).toMatchObject({ sound: 4, unsound: 0 });
    expect((await verify(signed.pdf)).verdict).toBe('valid');
  });

  it('is PDF/A-2b by veraPDF, before and after signing', async () => {
    await save('content.pdf', draft.content);
    const { output } = await run('verapdf', '--flavour 2b --format text content.pdf deed.pdf');
    expect(output.match(/^PASS/gm)).toHaveLength(2);
  });

  it('passes qpdf and pdfsig, with accents intact', async () => {
    expect((await run('qpdf', '--check deed.pdf')).ok).toBe(true);
    const { output } = await run('pdfsig', '-nocert deed.pdf');
    expect(output.match(/Signature is Valid/g)).toHaveLength(4);
    expect(output).toContain(`Common Name: ${BUYER}`);
  });

  it('shows its number, its signers and its seal as text', async () => {
    const { output } = await run('pdftotext', '-raw deed.pdf -');
    for (const text of [BLANKS.bookNumber, SELLER, BUYER, 'MAU01/2027/000001']) {
      expect(output).toContain(text);
    }
  });
});

describe.concurrent('tampered deeds', () => {
  it.each(tampered)(
    'our verifier refuses, and pyHanko too if a signature is hurt: $name',
    async deed => {
      const name = `tampered-${tampered.indexOf(deed)}.pdf`;
      await save(name, deed.file);
      expect((await soundByPyhanko(name)).unsound > 0).toBe(deed.pyhanko);
      expect((await verify(deed.file)).verdict).toBe('invalid');
    },
  );
});

describe("OpenSSL, on the authority's output", () => {
  it('verifies a certificate, and refuses it once it is on the revocation list', async () => {
    await save('seller.pem', toPem(authority.seller.certificate));
    const check = async revoked => {
      await save('list.der', await issueRevocationList(authority.root, { revoked, now }));
      await run('openssl', 'crl -inform DER -in list.der -out list.pem');
      return run(
        'openssl',
        'verify -x509_strict -crl_check -CRLfile list.pem -CAfile root.pem seller.pem',
      );
    };
    expect((await check([])).output).toContain('OK');
    const { output } = await check([{ serial: authority.seller.serial, revokedAt: now }]);
    expect(output).toContain('certificate revoked');
  });

  it('verifies a built-in timestamp', async () => {
    const digest = digestOf(pdf);
    await save('token.der', await authority.timestamps.stamp(digest));
    const words = `ts -verify -digest ${digest.toString('hex')} -token_in -in token.der -CAfile root.pem`;
    expect((await run('openssl', words)).output).toContain('Verification: OK');
  });
});

describe('an outside timestamp service, played by OpenSSL', () => {
  let mode: 'answer' | 'replay' | 'refuse' | 'fail';
  let service;
  const server = createServer(async (request, response) => {
    await save('query.der', await buffer(request));
    if (mode === 'fail') return void response.writeHead(503).end();
    const section = mode === 'refuse' ? 'sha512_only' : 'service';
    if (mode !== 'replay') {
      await run(
        'openssl',
        `ts -reply -config ts.conf -section ${section} -queryfile query.der -out reply.der`,
      );
    }
    response.setHeader('content-type', 'application/timestamp-reply');
    response.end(await load('reply.der'));
  });

  beforeAll(async () => {
    await save('ts.pem', toPem(authority.timestamper.certificate));
    await save('ts.key', keyPem(authority.timestamper.privateKey));
    const shared =
      'serial=serial\nsigner_cert=ts.pem\nsigner_key=ts.key\nsigner_digest=sha256\ndefault_policy=0.4.0.2023.1.1';
    await save('ts.conf', `${shared}\n[service]\ndigests=sha256\n[sha512_only]\ndigests=sha512\n`);
    await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
    service = httpTimestampService(`http://127.0.0.1:${server.address().port}`, []);
  });
  afterAll(() => void server.close());

  it('stamps a deed that verifies', async () => {
    mode = 'answer';
    const signed = await signDeed(draft, { ...authority, timestamps: service });
    expect((await verify(signed.pdf)).findings).toEqual([]);
  });

  it('renews, through pyHanko, the timestamp of a deed that then still verifies', async () => {
    mode = 'answer';
    await save('renewed.pdf', pdf);
    const url = `http://127.0.0.1:${server.address().port}`;
    const words = `sign ltaupdate --timestamp-url ${url} --trust root.pem --trust-replace renewed.pdf`;
    expect(await run('pyhanko', words)).toMatchObject({ ok: true });
    const { findings, timestamps } = await verify(await load('renewed.pdf'));
    expect([findings, timestamps.length]).toEqual([[], 2]);
  });

  it.each([
    ['replay', 'wrong token'],
    ['refuse', 'refused'],
    ['fail', '503'],
  ] as const)('is not believed when told to %s', async (told, message) => {
    mode = 'answer';
    await service.stamp(digestOf(pdf));
    mode = told;
    await expect(service.stamp(digestOf(pdf))).rejects.toThrow(message);
  });
});

describe.concurrent('a PDF that pyHanko signed twice', () => {
  beforeAll(async () => {
    await save('rsa.pem', toPem(rsaSigner.certificate));
    await save('rsa.key', keyPem(rsa.privateKey));
  });

  it.each([
    ['pades', '--use-pades', '--object-streams=generate'],
    ['pkcs7', '--prefer-pss', '--linearize'],
    ['certified', '--certify', '--qdf'],
  ])('is intact with an unknown issuer: %s', async (name, signing, writing) => {
    const letter = PDF.create();
    letter.addPage().drawText('A letter', { x: 50, y: 700 });
    await save(`${name}-plain.pdf`, await letter.save());
    await run('qpdf', `${writing} ${name}-plain.pdf ${name}-0.pdf`);
    for (const step of [0, 1]) {
      const field = `--field 1/50,${100 + step * 100},250,${160 + step * 100}/signer${step}`;
      const key = 'pemder --key rsa.key --cert rsa.pem --no-pass';
      const options = step === 0 ? `${signing} ${field}` : field;
      const result = await run(
        'pyhanko',
        `sign addsig ${options} ${key} ${name}-${step}.pdf ${name}-${step + 1}.pdf`,
      );
      expect(result).toMatchObject({ ok: true });
    }
    const file = await load(`${name}-2.pdf`);
    const report = await verify(file, []);
    expect(report.findings.map(({ code }) => code)).toEqual(['issuer_unknown', 'issuer_unknown']);
    expect(report.signatures).toMatchObject(
      Array(2).fill({ signer: SELLER, intact: true, trusted: false }),
    );
    expect((await verify(file)).verdict).toBe('valid');
  });
});
