import { createHmac } from 'node:crypto';
import { Problem } from '@notary/core/problem';
import { eq, inArray } from 'drizzle-orm';
import { only, type Db } from '../database/database';
import { prepared, type Slots } from '../database/prepared';
import { dataKeys } from '../tables';
import { newKey } from './cipher';
import { DataKey } from './data-key';
import type { MasterKeys, WrappedKey } from './master-keys';

/** The owner of the root secret, from which the server's other secrets are derived. */
export const SERVER_ID = '00000000-0000-0000-0000-000000000000';

/** Data keys are read anew each time, so that one destroyed by any server is gone for all. */
export class Keyring {
  /** For secrets that belong to no person, case or office, such as the CA's key. */
  readonly server: DataKey;
  readonly #masters: MasterKeys;
  readonly #root: Buffer;
  readonly #secrets = new Map<string, Buffer>();

  private constructor(masters: MasterKeys, root: Buffer) {
    this.#masters = masters;
    this.#root = root;
    this.server = new DataKey(SERVER_ID, this.secret('server data'));
  }

  static async load(db: Db, masters: MasterKeys): Promise<Keyring> {
    const inUse = await db.selectDistinct({ id: dataKeys.masterId }).from(dataKeys);
    for (const { id } of inUse) masters.require(id);
    await db.insert(dataKeys).values(masters.wrap(SERVER_ID, newKey())).onConflictDoNothing();
    const root = only(await db.select().from(dataKeys).where(eq(dataKeys.ownerId, SERVER_ID)));
    return new Keyring(masters, masters.unwrap(root));
  }

  /** 32 secret bytes for one purpose. They stay the same when the master key is rotated. */
  secret(purpose: string): Buffer {
    const secret =
      this.#secrets.get(purpose) ?? createHmac('sha256', this.#root).update(purpose).digest();
    this.#secrets.set(purpose, secret);
    return secret;
  }

  /** A keyed hash, by which equal values are found without being readable. */
  token(purpose: string, value: string): string {
    const hmac = createHmac('sha256', this.secret(`token ${purpose}`));
    return hmac.update(value).digest().subarray(0, 18).toString('base64url');
  }

  async create(db: Db, ownerId: string): Promise<DataKey> {
    const key = newKey();
    await db.insert(dataKeys).values(this.#masters.wrap(ownerId, key));
    return new DataKey(ownerId, key);
  }

  /** Refuses with `not_found` once the owner is erased. */
  async open(db: Db, ownerId: string): Promise<DataKey> {
    const [row] = await selectKey(db, { ownerId });
    if (!row) throw new Problem('not_found');
    return this.unwrap(row);
  }

  /** Erased owners are missing from the result. */
  async openMany(db: Db, ownerIds: string[]): Promise<Map<string, DataKey>> {
    if (ownerIds.length === 0) return new Map();
    const rows = await db.select().from(dataKeys).where(inArray(dataKeys.ownerId, ownerIds));
    return new Map(rows.map(row => [row.ownerId, this.unwrap(row)]));
  }

  /** For a query that joins `dataKeys` and so saves a round trip. */
  unwrap(row: WrappedKey): DataKey {
    return new DataKey(row.ownerId, this.#masters.unwrap(row));
  }

  async destroy(db: Db, ownerId: string): Promise<void> {
    await db.delete(dataKeys).where(eq(dataKeys.ownerId, ownerId));
  }
}

const selectKey = prepared((db, { ownerId }: Slots<{ ownerId: string }>) =>
  db.select().from(dataKeys).where(eq(dataKeys.ownerId, ownerId)),
);
