import { MINUTE, SECOND } from '@notary/core/time';
import { createServer, type Server } from '../create-server';
import { systemClock } from '../platform/clock';
import type { Context } from '../platform/context';
import { listen } from '../platform/http/listen';
import { webAppCapability } from '../platform/http/web-app';
import { createLog } from '../platform/log';
import { OperatorError } from '../platform/operator-error';
import { files } from '../platform/tables';
import { httpAuthority } from '../providers/http-authority';
import { httpPopulation } from '../providers/http-population';
import { httpRevocationLists } from '../providers/http-revocation-lists';
import { httpSms } from '../providers/http-sms';
import type { ProviderAddress } from '../providers/post-json';
import { createRecognizer } from '../recognition/engine/pool';
import { SERVER_APPLICATION, requireSetUp } from './inspect-database';
import { openRecords } from './open-records';
import type { ServeSettings } from './settings';

const TIMEOUTS = { SMS: 10 * SECOND, POPULATION: 15 * SECOND, AUTHORITY: 60 * SECOND };

const POOL = {
  application_name: SERVER_APPLICATION,
  // A machine that vanishes closes no connection, and would hold its locks for hours.
  idle_in_transaction_session_timeout: 2 * MINUTE,
};

/** One of any number of servers on the same database, file store and journal. */
export async function startServer(settings: ServeSettings): Promise<Server> {
  const { NOTARY_HOST: host, NOTARY_PORT: port, NOTARY_CRL_URLS: listUrls } = settings;
  const { NOTARY_TLS_CERT_FILE: cert, NOTARY_TLS_KEY_FILE: key } = settings;
  const log = createLog(settings.NOTARY_LOG_LEVEL);
  const provider = (name: keyof typeof TIMEOUTS): ProviderAddress => ({
    url: settings[`NOTARY_${name}_URL`],
    token: settings[`NOTARY_${name}_TOKEN`],
    timeoutMs: TIMEOUTS[name],
  });

  await requireSetUp(settings.NOTARY_DATABASE_URL);
  const server = await createServer({
    ...(await openRecords(settings, log, POOL)),
    templatesDir: settings.NOTARY_TEMPLATES_DIR,
    sms: httpSms(provider('SMS')),
    population: httpPopulation(provider('POPULATION'), log),
    authority: httpAuthority(provider('AUTHORITY'), log),
    outsideLists: listUrls && httpRevocationLists(listUrls, systemClock),
    recognizer: createRecognizer({ workers: settings.NOTARY_RECOGNITION_WORKERS }),
    extraCapabilities: settings.NOTARY_WEB_APP === 'on' ? [webAppCapability] : [],
    http: { trustProxy: settings.NOTARY_PROXIES, ...(cert && key && { https: { cert, key } }) },
  });
  await server.ctx.journal.requireInStep();
  await requireOwnFiles(server.ctx);
  await listen(server.app, { host, port }, 'NOTARY_HOST or NOTARY_PORT');
  server.background.start();
  log.info({ host, port }, 'ready');
  return server;
}

/** Catches a volume that is not mounted, and servers that each have a folder of their own. */
async function requireOwnFiles({ db, files: { blobs } }: Context): Promise<void> {
  const sample = await db.select({ id: files.id }).from(files).orderBy(files.id).limit(10);
  for (const { id } of sample) if (await blobs.get(id)) return;
  if (sample.length === 0) return;
  throw new OperatorError(
    "NOTARY_FILES does not hold this database's files. Mount its volume, or give the store that the other servers use.",
  );
}
