import type { CaseFacts } from '@notary/core/cases/facts';
import { Problem } from '@notary/core/problem';
import { and, eq } from 'drizzle-orm';
import type { LoadedCase } from '../cases/load-case';
import { loadFacts } from '../cases/load-facts';
import { legalRefusal } from '../drafting/checklist';
import { hasDraft } from '../drafting/documents';
import { draftGate } from '../drafting/draft-gate';
import { documents } from '../drafting/tables';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/database';
import { riskRefusal, riskStanding } from '../risk/risk-standing';
import { signatures } from '../signing/tables';

/** Why a case in review cannot be forwarded yet, or null. A bar comes first: nothing else mends it. */
export async function forwardGate(
  ctx: Context,
  db: Db,
  theCase: LoadedCase,
  known?: CaseFacts,
  notaryId?: string,
): Promise<Problem | null> {
  const facts = known ?? (await loadFacts(db, theCase));
  const legal = await legalRefusal(ctx, db, theCase, { facts, notaryId });
  if (legal?.code === 'forward_barred') return legal;
  return (
    riskRefusal(await riskStanding(db, theCase)) ??
    (await draftGate(ctx, db, theCase, facts)) ??
    legal ??
    ((await hasDraft(db, theCase.id)) ? null : new Problem('draft_needed'))
  );
}

/** Once someone has signed the frozen content, only a recorded rejection can change it. */
export async function changeNotaryGate(db: Db, theCase: LoadedCase): Promise<Problem | null> {
  const [signed] = await db
    .select({ id: signatures.id })
    .from(signatures)
    .innerJoin(documents, eq(documents.id, signatures.documentId))
    .where(
      and(
        eq(documents.caseId, theCase.id),
        eq(documents.state, 'frozen'),
        eq(signatures.status, 'signed'),
      ),
    )
    .limit(1);
  return signed ? new Problem('forward_already_signed') : null;
}
