import { randomUUID } from 'node:crypto';
import { and, eq, inArray, isNull, max } from 'drizzle-orm';
import type { LoadedCase } from '../cases/load-case';
import { cases } from '../cases/tables';
import type { SlotLayout } from '../pades/layout';
import type { Context } from '../platform/context';
import { only, type Db, type Tx } from '../platform/database/database';
import { prepared, type Slots } from '../platform/database/prepared';
import type { StagedFile } from '../platform/files/files';
import { documents, type Arrangement } from './tables';

export type DocumentRow = typeof documents.$inferSelect;

export interface StagedDocument {
  file: StagedFile;
  layout: SlotLayout;
  pageCount: number;
  /** Null for a draft. */
  arrangement: Arrangement | null;
}

export interface CorrectedDeed {
  bookNumber: string;
  registryNumber: string;
  notarizedAt: Date;
}

/**
 * Makes a rendered file the next version of a locked case's document. Earlier drafts go, since
 * nobody was asked to sign them. A correction's versions go on from those of the deed it corrects.
 */
export async function keepDocument(
  ctx: Context,
  tx: Tx,
  theCase: LoadedCase,
  { file, layout, pageCount, arrangement }: StagedDocument,
): Promise<DocumentRow> {
  const { id: caseId, correctsCaseId, key } = theCase;
  const { last } = only(
    await tx
      .select({ last: max(documents.version) })
      .from(documents)
      .where(inArray(documents.caseId, [caseId, correctsCaseId ?? caseId])),
  );
  const drafts = await tx
    .delete(documents)
    .where(and(eq(documents.caseId, caseId), isNull(documents.arrangement)))
    .returning({ fileRef: documents.fileRef });
  await ctx.files.destroy(
    tx,
    drafts.map(draft => draft.fileRef),
  );
  await ctx.files.keep(tx, file, key);

  const id = randomUUID();
  const row = {
    id,
    caseId,
    version: (last ?? 0) + 1,
    state: arrangement ? ('frozen' as const) : ('draft' as const),
    fileRef: file.id,
    contentSha256: file.sha256,
    contentLength: file.size,
    sha256: file.sha256,
    pageCount,
    layout,
    checkToken: arrangement && ctx.keys.token('check code', arrangement.checkCode),
    arrangement: arrangement && key.encrypt(documents.arrangement, id, arrangement),
    createdAt: ctx.clock.now(),
  };
  await tx.insert(documents).values(row);
  return row;
}

export async function hasDraft(db: Db, caseId: string): Promise<boolean> {
  return (await selectDraft(db, { caseId })).length > 0;
}

/** That of the frozen or final document, or null before forwarding. */
export async function loadArrangement(
  db: Db,
  { id, key }: Pick<LoadedCase, 'id' | 'key'>,
): Promise<(Arrangement & { documentId: string }) | null> {
  const [row] = await selectArrangement(db, { id });
  if (!row?.stored) return null;
  const { documentId, stored } = row;
  return { ...key.decrypt(documents.arrangement, documentId, stored), documentId };
}

export async function correctedDeed(
  db: Db,
  { correctsCaseId }: Pick<LoadedCase, 'correctsCaseId'>,
): Promise<CorrectedDeed | null> {
  if (!correctsCaseId) return null;
  const [row] = await db.select().from(cases).where(eq(cases.id, correctsCaseId));
  const { bookNumber, registryNumber, notarizedAt } = row ?? {};
  return bookNumber && registryNumber && notarizedAt
    ? { bookNumber, registryNumber, notarizedAt }
    : null;
}

const selectDraft = prepared((db, { caseId }: Slots<{ caseId: string }>) =>
  db
    .select({ id: documents.id })
    .from(documents)
    .where(and(eq(documents.caseId, caseId), eq(documents.state, 'draft'))),
);

const selectArrangement = prepared((db, { id }: Slots<{ id: string }>) =>
  db
    .select({ documentId: documents.id, stored: documents.arrangement })
    .from(documents)
    .where(and(eq(documents.caseId, id), inArray(documents.state, ['frozen', 'final']))),
);
