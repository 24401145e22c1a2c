import { randomUUID } from 'node:crypto';
import { SECOND } from '@notary/core/time';
import { sql, type SQL } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Context } from '../context';
import type { Database, Tx } from '../database/database';
import { decryptBytes, encryptBytes } from '../keys/cipher';
import type { Keyring } from '../keys/keyring';
import type { Job, JobHandler } from './job';

/** A running job renews its hold, so it may take any time. One whose server died is free again soon. */
const RENEW_EVERY = 5 * SECOND;
const QUEUE_POLICY = { retryLimit: 14, retryDelay: 2, retryBackoff: true, expireInSeconds: 20 };
const RENEW = `update pgboss.job set started_on = now() where name = $1 and id = $2 and state = 'active'`;

/** The durable queue. A job exists only if the transaction that enqueued it commits. */
export class Jobs {
  private constructor(
    private readonly boss: PgBoss,
    private readonly database: Database,
    private readonly key: Buffer,
  ) {}

  static async open(
    database: Database,
    keys: Keyring,
    log: Logger,
    handlers: JobHandler[],
  ): Promise<Jobs> {
    const boss = new PgBoss({
      db: database,
      schedule: false,
      maintenanceIntervalSeconds: 5,
      deleteAfterDays: 1,
    });
    boss.on('error', err => log.warn({ err }, 'queue upkeep failed'));
    await boss.start();
    await database.db.transaction(tx => createQueues(tx, handlers));
    return new Jobs(boss, database, keys.secret('job payloads'));
  }

  async enqueue<Payload>(tx: Tx, { name }: Job<Payload>, payload: Payload): Promise<void> {
    const id = randomUUID();
    const sealed = encryptBytes(this.key, `${name}:${id}`, Buffer.from(JSON.stringify(payload)));
    const db: PgBoss.Db = {
      executeSql: async (text, values) =>
        (await tx.execute(withValues(text, values))) as { rows: unknown[] },
    };
    const sent = await this.boss.send(name, { sealed: sealed.toString('base64') }, { id, db });
    if (sent === null) throw new Error(`No handler is registered for the job ${name}`);
  }

  /** Runs the handler's next job, if one waits. A job that throws is put back for later. */
  async runNext(ctx: Context, handler: JobHandler): Promise<boolean> {
    const { name } = handler;
    const [job] = await this.boss.fetch<{ sealed: string }>(name);
    if (!job) return false;
    const renewal = setInterval(() => {
      this.database
        .executeSql(RENEW, [name, job.id])
        .catch((err: unknown) => ctx.log.warn({ err, job: name }, 'job not renewed'));
    }, RENEW_EVERY);
    try {
      const sealed = Buffer.from(job.data.sealed, 'base64');
      const payload = decryptBytes(this.key, `${name}:${job.id}`, sealed);
      await handler.run(ctx, JSON.parse(payload.toString()));
      await this.boss.deleteJob(name, job.id);
    } catch (err) {
      ctx.log.error({ err, job: name }, 'job failed');
      await this.boss.fail(name, job.id);
    } finally {
      clearInterval(renewal);
    }
    return true;
  }

  async discardAll({ name }: Job<unknown>): Promise<void> {
    await this.boss.purgeQueue(name);
  }

  async close(): Promise<void> {
    await this.boss.stop({ graceful: false, wait: true });
  }
}

/** Servers that start together would deadlock in pg-boss's own method, which takes no lock. */
async function createQueues(tx: Tx, handlers: JobHandler[]): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('notary queues'))`);
  const options = JSON.stringify({ policy: 'standard', ...QUEUE_POLICY });
  for (const { name } of handlers) {
    await tx.execute(sql`select pgboss.create_queue(${name}, ${options}::text::json)`);
  }
}

/** SQL with $1, $2 and their values, in the form that a Drizzle transaction takes. */
function withValues(text: string, values: unknown[]): SQL {
  const parts = text
    .split(/\$(\d+)/)
    .map((part, index) =>
      index % 2 ? sql.param(values[Number(part) - 1] ?? null) : sql.raw(part),
    );
  return sql.join(parts);
}
