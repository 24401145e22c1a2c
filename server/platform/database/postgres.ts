import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { sha256 } from '../sha256';
import { MIGRATIONS, type Database, type Db } from './database';

export async function openPostgres(
  url: string,
  log: Logger,
  options: pg.PoolConfig = {},
): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    max: 20,
    connectionTimeoutMillis: 20_000,
    // A new connection has to prepare and plan every statement again.
    idleTimeoutMillis: 10 * 60_000,
    keepAlive: true,
    ...options,
  });
  // A connection that breaks reports it as an event, which would end the process if nobody listened.
  pool.on('error', () => undefined);
  pool.on('connect', client => client.on('error', err => log.warn({ err }, 'connection lost')));
  await migrateAlone(pool);
  return {
    db: Object.assign(drizzleOn(pool), { transaction: transactionsOn(pool) }),
    // The queue polls with a few fixed statements, which are planned once if they have a name.
    executeSql: (text, values) =>
      pool.query({ text, values, name: values?.length ? sha256(text).slice(0, 32) : undefined }),
    close: () => pool.end(),
  };
}

const drizzleOn = (client: pg.Pool | pg.PoolClient): Db =>
  drizzle({ client, casing: 'snake_case' });

/** Drizzle never gives back a connection whose BEGIN fails, so restarts would drain the pool. */
function transactionsOn(pool: pg.Pool): Db['transaction'] {
  const sessions = new WeakMap<pg.PoolClient, Db>();
  return async (work, config) => {
    const client = await pool.connect();
    const session = sessions.get(client) ?? drizzleOn(client);
    sessions.set(client, session);
    return session.transaction(work, config).finally(() => client.release());
  };
}

/** Servers that start together take turns. Closing the connection frees the lock. */
async function migrateAlone(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('notary migrations'))`);
    await migrate(drizzle({ client }), MIGRATIONS);
  } finally {
    client.release(true);
  }
}
