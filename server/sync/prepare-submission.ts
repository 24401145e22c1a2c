import { Problem } from '@notary/core/problem';
import { and, eq } from 'drizzle-orm';
import { loadCase } from '../cases/load-case';
import { loadFacts } from '../cases/load-facts';
import { cases } from '../cases/tables';
import { documents } from '../drafting/tables';
import { signedCheckpoint } from '../integrity/checkpoints';
import { sealedHashOf } from '../integrity/sealed-hash';
import type { Context } from '../platform/context';
import { only } from '../platform/database/database';
import type { Submission } from '../providers/authority';
import { loadRound } from '../signing/load-round';
import { readRound } from '../signing/read-document';
import { deedRecord } from './deed-record';

/** Throws `integrity_failed` rather than send a file that is not the one that was sealed. */
export async function prepareSubmission(ctx: Context, caseId: string): Promise<Submission> {
  const { db } = ctx;
  const theCase = await loadCase(ctx, db, caseId);
  const { id } = only(
    await db
      .select({ id: documents.id })
      .from(documents)
      .where(and(eq(documents.caseId, caseId), eq(documents.state, 'final'))),
  );
  const round = await loadRound(db, id);
  const pdf = await readRound(ctx, db, round);
  const sealedHash = await sealedHashOf(ctx, db, id);
  if (sealedHash !== round.document.sha256) throw new Problem('integrity_failed');
  const [corrected] = theCase.correctsCaseId
    ? await db
        .select({ key: cases.id, registryNumber: cases.registryNumber })
        .from(cases)
        .where(eq(cases.id, theCase.correctsCaseId))
    : [];
  const record = deedRecord(theCase, await loadFacts(db, theCase), round);
  return {
    key: caseId,
    record: {
      ...record,
      specimen: ctx.mode === 'demo',
      corrects: corrected ?? null,
      checkpoint: await signedCheckpoint(ctx, db, theCase.officeId),
    },
    pdf,
  };
}
