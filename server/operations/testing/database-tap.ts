import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** What a server sends all the time, whether or not it has work. */
const POLLING = /WITH next as|from "journal_outbox" order|from "installation"(?! for)/i;

/**
 * Passes a server's traffic on to PostgreSQL and counts its statements. A fault can then be set at
 * "the nth statement of this work", which means the same on a fast machine and on a slow one.
 */
export async function tapDatabase(databaseUrl: string) {
  const target = new URL(databaseUrl);
  let watch = null;
  const server = createServer({ noDelay: true }, client => {
    const database = connect({ host: '127.0.0.1', port: Number(target.port), noDelay: true });
    database.on('error', () => client.destroy()).pipe(client);
    client.on('error', () => undefined).on('close', () => database.end());
    const textOf = statementReader();
    client.on('data', chunk => {
      database.write(chunk);
      const statement = textOf(chunk);
      if (!watch || POLLING.test(statement)) return;
      if ((watch.seen > 0 || watch.from.test(statement)) && ++watch.seen === watch.at)
        watch.strike();
    });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: databaseUrl.replace(`:${target.port}/`, `:${server.address().port}/`),
    /** Counts from the first statement that matches `from`. The nth is sent before `strike` runs. */
    watch: ({ from = /^/, at = Infinity, strike }) => (watch = { from, at, strike, seen: 0 }),
    close: () => void server.close(),
  };
}

/** A prepared statement's text crosses a connection once, in Parse. A later Bind gives its name. */
function statementReader() {
  const texts = new Map<string, string>();
  return (chunk: Buffer): string => {
    const message = chunk.toString('latin1');
    const [first, second] = message.slice(5).split('\0');
    if (message.startsWith('P')) texts.set(first, second);
    return (message.startsWith('B') && texts.get(second)) || message;
  };
}
