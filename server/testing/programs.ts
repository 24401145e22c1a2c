import { existsSync, readdirSync } from 'node:fs';
import { homedir } from 'node:os';
import { delimiter, join } from 'node:path';

const CONDA_PREFIX = join(homedir(), '.cache/notary-tools');
const DEBIAN_POSTGRES = '/usr/lib/postgresql';

const conda = (name: string) => `micromamba create -p ${CONDA_PREFIX} -c conda-forge ${name}`;
const INSTALL = {
  chromium: 'apt-get install chromium',
  initdb: 'apt-get install postgresql',
  pg_ctl: 'apt-get install postgresql',
  pg_dump: 'apt-get install postgresql',
  psql: 'apt-get install postgresql',
  pdfsig: 'apt-get install poppler-utils',
  pdftotext: 'apt-get install poppler-utils',
  pdftoppm: 'apt-get install poppler-utils',
  certutil: 'apt-get install libnss3-tools',
  qpdf: 'apt-get install qpdf',
  openssl: 'apt-get install openssl',
  tesseract: 'apt-get install tesseract-ocr tesseract-ocr-vie',
  pyhanko: conda('pyhanko verapdf seaweedfs'),
  verapdf: conda('pyhanko verapdf seaweedfs'),
  weed: conda('pyhanko verapdf seaweedfs'),
};

/** The full path of an outside program. A missing one fails the test, with its install command. */
export function program(name: keyof typeof INSTALL): string {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
  const folders = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...versions.map(version => join(DEBIAN_POSTGRES, version, 'bin')),
    join(CONDA_PREFIX, 'bin'),
  ];
  const path = folders.map(folder => join(folder, name)).find(existsSync);
  if (!path) throw new Error(`${name} is missing. Install it with: ${INSTALL[name]}`);
  return path;
}
