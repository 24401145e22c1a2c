import { randomUUID } from 'node:crypto';
import { identityOf } from '@notary/core/risk/assess-risk';
import type { Finding } from '@notary/core/risk/rule';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { LoadedCase } from '../cases/load-case';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { prepared, type Slots } from '../platform/database/prepared';
import { riskWarnings, type WarningDetails } from './tables';

/** Replaces a locked case's warnings. One that fired before keeps its id and its justification. */
export async function storeWarnings(
  ctx: Context,
  tx: Tx,
  theCase: LoadedCase,
  findings: Finding[],
): Promise<void> {
  const { id: caseId, officeId, key } = theCase;
  const earlier = await selectAll(tx, { caseId });
  await dropOutdatedJustifications(tx, theCase, earlier);
  const ids = new Map(earlier.map(({ identity, id }) => [identity, id]));
  const raisedAt = ctx.clock.now();
  const rows = findings.map(finding => {
    const { rule, severity } = finding;
    const identity = ctx.keys.token('warning', `${caseId} ${identityOf(finding)}`);
    const id = ids.get(identity) ?? randomUUID();
    ids.delete(identity);
    const details = key.encrypt(riskWarnings.details, id, detailsOf(finding, officeId));
    return { id, caseId, officeId, rule, identity, severity, details, standing: true, raisedAt };
  });

  if (rows.length > 0) {
    const set = { details: sql`excluded.details`, standing: true };
    await tx.insert(riskWarnings).values(rows).onConflictDoUpdate({ target: riskWarnings.id, set });
  }
  if (ids.size > 0) {
    const gone = inArray(riskWarnings.id, [...ids.values()]);
    await tx.delete(riskWarnings).where(and(gone, isNull(riskWarnings.justification)));
    await tx.update(riskWarnings).set({ standing: false }).where(gone);
  }
}

/** What excuses a lease does not excuse a sale. The timeline keeps the text. */
async function dropOutdatedJustifications(
  tx: Tx,
  { key, transaction }: LoadedCase,
  warnings: (typeof riskWarnings.$inferSelect)[],
): Promise<void> {
  for (const { id, justification } of warnings) {
    const given = justification && key.decrypt(riskWarnings.justification, id, justification);
    if (!given?.transaction || given.transaction === transaction) continue;
    await tx.update(riskWarnings).set({ justification: null }).where(eq(riskWarnings.id, id));
  }
}

/** Law 9(1)(a): another office's case is confidential, so its id is not even stored. */
export function detailsOf({ wording, record, entryId }: Finding, officeId: string): WarningDetails {
  return {
    wording,
    matchedCaseId: record?.officeId === officeId ? record.id : null,
    matchedCase: record?.shown ?? null,
    matchedEntryId: entryId ?? null,
  };
}

const selectAll = prepared((db, { caseId }: Slots<{ caseId: string }>) =>
  db.select().from(riskWarnings).where(eq(riskWarnings.caseId, caseId)),
);
