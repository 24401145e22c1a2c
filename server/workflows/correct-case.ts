import { randomUUID } from 'node:crypto';
import { CONFIDENT, type CorrectedTerms } from '@notary/core/cases/facts';
import { isSealed } from '@notary/core/cases/status';
import { valueOf } from '@notary/core/law/fee';
import { isAssistant } from '@notary/core/law/people';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { and, eq, ne } from 'drizzle-orm';
import { holdAccount } from '../accounts/lock-caller';
import { startCase } from '../cases/create-case';
import { insertParty } from '../cases/edit-parties';
import { accessCase, lockCaseFor, type AccessedCase, type LoadedCase } from '../cases/load-case';
import { loadFacts, loadFields, loadPages } from '../cases/load-facts';
import { cases, pages, parties } from '../cases/tables';
import type { Context } from '../platform/context';
import type { Db, Tx } from '../platform/database/database';
import type { StagedFile } from '../platform/files/files';
import { storeFields } from '../recognition/store-fields';

/**
 * Starts a correction at the original office (Law on Notarization, articles 52 and 53): a draft with
 * its own copy of the deed's parties, pages and fields. The original is only read.
 */
export async function correctCase(
  ctx: Context,
  actor: Actor,
  caseId: string,
  reason: string,
): Promise<{ id: string }> {
  await accessCase(ctx, ctx.db, actor, caseId, 'correct');
  const started = await ownDraftCorrection(ctx.db, actor, caseId);
  const photos = started ? [] : await copyPhotos(ctx, caseId);

  return ctx.commit(async tx => {
    await holdAccount(tx, actor.id);
    const original = await lockCaseFor(ctx, tx, actor, caseId, 'correct');
    const existing = await ownDraftCorrection(tx, actor, caseId);
    if (existing) return { id: await restateReason(ctx, tx, actor, existing, reason) };
    if (started) throw new Problem('stale');

    const { type, officeId, transaction } = original;
    const draft = await startCase(ctx, tx, actor, {
      type,
      officeId,
      transaction,
      corrects: { caseId, terms: await termsOf(tx, original) },
    });
    await copyParties(ctx, tx, original, draft);
    for (const [index, photo] of photos.entries()) {
      await ctx.files.keep(tx, photo, draft.key);
      const page = { id: randomUUID(), caseId: draft.id, order: index + 1 };
      await tx.insert(pages).values({ ...page, fileRef: photo.id, sha256: photo.sha256 });
    }
    await copyFields(tx, original, draft);
    return { id: await restateReason(ctx, tx, actor, draft.id, reason) };
  });
}

/**
 * The actor's unsent correction, if any. A deed has one line of corrections, so that its latest
 * text is never in doubt: one that is under way or final refuses another.
 */
async function ownDraftCorrection(db: Db, actor: Actor, caseId: string): Promise<string | null> {
  const corrections = await db
    .select({ id: cases.id, status: cases.status, createdBy: cases.createdBy })
    .from(cases)
    .where(and(eq(cases.correctsCaseId, caseId), ne(cases.status, 'cancelled')));
  if (corrections.some(({ status }) => isSealed(status)))
    throw new Problem('correction_superseded');
  if (corrections.some(({ status }) => status !== 'draft')) throw new Problem('correction_open');
  return corrections.find(({ createdBy }) => createdBy === actor.id)?.id ?? null;
}

async function termsOf(tx: Tx, original: LoadedCase): Promise<CorrectedTerms> {
  return {
    transaction: original.transaction,
    sides: original.parties
      .filter(party => !isAssistant(party))
      .map(({ idNumber, capacity }) => ({ idNumber, capacity })),
    valueVnd: valueOf(await loadFacts(tx, original)),
  };
}

async function copyPhotos(ctx: Context, caseId: string): Promise<StagedFile[]> {
  const copies: StagedFile[] = [];
  for (const { fileRef } of await loadPages(ctx.db, caseId)) {
    copies.push(await ctx.files.stage(await ctx.files.read(ctx.db, fileRef)));
  }
  return copies;
}

/** Each must accept and be verified again. */
async function copyParties(
  ctx: Context,
  tx: Tx,
  original: AccessedCase,
  draft: LoadedCase,
): Promise<void> {
  const { ownParty } = original;
  await tx
    .update(parties)
    .set({ capacity: ownParty?.capacity ?? null })
    .where(eq(parties.caseId, draft.id));
  for (const { id, idNumber, phone, capacity } of original.parties) {
    if (id === ownParty?.id) continue;
    await insertParty(ctx, tx, draft, { idNumber, phone, capacity: capacity ?? undefined });
  }
}

/** What the notary signed counts as confirmed, so that a new reading of the pages cannot change it. */
async function copyFields(tx: Tx, original: LoadedCase, draft: LoadedCase): Promise<void> {
  const fields = (await loadFields(tx, original)).map(({ key, value, confidence, editedBy }) => ({
    key,
    value,
    confidence,
    editedBy: editedBy ?? (confidence >= CONFIDENT ? original.assignedNotary : null),
    pageId: null,
    region: null,
  }));
  await storeFields(tx, draft, fields);
}

/** The clerk sees the reason as a field that this party typed, and may reword it for the deed. */
async function restateReason(
  ctx: Context,
  tx: Tx,
  actor: Actor,
  draftId: string,
  value: string,
): Promise<string> {
  const draft = await lockCaseFor(ctx, tx, actor, draftId, 'editRequest');
  const typed = { confidence: 1, editedBy: actor.id, pageId: null, region: null };
  await storeFields(tx, draft, [{ key: 'correction', value, ...typed }]);
  return draftId;
}
