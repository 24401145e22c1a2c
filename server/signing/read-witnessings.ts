import type { FileReply } from '@notary/core/contract/endpoint';
import type { Witnessing } from '@notary/core/contract/signing';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { witnessingEnd } from '@notary/core/signing/round';
import { desc, eq, type SQL } from 'drizzle-orm';
import { accessCase } from '../cases/load-case';
import { logCaseView } from '../cases/log-view';
import { documents } from '../drafting/tables';
import type { Context } from '../platform/context';
import { found } from '../platform/database/database';
import { witnessings } from './tables';

export async function listWitnessings(
  ctx: Context,
  actor: Actor,
  caseId: string,
): Promise<Witnessing[]> {
  await accessCase(ctx, ctx.db, actor, caseId);
  const rows = await select(ctx, eq(documents.caseId, caseId));
  return rows.map(({ row: { id, documentId, presentSignerIds, photoRef, startedAt } }) => ({
    id,
    documentId,
    presentSignerIds,
    hasPhoto: photoRef !== null,
    startedAt: startedAt.toISOString(),
    endsAt: witnessingEnd(startedAt).toISOString(),
  }));
}

/** Decree 104/2025, article 46: the photo is for the file, and may be used for nothing else. */
export async function readWitnessPhoto(ctx: Context, actor: Actor, id: string): Promise<FileReply> {
  const { row, caseId } = found(await select(ctx, eq(witnessings.id, id)));
  const theCase = await accessCase(ctx, ctx.db, actor, caseId);
  if (!theCase.standings.includes('notary')) throw new Problem('role_forbidden');
  if (!row.photoRef) throw new Problem('not_found');
  await logCaseView(ctx, ctx.db, actor, theCase, 'witness_photo');
  return { bytes: await ctx.files.read(ctx.db, row.photoRef), contentType: 'image/jpeg' };
}

function select(
  { db }: Context,
  condition: SQL,
): Promise<{ row: typeof witnessings.$inferSelect; caseId: string }[]> {
  return db
    .select({ row: witnessings, caseId: documents.caseId })
    .from(witnessings)
    .innerJoin(documents, eq(documents.id, witnessings.documentId))
    .where(condition)
    .orderBy(desc(witnessings.startedAt));
}
