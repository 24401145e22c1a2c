import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { afterAll, expect, it } from 'vitest';
import { lanCertificate } from '../demo/lan-certificate';
import { packagePath } from '../platform/package-path';
import { SETTING_NAMES, readServeSettings, readSettings } from './settings';

const folder = mkdtempSync(join(tmpdir(), 'notary-settings-'));
const file = join(folder, 'notary.env');
const template = readFileSync(packagePath('assets/notary.env'), 'utf8');
writeFileSync(file, template);
afterAll(() => rmSync(folder, { recursive: true }));

const RECORDS = {
  NOTARY_DATABASE_URL: 'postgres://notary:hunter2@127.0.0.1/notary',
  NOTARY_PUBLIC_URL: 'https://notary.example/',
};
const GOOD = {
  ...RECORDS,
  NOTARY_PROXIES: '10.0.0.1, 10.1.0.0/16',
  ...Object.fromEntries(
    ['SMS', 'POPULATION', 'AUTHORITY'].flatMap(name => [
      [`NOTARY_${name}_URL`, 'https://provider.example/api'],
      [`NOTARY_${name}_TOKEN`, 'secret'],
    ]),
  ),
};

function complaintAbout(changes, path = file): string {
  try {
    return JSON.stringify(readServeSettings(path, { ...GOOD, ...changes }) && null);
  } catch (error) {
    return error.message;
  }
}

it('has every setting in the file that init writes, and on the operations page', () => {
  expect(Object.keys(parseEnv(template)).sort()).toEqual(SETTING_NAMES.toSorted());
  const page = readFileSync(packagePath('docs/operations.md'), 'utf8');
  expect(SETTING_NAMES.filter(name => !page.includes(name))).toEqual([]);
});

it("starts from safe defaults, with paths from the file's folder", () => {
  expect(readServeSettings(file, GOOD)).toMatchObject({
    NOTARY_PUBLIC_URL: 'https://notary.example',
    NOTARY_HOST: '127.0.0.1',
    NOTARY_WEB_APP: 'off',
    NOTARY_FILES: join(folder, 'files'),
    NOTARY_PROXIES: ['10.0.0.1', '10.1.0.0/16'],
  });
});

it('asks for providers and TLS only in order to serve, and then for all at once', () => {
  expect(readSettings(file, RECORDS).NOTARY_DATABASE_URL).toBe(RECORDS.NOTARY_DATABASE_URL);
  expect(() => readServeSettings(file, RECORDS)).toThrow(
    /SMS_URL is not set[^]*AUTHORITY_TOKEN is not set[^]*TLS is not set up/,
  );
});

it.each([
  ['NOTARY_DATABASE_URL', 'mysql://notary:hunter2@127.0.0.1/notary', 'Give postgres://'],
  ['NOTARY_PUBLIC_URL', 'http://notary.example', 'https address'],
  ['NOTARY_PUBLIC_URL', 'https://notary.example/api', 'without a path'],
  ['NOTARY_SMS_URL', 'local', 'only in "notary demo"'],
  ['NOTARY_POPULATION_URL', 'http://provider.example', 'https address'],
  ['NOTARY_AUTHORITY_TOKEN', 'Bearer hunter2', 'no spaces'],
  ['NOTARY_PORT', '80a', 'from 1 to 65535'],
  ['NOTARY_PROXIES', 'true', 'IP addresses'],
  ['NOTARY_PROXIES', '0.0.0.0/0', 'IP addresses'],
  ['NOTARY_FILES', 's3://bucket', 'https://HOST/BUCKET'],
  ['NOTARY_JOURNAL', 'files', 'a place of its own'],
  ['NOTARY_TLS_CERT_FILE', 'missing.pem', 'cannot be read'],
  ['NOTARY_TLS_CERT_FILE', 'notary.env', 'no PEM certificate'],
  ['NOTARY_TEMPLATES_DIR', 'missing', 'not a folder'],
  ['NOTARY_CRL_URLS', 'ldap://ca.example', 'revocation lists'],
  ['NOTARY_WEB_APP', 'yes', 'on, off'],
])('refuses %s=%s with the fix, and without quoting a secret', (name, value, fix) => {
  const complaint = complaintAbout({ [name]: value });
  expect(complaint.split('\n')).toContainEqual(
    expect.stringMatching(new RegExp(`${name} .*${fix}`)),
  );
  expect(complaint).not.toContain('hunter2');
});

it('names a setting that another one needs, and one that is misspelt', async () => {
  expect(complaintAbout({ NOTARY_FILES: 'https://s3.example/files' })).toContain(
    'NOTARY_S3_SECRET_ACCESS_KEY is not set',
  );
  expect(complaintAbout({ NOTARY_TIMESTAMP_URL: 'https://tsa.example' })).toContain(
    'NOTARY_TIMESTAMP_ROOTS_FILE is not set',
  );
  writeFileSync(join(folder, 'typo.env'), `${template}NOTARY_PROT=1\n`);
  expect(complaintAbout({}, join(folder, 'typo.env'))).toContain('NOTARY_PROT is not a setting');

  writeFileSync(
    join(folder, 'other.key'),
    (await lanCertificate(join(folder, 'a'), '127.0.0.1')).key,
  );
  await lanCertificate(join(folder, 'b'), '127.0.0.1');
  const tls = { NOTARY_TLS_CERT_FILE: 'b/server.crt', NOTARY_TLS_KEY_FILE: 'other.key' };
  expect(complaintAbout(tls)).toContain('NOTARY_TLS_KEY_FILE does not fit');
});
