import type { PoolConfig } from 'pg';
import type { Logger } from 'pino';
import { createServer, type Server, type ServerParts } from '../create-server';
import { fromPem } from '../pades/certificates';
import { systemClock } from '../platform/clock';
import type { Context } from '../platform/context';
import { openPostgres } from '../platform/database/postgres';
import type { BlobStore } from '../platform/files/blob-store';
import { openFolderStore } from '../platform/files/folder-store';
import { openS3Store } from '../platform/files/s3-store';
import { readMasterKeys } from '../platform/keys/key-file';
import { SERVER_ID } from '../platform/keys/keyring';
import { createLog } from '../platform/log';
import { OperatorError } from '../platform/operator-error';
import { httpTimestampService } from '../providers/http-timestamps';
import { isBucket } from './setting-types';
import type { Settings } from './settings';

type Services = 'sms' | 'population' | 'authority' | 'recognizer';

/** The operator's database, stores and keys, as the parts of a server. */
export async function openRecords(
  settings: Settings,
  log: Logger,
  pool?: PoolConfig,
): Promise<Omit<ServerParts, Services>> {
  const { NOTARY_TIMESTAMP_URL: timestampUrl, NOTARY_TIMESTAMP_ROOTS_FILE: roots = '' } = settings;
  return {
    mode: 'serve',
    publicUrl: settings.NOTARY_PUBLIC_URL,
    clock: systemClock,
    log,
    masterKeys: await readMasterKeys(settings.NOTARY_MASTER_KEY_FILE),
    blobs: await openStore(settings, 'NOTARY_FILES'),
    journalStore: await openStore(settings, 'NOTARY_JOURNAL'),
    timestamps: timestampUrl ? httpTimestampService(timestampUrl, fromPem(roots)) : undefined,
    database: await openPostgres(settings.NOTARY_DATABASE_URL, log, pool),
  };
}

/** The records for a command. It does not listen, runs no jobs, and reaches no provider. */
export async function openIdleServer(settings: Settings): Promise<Server> {
  const unused = (): Promise<never> => Promise.reject(new Error('A command has no providers'));
  return createServer({
    ...(await openRecords(settings, createLog('warn'))),
    sms: { send: unused },
    population: { check: unused },
    authority: { submit: unused },
    recognizer: { readPage: unused, readCardQr: unused, close: () => Promise.resolve() },
  });
}

export async function withRecords<T>(
  settings: Settings,
  work: (ctx: Context) => Promise<T>,
): Promise<T> {
  const server = await openIdleServer(settings);
  return work(server.ctx).finally(() => server.close());
}

export async function openStore(
  settings: Settings,
  name: 'NOTARY_FILES' | 'NOTARY_JOURNAL',
): Promise<BlobStore> {
  const place = settings[name];
  try {
    const store = isBucket(place)
      ? openS3Store(place, {
          accessKeyId: settings.NOTARY_S3_ACCESS_KEY_ID ?? '',
          secretAccessKey: settings.NOTARY_S3_SECRET_ACCESS_KEY ?? '',
          region: settings.NOTARY_S3_REGION,
        })
      : await openFolderStore(place);
    await store.get(SERVER_ID);
    return store;
  } catch (error) {
    const { message, cause } = error as Error;
    const reason = cause instanceof Error ? cause.message : message;
    throw new OperatorError(
      `${name} cannot be opened (${reason}). Check its address and who may use it.`,
    );
  }
}
