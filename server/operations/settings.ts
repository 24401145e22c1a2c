import { existsSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { createSecureContext } from 'node:tls';
import { parseEnv } from 'node:util';
import { z } from 'zod';
import { hasWebApp } from '../platform/http/web-app';
import { OperatorError } from '../platform/operator-error';
import * as is from './setting-types';

/** What every command needs in order to reach the records. */
const recordsShape = ({ path, store, certificates }: is.PathTypes) =>
  ({
    NOTARY_DATABASE_URL: is.databaseUrl,
    NOTARY_PUBLIC_URL: is.publicUrl,
    NOTARY_MASTER_KEY_FILE: path('Give the file that "notary init" made.'),
    NOTARY_FILES: store,
    NOTARY_JOURNAL: store,
    NOTARY_S3_ACCESS_KEY_ID: z.string().optional(),
    NOTARY_S3_SECRET_ACCESS_KEY: z.string().optional(),
    NOTARY_S3_REGION: z.string().default('us-east-1'),
    NOTARY_TIMESTAMP_URL: is.timestampUrl.optional(),
    NOTARY_TIMESTAMP_ROOTS_FILE: certificates.optional(),
  }) as const;

const serveShape = (paths: is.PathTypes) =>
  ({
    ...recordsShape(paths),
    NOTARY_HOST: z.string().default('127.0.0.1'),
    NOTARY_PORT: is.wholeNumber(1, 65535).default(8443),
    NOTARY_TLS_CERT_FILE: paths.certificates.optional(),
    NOTARY_TLS_KEY_FILE: paths.fileText.optional(),
    NOTARY_PROXIES: is.addresses.optional(),
    NOTARY_SMS_URL: is.providerUrl,
    NOTARY_SMS_TOKEN: is.token,
    NOTARY_POPULATION_URL: is.providerUrl,
    NOTARY_POPULATION_TOKEN: is.token,
    NOTARY_AUTHORITY_URL: is.providerUrl,
    NOTARY_AUTHORITY_TOKEN: is.token,
    NOTARY_CRL_URLS: is.listUrls.optional(),
    NOTARY_WEB_APP: is.oneOf('on', 'off').default('off'),
    NOTARY_TEMPLATES_DIR: paths.folder.optional(),
    NOTARY_RECOGNITION_WORKERS: is.wholeNumber(1, 64).default(1),
    NOTARY_LOG_LEVEL: is.oneOf('info', 'warn', 'error').default('info'),
  }) as const;

/** A setting that ends in _FILE holds that file's text, the master key's apart. */
export type Settings = z.infer<z.ZodObject<ReturnType<typeof recordsShape>>>;
export type ServeSettings = z.infer<z.ZodObject<ReturnType<typeof serveShape>>>;

type Given = Partial<Record<keyof ServeSettings, string>>;
type Fault = [applies: unknown, message: string];

export const SETTING_NAMES = Object.keys(serveShape(is.pathTypes('.')));

export function readSettings(file: string, environment = process.env): Settings {
  const schema = z.object(recordsShape(is.pathTypes(dirname(file))));
  return check(file, environment, schema, recordsFaults);
}

export function readServeSettings(file: string, environment = process.env): ServeSettings {
  const schema = z.object(serveShape(is.pathTypes(dirname(file))));
  const settings = check(file, environment, schema, given => [
    ...recordsFaults(given),
    ...serveFaults(given),
  ]);
  try {
    createSecureContext({ cert: settings.NOTARY_TLS_CERT_FILE, key: settings.NOTARY_TLS_KEY_FILE });
  } catch {
    throw new OperatorError(
      "NOTARY_TLS_KEY_FILE does not fit NOTARY_TLS_CERT_FILE. Give that certificate's key, in PEM without a passphrase.",
    );
  }
  return settings;
}

/** The environment wins over the file. Every fault is told at once. */
function check<Parsed>(
  file: string,
  environment: NodeJS.ProcessEnv,
  schema: z.ZodType<Parsed>,
  faultsOf: (given: Given) => Fault[],
): Parsed {
  if (!existsSync(file) && !environment.NOTARY_DATABASE_URL) {
    throw new OperatorError(
      `There is no settings file ${file}. Run "notary init", or give --settings.`,
    );
  }
  const written: object = existsSync(file) ? parseEnv(readFileSync(file, 'utf8')) : {};
  const given = Object.fromEntries(
    Object.entries({ ...written, ...environment }).filter(([, value]) => value?.trim()),
  );
  const parsed = schema.safeParse(given);
  const faults = [
    ...Object.keys(written)
      .filter(name => !SETTING_NAMES.includes(name))
      .map(name => `${name} is not a setting. Check its spelling.`),
    ...(parsed.error?.issues.map(({ path, message }) => `${path.join()} ${message}`) ?? []),
    ...faultsOf(given).flatMap(([applies, message]) => (applies ? message : [])),
  ];
  if (parsed.success && faults.length === 0) return parsed.data;
  throw new OperatorError(
    [`Mend these settings, in ${file} or the environment:`, ...faults].join('\n  '),
  );
}

function recordsFaults(given: Given): Fault[] {
  const usesS3 = [given.NOTARY_FILES, given.NOTARY_JOURNAL].some(place => is.isBucket(place ?? ''));
  return [
    ...(['NOTARY_S3_ACCESS_KEY_ID', 'NOTARY_S3_SECRET_ACCESS_KEY'] as const).map((name): Fault => [
      usesS3 && !given[name],
      `${name} is not set. A bucket needs its account's keys.`,
    ]),
    [
      given.NOTARY_FILES && given.NOTARY_FILES === given.NOTARY_JOURNAL,
      'NOTARY_JOURNAL is the same as NOTARY_FILES. Give the journal a place of its own.',
    ],
    [
      given.NOTARY_TIMESTAMP_URL && !given.NOTARY_TIMESTAMP_ROOTS_FILE,
      "NOTARY_TIMESTAMP_ROOTS_FILE is not set. Give the timestamp service's root, or its deeds will not verify.",
    ],
  ];
}

function serveFaults(given: Given): Fault[] {
  const { NOTARY_TLS_CERT_FILE: certificate, NOTARY_TLS_KEY_FILE: key } = given;
  return [
    [
      !certificate && !key && !given.NOTARY_PROXIES,
      'TLS is not set up. Give NOTARY_TLS_CERT_FILE and NOTARY_TLS_KEY_FILE, or name the proxy that ends TLS in NOTARY_PROXIES.',
    ],
    [!certificate !== !key, 'NOTARY_TLS_CERT_FILE and NOTARY_TLS_KEY_FILE go together. Give both.'],
    [
      given.NOTARY_WEB_APP === 'on' && !hasWebApp(),
      'NOTARY_WEB_APP is on, but this package has no browser build. Run "npm run build", or turn it off.',
    ],
  ];
}
