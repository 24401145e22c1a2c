import type { PublicDeed } from '@notary/core/contract/integrity';
import { Problem } from '@notary/core/problem';
import { and, eq, type SQL } from 'drizzle-orm';
import { cases } from '../cases/tables';
import { documents } from '../drafting/tables';
import { offices } from '../offices/tables';
import type { Context } from '../platform/context';
import { dataKeys } from '../platform/tables';
import { ledgerEntries } from './tables';
import { sealedReceipt } from './verify-document';

/** Decree 104/2025, article 47. A draft's code, or a void version's, reads as unknown. */
export async function lookUpDeed(ctx: Context, code: string): Promise<PublicDeed> {
  const checkToken = ctx.keys.token('check code', code);
  const [found] = await ctx.db
    .select({ document: documents, theCase: cases, office: offices, key: dataKeys })
    .from(documents)
    .innerJoin(cases, eq(cases.id, documents.caseId))
    .innerJoin(offices, eq(offices.id, cases.officeId))
    .innerJoin(dataKeys, eq(dataKeys.ownerId, cases.id))
    .where(and(eq(documents.checkToken, checkToken), eq(documents.state, 'final')));
  if (!found) throw new Problem('check_code_unknown');

  const { document, theCase, office } = found;
  const receipt = await sealedReceipt(ctx, { document });
  const arrangement =
    document.arrangement &&
    ctx.keys.unwrap(found.key).decrypt(documents.arrangement, document.id, document.arrangement);
  // The token column is plain, so the code is held against the encrypted copy.
  if (arrangement?.checkCode !== code || receipt.checkpoint.officeId !== office.id) {
    throw new Problem('integrity_failed');
  }
  const { correctsCaseId } = theCase;
  const [corrects] = correctsCaseId ? await sealedDeeds(ctx, eq(cases.id, correctsCaseId)) : [];
  return {
    officeName: office.name,
    officeAddress: office.address,
    notaryName: arrangement.notaryName,
    registryNumber: receipt.entry.registryNumber,
    bookNumber: theCase.bookNumber,
    notarizedAt: receipt.entry.sealedAt,
    specimen: ctx.mode === 'demo',
    corrects: corrects ?? null,
    corrections: await correctionsOf(ctx, theCase.id),
    receipt,
  };
}

type Reference = PublicDeed['corrections'][number] & { caseId: string };

/** A correction may itself be corrected. Whoever holds the original must learn of them all. */
async function correctionsOf(ctx: Context, caseId: string): Promise<Reference[]> {
  const line = new Map<string, Reference>();
  const corrected = [caseId];
  for (const id of corrected) {
    for (const deed of await sealedDeeds(ctx, eq(cases.correctsCaseId, id))) {
      if (!line.has(deed.caseId)) corrected.push(deed.caseId);
      line.set(deed.caseId, deed);
    }
  }
  return [...line.values()];
}

async function sealedDeeds(ctx: Context, condition: SQL): Promise<Reference[]> {
  const { caseId, registryNumber, sealedAt } = ledgerEntries;
  const rows = await ctx.db
    .select({ caseId, registryNumber, sealedAt, bookNumber: cases.bookNumber })
    .from(cases)
    .innerJoin(ledgerEntries, eq(caseId, cases.id))
    .where(condition)
    .orderBy(sealedAt);
  return rows.map(({ sealedAt: at, ...deed }) => ({ ...deed, notarizedAt: at.toISOString() }));
}
