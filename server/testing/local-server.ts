import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createClient } from '@notary/core/client';
import type { Identity } from '@notary/core/contract/user';
import type { Role } from '@notary/core/model';
import { startSession } from '../accounts/start-session';
import { createServer, type ServerParts } from '../create-server';
import { enrol, type Enrolment } from '../demo/enrol';
import { inProcess } from '../demo/transports';
import { createOffice } from '../offices/create-office';
import { MovableClock } from '../platform/clock';
import { openFolderStore } from '../platform/files/folder-store';
import { MasterKeys } from '../platform/keys/master-keys';
import { createLog } from '../platform/log';
import { LocalAuthority } from '../providers/local-authority';
import { LocalPopulation } from '../providers/local-population';
import { LocalSms } from '../providers/local-sms';
import { FixedRecognizer } from '../recognition/fixed-recognizer';
import { openTestDatabase } from './test-database';

export type TestServer = Awaited<ReturnType<typeof startLocalServer>>;

/** The whole server with local providers. Jobs and sweeps wait until a test runs them. */
export async function startLocalServer(overrides: Partial<ServerParts>, postgresUrl?: string) {
  const folder = await mkdtemp(join(tmpdir(), 'notary-test-'));
  const logLines: string[] = [];
  const log = createLog('info', { write: line => void logLines.push(line) });
  // A log never holds an error's message, but a failing test should show it.
  const faults: unknown[] = [];
  const logError = log.error.bind(log);
  log.error = (entry: unknown, message?: string) => {
    faults.push((entry as { err?: unknown }).err);
    logError(entry, message);
  };

  const parts = {
    mode: 'demo' as const,
    publicUrl: 'http://127.0.0.1:8080',
    clock: new MovableClock(),
    log,
    database: overrides.database ?? (await openTestDatabase(log, postgresUrl)),
    blobs: await openFolderStore(folder),
    masterKeys: new MasterKeys(randomBytes(32)),
    sms: new LocalSms(),
    population: new LocalPopulation(),
    authority: new LocalAuthority(),
    recognizer: new FixedRecognizer(),
    ...(overrides as object),
  };
  const server = await createServer(parts);
  const { ctx, app } = server;
  let serial = 0;
  const digits = (length: number) => String(++serial).padStart(length, '0');
  const address = () => `127.1.${++serial >> 8}.${serial & 255}`;

  /** A client with this token, or signed out, calling from an address of its own. */
  const client = (accessToken?: string) => createClient(inProcess(app, accessToken, address()));

  /** A verified specimen person on a known device, whose client outlasts moves of the clock. */
  async function person(wanted: Partial<Omit<Enrolment, 'identity'> & Identity> = {}) {
    const { role, officeId, unit, phone = `09${digits(8)}`, ...details } = wanted;
    const identity = {
      idNumber: `000080${digits(6)}`,
      fullName: 'NGUYỄN VĂN MẪU',
      dateOfBirth: '1980-05-17',
      sex: 'male' as const,
      address: '1 Phố Mẫu, phường Hoàn Kiếm, thành phố Hà Nội',
      issuedOn: '2022-03-01',
      expiresOn: '2090-05-17',
      ...details,
    };
    const id = await enrol(ctx, { phone, identity, role, officeId, unit });
    const deviceKey = randomBytes(32).toString('hex');
    const from = address();
    let session: ReturnType<typeof startSession>;
    let signedInAt = NaN;
    const accessToken = async () => {
      if (!(Math.abs(ctx.clock.now().getTime() - signedInAt) < 5 * 60_000)) {
        signedInAt = ctx.clock.now().getTime();
        session = ctx.db.transaction(tx => startSession(ctx, tx, id, { deviceKey, trusted: true }));
      }
      return (await session).accessToken;
    };
    const call = createClient(async (...request) =>
      inProcess(app, await accessToken(), from)(...request),
    );
    return { id, phone, ...identity, deviceKey, accessToken, call };
  }

  /** An office in Hà Nội, with a clerk, a notary and a manager. */
  async function office(details = {}) {
    const created = await ctx.db.transaction(tx =>
      createOffice(ctx, tx, {
        name: 'Văn phòng công chứng Mẫu',
        unitCode: `T${digits(4)}`,
        type: 'notary_office',
        provinceCode: '01',
        address: '10 Phố Mẫu, phường Hoàn Kiếm, thành phố Hà Nội',
        ...details,
      }),
    );
    const staff = (role: Role, fullName: string) =>
      person({ role, fullName, officeId: created.id });
    return {
      ...created,
      clerk: await staff('clerk', 'LÊ THỊ THƯ'),
      notary: await staff('notary', 'TRẦN CÔNG CHÍNH'),
      manager: await staff('manager', 'PHẠM THỊ QUẢN'),
    };
  }

  const close = () => server.close().finally(() => rm(folder, { recursive: true }));
  return { ...parts, ...server, folder, logLines, faults, client, person, office, close };
}
