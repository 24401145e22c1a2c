import { canMove } from '@notary/core/cases/status';
import type { CaseStatus } from '@notary/core/model';
import { Problem } from '@notary/core/problem';
import { eq, sql, type SQL } from 'drizzle-orm';
import { raiseAlerts } from '../alerts/raise-alerts';
import type { Context } from '../platform/context';
import type { Encrypted } from '../platform/database/columns';
import type { Db, Tx } from '../platform/database/database';
import { prepared, type Query, type Slots } from '../platform/database/prepared';
import type { LoadedCase } from './load-case';
import { recordEvent, type NewEvent } from './record-event';
import { cases, type CaseNotes } from './tables';

export type CaseChanges = Partial<Omit<typeof cases.$inferInsert, 'id' | 'status' | 'revision'>>;

export const NEXT_REVISION = sql`${cases.revision} + 1`;

/** Changes a locked case's columns, and makes edits against its earlier revision stale. */
export async function reviseCase(tx: Tx, caseId: string, changes?: CaseChanges): Promise<void> {
  await (changes ? revise(tx, caseId, changes) : reviseOnly(tx, { caseId }));
}

function revise(
  db: Db,
  id: string | SQL,
  changes: CaseChanges & { status?: CaseStatus },
): Promise<unknown> & Query<unknown> {
  return db
    .update(cases)
    .set({ ...changes, revision: NEXT_REVISION })
    .where(eq(cases.id, id));
}

const reviseOnly = prepared((db, { caseId }: Slots<{ caseId: string }>) => revise(db, caseId, {}));

export function withReturnNote(theCase: LoadedCase, returnNote: string | null): CaseChanges {
  return { notes: encryptNotes({ ...theCase, returnNote }) };
}

export function encryptNotes(theCase: LoadedCase): Encrypted<CaseNotes> {
  const { id, key, creatorName, returnNote, corrects, contentsHash } = theCase;
  return key.encrypt(cases.notes, id, { creatorName, returnNote, corrects, contentsHash });
}

/** The only way that a status changes. It records the step and tells those concerned. */
export async function moveCase(
  ctx: Context,
  tx: Tx,
  theCase: LoadedCase,
  status: CaseStatus,
  event: NewEvent,
  changes: CaseChanges = {},
): ReturnType<typeof recordEvent> {
  if (!canMove(theCase.status, status)) throw new Problem('wrong_status');
  await revise(tx, theCase.id, { ...changes, status });
  const { assignedClerk, assignedNotary } = { ...theCase, ...changes };
  const joined = theCase.parties.filter(party => party.invitation === 'accepted');
  const userIds = [...joined.map(party => party.userId), assignedClerk, assignedNotary];
  const others = userIds.filter(userId => userId !== event.actorId);
  await raiseAlerts(ctx, tx, others, { kind: 'status_changed', caseId: theCase.id, status });
  return recordEvent(ctx, tx, theCase, event);
}
