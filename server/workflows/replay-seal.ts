import { and, eq, ne } from 'drizzle-orm';
import { lockCase } from '../cases/load-case';
import { cases } from '../cases/tables';
import { bookLineEntry, enter } from '../drafting/record-in-book';
import { bookEntries } from '../drafting/tables';
import { appendToLedger, type SealedDeed } from '../integrity/append-to-ledger';
import { recordLoss } from '../integrity/record-loss';
import { offices } from '../offices/tables';
import { defineEntry, replayEntry } from '../platform/journal/entry';
import { seals } from '../signing/tables';
import { endCase } from './cancel-case';

export const sealEntry = defineEntry<{
  entry: Omit<SealedDeed, 'sealedAt'>;
  year: number;
  sequence: number;
  bookNumber: string;
  sealSerial: string;
  sealedAt: string;
}>('seal');

/** The books come back whole, even those of an office that was added after the backup. */
export const replayBookLine = replayEntry(
  bookLineEntry,
  (ctx, { office, place, caseId, at, line }) =>
    ctx.commit(async tx => {
      const added = await tx.insert(offices).values(office).onConflictDoNothing().returning();
      if (added.length > 0) await ctx.keys.create(tx, office.id);
      const thisLine = and(
        eq(bookEntries.caseId, caseId),
        eq(bookEntries.book, place.book),
        eq(bookEntries.sequence, place.sequence),
      );
      if ((await tx.$count(bookEntries, thisLine)) > 0) return;
      await enter(ctx, tx, place, caseId, new Date(at), line);
      if ((await tx.$count(cases, eq(cases.id, caseId))) === 0) await recordLoss(ctx, tx, caseId);
    }),
);

/**
 * The deed itself is gone, but its number stays used and the ledger grows by the very same leaf.
 * What the backup holds of its case is closed, so that it cannot be sealed a second time.
 */
export const replaySeal = replayEntry(sealEntry, (ctx, seal) =>
  ctx.commit(async tx => {
    const { entry, year, sequence, sealSerial: certSerial } = seal;
    const { officeId, caseId, documentId } = entry;
    if ((await tx.$count(seals, eq(seals.caseId, caseId))) > 0) return;
    const sealedAt = new Date(seal.sealedAt);
    await tx
      .insert(seals)
      .values({ documentId, caseId, officeId, year, sequence, certSerial, sealedAt });
    await appendToLedger(ctx, tx, { ...entry, sealedAt });
    await recordLoss(ctx, tx, caseId);

    const unfinished = and(eq(cases.id, caseId), ne(cases.status, 'cancelled'));
    if ((await tx.$count(cases, unfinished)) === 0) return;
    const note = `Văn bản số ${seal.bookNumber} (${entry.registryNumber}) đã được ký và không bị hủy. Hồ sơ này được đóng vì hệ thống khôi phục từ bản sao lưu cũ hơn văn bản. Vui lòng giữ bản đã tải về và liên hệ văn phòng.`;
    const theCase = await lockCase(ctx, tx, caseId);
    await endCase(ctx, tx, theCase, { kind: 'cancelled', actorId: null, note });
  }),
);
