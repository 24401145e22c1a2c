import pg from 'pg';
import { OperatorError } from '../platform/operator-error';

/** The name under which a running server shows in pg_stat_activity. */
export const SERVER_APPLICATION = 'notary serve';

export interface DatabaseState {
  isEmpty: boolean;
  /** Whether it holds anything that is encrypted under a master key. */
  isSetUp: boolean;
  isServed: boolean;
}

const STATE = `select
  not exists (select from pg_tables where schemaname not in ('pg_catalog', 'information_schema')) as "isEmpty",
  to_regclass('data_keys') is not null as "isSetUp",
  exists (select from pg_stat_activity where datname = current_database() and application_name = $1) as "isServed"`;

/** Looks without changing anything, so that a mistaken address leaves no tables behind. */
export async function inspectDatabase(url: string): Promise<DatabaseState> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 20_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `The database cannot be opened (${error.message || error.code}). Start it, or mend NOTARY_DATABASE_URL.`,
    );
  });
  try {
    const [state] = (await client.query<DatabaseState>(STATE, [SERVER_APPLICATION])).rows as [
      DatabaseState,
    ];
    const hasKeys =
      state.isSetUp && (await client.query('select from data_keys limit 1')).rowCount === 1;
    return { ...state, isSetUp: hasKeys };
  } finally {
    await client.end();
  }
}

export async function requireSetUp(url: string): Promise<DatabaseState> {
  const state = await inspectDatabase(url);
  if (state.isSetUp) return state;
  throw new OperatorError(
    'The database in NOTARY_DATABASE_URL holds no records. Mend the setting, or run "notary init" or "notary restore".',
  );
}

export async function requireStopped(url: string): Promise<void> {
  if ((await requireSetUp(url)).isServed) {
    throw new OperatorError('A server is using this database. Stop every "notary serve" first.');
  }
}
