import { X509Certificate } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';

// Each message completes the sentence "NOTARY_X …", and never quotes a value, which may be secret.

export const text = (fix: string): z.ZodString => z.string(`is not set. ${fix}`);

function url(fix: string, isGood: (url: URL) => boolean): z.ZodString {
  return text(fix)
    .refine(value => URL.canParse(value) && isGood(new URL(value)), `is not valid. ${fix}`)
    .overwrite(value => value.replace(/\/+$/, ''));
}

const isLoopback = ({ hostname }: URL): boolean =>
  /^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostname);
const isPlain = (url: URL): boolean => !url.username && !url.search && !url.hash;

export const databaseUrl = url('Give postgres://USER:PASSWORD@HOST/DATABASE.', ({ protocol }) =>
  /^postgres(ql)?:$/.test(protocol),
);

export const publicUrl = url(
  'Give the https address that phones reach, without a path, such as https://notary.example.',
  url => url.protocol === 'https:' && url.pathname === '/' && isPlain(url),
);

export const timestampUrl = url('Give the address of an RFC 3161 service.', ({ protocol }) =>
  /^https?:$/.test(protocol),
);

export const providerUrl = url(
  'Give the https address of the real service, or an http one on loopback. Local providers run only in "notary demo".',
  url =>
    !url.username && (url.protocol === 'https:' || (url.protocol === 'http:' && isLoopback(url))),
);

export const token = text('Give the secret that the service expects as a bearer token.').regex(
  /^[!-~]+$/,
  'is not valid. A token has only ASCII characters, and no spaces.',
);

export const wholeNumber = (min: number, max: number): z.ZodType<number> => {
  const fix = `is not valid. Give a whole number from ${min} to ${max}.`;
  return z.coerce.number(fix).int(fix).min(min, fix).max(max, fix);
};

export const oneOf = <const Word extends string>(...words: Word[]): z.ZodType<Word> =>
  z.enum(words, `is not valid. Give one of: ${words.join(', ')}.`);

const ADDRESS = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const commaList = z.string().transform(list => list.split(/[\s,]+/).filter(Boolean));

export const listUrls = commaList.refine(
  list => list.every(one => /^https?:/.test(one) && URL.canParse(one)),
  'is not valid. Give the addresses of revocation lists, separated by commas.',
);

export const addresses = commaList.refine(
  list => list.length > 0 && list.every(one => ADDRESS.safeParse(one).success && !/\/0$/.test(one)),
  "is not valid. Give the proxies' IP addresses or ranges, separated by commas.",
);

export const isBucket = (place: string): boolean => /^https?:\/\//.test(place);

export interface PathTypes {
  path(fix: string): z.ZodString;
  store: z.ZodString;
  folder: z.ZodString;
  fileText: z.ZodType<string>;
  certificates: z.ZodType<string>;
}

/** Relative paths start at `base`, the settings file's folder. */
export function pathTypes(base: string): PathTypes {
  const path = (fix: string): z.ZodString => text(fix).overwrite(value => resolve(base, value));
  const storeFix =
    'Give a folder, or a bucket as https://HOST/BUCKET or https://HOST/BUCKET/PREFIX.';
  const fileText = path('').transform((file, context) => {
    try {
      return readFileSync(file, 'utf8');
    } catch {
      context.addIssue({
        code: 'custom',
        message: `names ${file}, which cannot be read. Check the path and its permissions.`,
      });
      return z.NEVER;
    }
  });
  return {
    path,
    fileText,
    store: text(storeFix)
      .refine(
        value =>
          isBucket(value) ? URL.canParse(value) && isPlain(new URL(value)) : !value.includes('://'),
        `is not valid. ${storeFix}`,
      )
      .overwrite(value => (isBucket(value) ? value.replace(/\/+$/, '') : resolve(base, value))),
    folder: path('').refine(
      value => statSync(value, { throwIfNoEntry: false })?.isDirectory(),
      'is not a folder. Make the folder, or remove the setting.',
    ),
    certificates: fileText.refine(isCertificate, 'names a file that holds no PEM certificate.'),
  };
}

function isCertificate(pem: string): boolean {
  try {
    return Boolean(new X509Certificate(pem));
  } catch {
    return false;
  }
}
