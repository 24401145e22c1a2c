import { randomUUID } from 'node:crypto';
import { Problem } from '@notary/core/problem';
import type { Logger } from 'pino';
import type { Db, Tx } from '../database/database';
import type { BlobStore } from '../files/blob-store';
import { decryptBytes, encryptBytes } from '../keys/cipher';
import type { Keyring } from '../keys/keyring';
import { OperatorError } from '../operator-error';
import { journalOutbox as outbox } from '../tables';
import type { Entry, EntryKind } from './entry';
import {
  addWaiting,
  advance,
  firstWaiting,
  isWaiting,
  journalLength,
  markNext,
  removeWaiting,
} from './outbox';

const BEGUN: EntryKind<null> = { name: 'begun' };

/** How far past a missing entry a replay looks before it takes that for the end. */
const GAP_SEARCH = 100;

const nameOf = (position: number): string => String(position).padStart(12, '0');

/**
 * An encrypted, append-only record outside the database. An entry commits with its effect, in an
 * outbox, and is then copied out under the next position. The database knows how many it has seen,
 * so one that has gone back in time shows at once.
 */
export class Journal {
  readonly #recordedIn = new WeakSet<Tx>();
  #copying: Promise<unknown> = Promise.resolve();
  #isReplaying = false;
  #isBehind = false;

  /** Without a store, as in the demo, nothing is recorded. */
  constructor(
    private readonly db: Db,
    private readonly keys: Keyring,
    private readonly log: Logger,
    private readonly store?: BlobStore,
  ) {}

  async record<Payload>(tx: Tx, { name }: EntryKind<Payload>, payload: Payload): Promise<void> {
    if (!this.store || this.#isReplaying) return;
    if (this.#isBehind) throw new Problem('not_ready');
    const id = randomUUID();
    const entry = this.keys.server.encrypt(outbox.entry, id, { id, name, payload });
    await addWaiting(tx, { id, entry });
    this.#recordedIn.add(tx);
  }

  /** A transaction whose entries are copied out before it returns, or else by a later try. */
  async commit<T>(work: (tx: Tx) => Promise<T>): Promise<T> {
    const { result, recorded } = await this.db.transaction(async tx => ({
      result: await work(tx),
      recorded: this.#recordedIn.has(tx),
    }));
    if (recorded) {
      await this.copyOut().catch((err: unknown) => this.log.error({ err }, 'journal not written'));
    }
    return result;
  }

  /** Copies take turns, so that a store that hangs holds one connection only. */
  copyOut(): Promise<void> {
    const copy = async (): Promise<void> => {
      while (this.store && (await firstWaiting(this.db))) await advance(this.db, this.copyNext);
    };
    return (this.#copying = this.#copying.then(copy, copy));
  }

  /** Refuses a journal that is not this database's, and a database that is behind its journal. */
  async requireInStep(): Promise<void> {
    if (!this.store) return;
    await this.requireLastEntry();
    await this.keepUp();
    if ((await journalLength(this.db)) === 0) await this.begin();
  }

  /**
   * Copies out what waits, and notices a database that has gone back under a running server, as
   * after a failover. Whatever would be journalled is refused from then on.
   */
  async keepUp(): Promise<void> {
    if (this.store && (await this.read((await journalLength(this.db)) + 1))) {
      await advance(this.db, async (tx, position) => {
        const entry = await this.read(position);
        if (entry && !(await isWaiting(tx, entry.id))) throw this.behind();
        return false;
      });
    }
    await this.copyOut();
  }

  async requireLastEntry(): Promise<void> {
    const length = await journalLength(this.db);
    if (length === 0 || (await this.read(length))) return;
    throw new OperatorError(
      `The journal lacks entry ${length}, which this database wrote. Set NOTARY_JOURNAL to the journal that it has been using.`,
    );
  }

  /** Hands over each entry that the database has not seen, in order. It resumes after a kill. */
  async replay(apply: (entry: Entry) => Promise<void>): Promise<number> {
    this.#isReplaying = true;
    let position = await journalLength(this.db);
    let applied = 0;
    for (let entry; (entry = await this.read(++position));) {
      const { id } = entry;
      const hasHappened = await isWaiting(this.db, id);
      if (!hasHappened && entry.name !== BEGUN.name) await apply(entry).then(() => applied++);
      await advance(this.db, tx => removeWaiting(tx, id).then(() => true));
    }
    await this.requireEnd(position);
    this.#isReplaying = false;
    await this.begin();
    return applied;
  }

  /** With an entry of its own in it, a database can tell its journal from an empty place. */
  private async begin(): Promise<void> {
    await this.db.transaction(tx => this.record(tx, BEGUN, null));
    await this.copyOut();
  }

  private async requireEnd(missing: number): Promise<void> {
    for (let position = missing + 1; position <= missing + GAP_SEARCH; position++) {
      if (!(await this.store?.get(nameOf(position)))) continue;
      throw new OperatorError(
        `The journal lacks entry ${missing}, but has later ones. Put it back from a copy of the journal.`,
      );
    }
  }

  private readonly copyNext = async (tx: Tx, position: number): Promise<boolean> => {
    const row = await firstWaiting(tx);
    if (!row?.isNext) {
      if (row) await markNext(tx, row);
      return false;
    }
    // A server may have died after writing this position, and before saying so.
    const written = await this.read(position);
    if (!(await removeWaiting(tx, (written ?? row).id))) throw this.behind();
    if (!written)
      await this.write(position, this.keys.server.decrypt(outbox.entry, row.id, row.entry));
    return true;
  };

  private async write(position: number, entry: Entry): Promise<void> {
    const name = nameOf(position);
    const plain = Buffer.from(JSON.stringify(entry));
    await this.store?.put(name, encryptBytes(this.keys.secret('journal'), name, plain));
  }

  private async read(position: number): Promise<Entry | null> {
    const name = nameOf(position);
    const stored = await this.store?.get(name);
    if (!stored) return null;
    try {
      return JSON.parse(
        decryptBytes(this.keys.secret('journal'), name, stored).toString(),
      ) as Entry;
    } catch {
      throw new OperatorError(
        `Entry ${position} of the journal is damaged, or was written for another database. Check NOTARY_JOURNAL and NOTARY_DATABASE_URL.`,
      );
    }
  }

  private behind(): OperatorError {
    this.#isBehind = true;
    return new OperatorError(
      'The journal holds entries that this database has lost. Run "notary restore --replay-only", so that no number is used twice and erased data stays erased.',
    );
  }
}
