import { randomUUID } from 'node:crypto';
import { Problem } from '@notary/core/problem';
import { DAY, later, type Clock } from '@notary/core/time';
import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import { found, type Db, type Tx } from '../database/database';
import { prepared, rowsOf, type Slots } from '../database/prepared';
import { defineJob } from '../jobs/job';
import type { Jobs } from '../jobs/jobs';
import { decryptBytes, encryptBytes, newKey } from '../keys/cipher';
import type { DataKey } from '../keys/data-key';
import type { Keyring } from '../keys/keyring';
import { fileSha256 } from '../sha256';
import { dataKeys, files, looseBlobs } from '../tables';
import type { BlobStore } from './blob-store';

/** Stored, but unreadable for ever unless `keep` commits its key. */
export interface StagedFile {
  id: string;
  key: Buffer;
  sha256: string;
  size: number;
}

export const deleteBlobs = defineJob<null>('delete-blobs');

/** Far longer than any request takes between staging a file and keeping it. */
const STAGED_FOR = DAY;

/** Encrypted files. Each has its own key, kept under the data key of a person, case or office. */
export class Files {
  constructor(
    readonly blobs: BlobStore,
    private readonly db: Db,
    private readonly clock: Clock,
    private readonly keys: Keyring,
    private readonly jobs: Jobs,
  ) {}

  /** Call this before the transaction that keeps the file. */
  async stage(content: Uint8Array): Promise<StagedFile> {
    const file = { id: randomUUID(), key: newKey(), size: content.length };
    const deleteAt = later(this.clock.now(), STAGED_FOR);
    const [sha256] = await Promise.all([
      fileSha256(content),
      insertLoose(this.db, { id: file.id, deleteAt }),
    ]);
    await this.blobs.put(file.id, encryptBytes(file.key, file.id, content));
    return { ...file, sha256 };
  }

  async keep(tx: Tx, file: StagedFile, owner: DataKey): Promise<void> {
    const key = owner.encrypt(files.key, file.id, file.key.toString('base64'));
    const kept = await keepLoose(tx, { ...file, key, ownerId: owner.ownerId });
    if (kept.length === 0) throw new Problem('stale');
  }

  /** Checks no access. Throws `integrity_failed` unless the bytes are exactly those stored. */
  async read(db: Db, id: string): Promise<Buffer> {
    const file = await this.open(db, id);
    const stored = file && (await this.blobs.get(id));
    if (!file || !stored) throw new Problem('integrity_failed');
    const content = decryptBytes(file.key, id, stored);
    if ((await fileSha256(content)) !== file.sha256) throw new Problem('integrity_failed');
    return content;
  }

  /** Hands a file to another owner, so that it lives as long as that owner's key. */
  async transfer(tx: Tx, id: string, owner: DataKey): Promise<void> {
    const file = found([await this.open(tx, id)].filter(opened => opened !== null));
    const key = owner.encrypt(files.key, id, file.key.toString('base64'));
    await setOwner(tx, { id, key, ownerId: owner.ownerId });
  }

  async destroy(tx: Tx, ids: string[]): Promise<void> {
    if (ids.length > 0) await this.destroyWhere(tx, inArray(files.id, ids));
  }

  async destroyOwnedBy(tx: Tx, ownerId: string): Promise<void> {
    await this.destroyWhere(tx, eq(files.ownerId, ownerId));
  }

  private async destroyWhere(tx: Tx, condition: SQL): Promise<void> {
    const rows = await tx.delete(files).where(condition).returning({ id: files.id });
    if (rows.length === 0) return;
    await tx.insert(looseBlobs).values(rows.map(({ id }) => ({ id, deleteAt: this.clock.now() })));
    await this.jobs.enqueue(tx, deleteBlobs, null);
  }

  private async open(db: Db, id: string): Promise<StagedFile | null> {
    const [row] = await selectFile(db, { id });
    if (!row) return null;
    const key = this.keys.unwrap(row.owner).decrypt(files.key, id, row.file.key);
    return { ...row.file, key: Buffer.from(key, 'base64') };
  }
}

const insertLoose = prepared((db, blob: Slots<typeof looseBlobs.$inferSelect>) =>
  db.insert(looseBlobs).values(blob),
);

type FileRow = typeof files.$inferSelect;

/** A blob that is no longer loose has been swept away, and gets no row. */
const keepLoose = prepared((db, file: Slots<FileRow>) => {
  const loose = db.delete(looseBlobs).where(eq(looseBlobs.id, file.id)).returning();
  const claimed = db.$with('claimed').as(loose);
  return db
    .with(claimed)
    .insert(files)
    .select(sql`${rowsOf(files, file, {})} from ${claimed}`)
    .returning({ id: files.id });
});

const setOwner = prepared((db, { id, ...owner }: Slots<Pick<FileRow, 'id' | 'key' | 'ownerId'>>) =>
  db.update(files).set(owner).where(eq(files.id, id)),
);

const selectFile = prepared((db, { id }: Slots<{ id: string }>) =>
  db
    .select({ file: files, owner: dataKeys })
    .from(files)
    .innerJoin(dataKeys, eq(dataKeys.ownerId, files.ownerId))
    .where(eq(files.id, id)),
);
