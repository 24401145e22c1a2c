import { isCertification } from '@notary/core/cases/transactions';
import { OPEN_STATUSES } from '@notary/core/cases/status';
import type { Done } from '@notary/core/contract/shapes';
import { dueDate } from '@notary/core/law/deadline';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { vietnamYear, type Day } from '@notary/core/time';
import { and, eq, inArray } from 'drizzle-orm';
import { lockCaseFor, type LoadedCase } from '../cases/load-case';
import { reviseCase } from '../cases/move-case';
import { cases } from '../cases/tables';
import type { Context } from '../platform/context';
import { found, only, type Tx } from '../platform/database/database';
import { loadHolidays } from './holidays';
import { deadlines } from './tables';

type Subject = Pick<LoadedCase, 'id' | 'officeId' | 'type'>;

/** Starts the legal period now, or afresh for a case that comes back, and returns its last day. */
export async function startDeadline(ctx: Context, tx: Tx, theCase: Subject): Promise<Day> {
  const startedAt = ctx.clock.now();
  const { complex } = only(
    await tx
      .insert(deadlines)
      .values({ caseId: theCase.id, startedAt })
      .onConflictDoUpdate({ target: deadlines.caseId, set: { startedAt } })
      .returning(),
  );
  const holidays = await loadHolidays(tx, theCase.officeId, vietnamYear(startedAt));
  return dueDate(theCase.type, startedAt, holidays, complex);
}

export async function markComplex(
  ctx: Context,
  tx: Tx,
  actor: Actor,
  caseId: string,
  complex: boolean,
): Promise<Done> {
  const { type, officeId } = await lockCaseFor(ctx, tx, actor, caseId, 'editFields');
  if (isCertification(type)) throw new Problem('complexity_not_allowed');
  const { startedAt } = found(
    await tx.update(deadlines).set({ complex }).where(eq(deadlines.caseId, caseId)).returning(),
  );
  const holidays = await loadHolidays(tx, officeId, vietnamYear(startedAt));
  await reviseCase(tx, caseId, { dueOn: dueDate(type, startedAt, holidays, complex) });
  return {};
}

/** Follows a change to the office's holidays. */
export async function recountDeadlines(tx: Tx, officeId: string): Promise<void> {
  const isOpen = and(eq(cases.officeId, officeId), inArray(cases.status, OPEN_STATUSES));
  // Locked first, so that a case being marked complex is read as it ends up.
  await tx
    .select({ id: cases.id })
    .from(cases)
    .where(isOpen)
    .orderBy(cases.id)
    .for('no key update');
  const open = await tx
    .select({ id: cases.id, type: cases.type, dueOn: cases.dueOn, deadline: deadlines })
    .from(cases)
    .innerJoin(deadlines, eq(deadlines.caseId, cases.id))
    .where(isOpen);
  const byYear = new Map<number, Day[]>();
  for (const { id, type, dueOn, deadline } of open) {
    const year = vietnamYear(deadline.startedAt);
    const holidays = byYear.get(year) ?? (await loadHolidays(tx, officeId, year));
    byYear.set(year, holidays);
    const due = dueDate(type, deadline.startedAt, holidays, deadline.complex);
    if (dueOn && due !== dueOn) await tx.update(cases).set({ dueOn: due }).where(eq(cases.id, id));
  }
}
