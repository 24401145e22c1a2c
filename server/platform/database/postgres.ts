import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { MIGRATIONS, type Database } from './database';

export async function openPostgres(url: string, log: Logger): Promise<Database> {
  const pool = new pg.Pool({ connectionString: url, max: 20, connectionTimeoutMillis: 20_000 });
  // A connection that breaks reports it as an event, which would end the process if nobody listened.
  pool.on('error', () => undefined);
  pool.on('connect', client => client.on('error', err => log.warn({ err }, 'connection lost')));
  await migrateAlone(pool);
  return {
    db: drizzle({ client: pool, casing: 'snake_case' }),
    executeSql: (text, values) => pool.query(text, values),
    close: () => pool.end(),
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
