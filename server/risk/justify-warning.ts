import type { StaffActor } from '@notary/core/policy';
import { and, eq } from 'drizzle-orm';
import { readPerson } from '../accounts/people';
import { lockCaseFor } from '../cases/load-case';
import { recordEvent } from '../cases/record-event';
import type { Context } from '../platform/context';
import { found, type Tx } from '../platform/database/database';
import { riskWarnings } from './tables';

/** A later justification replaces an earlier one, and the timeline keeps both. */
export async function justify(
  ctx: Context,
  tx: Tx,
  actor: StaffActor,
  id: string,
  text: string,
): Promise<void> {
  const standing = and(eq(riskWarnings.id, id), eq(riskWarnings.standing, true));
  const { caseId } = found(
    await tx.select({ caseId: riskWarnings.caseId }).from(riskWarnings).where(standing),
  );
  const theCase = await lockCaseFor(ctx, tx, actor, caseId, 'justify');
  const at = ctx.clock.now();
  const justification = theCase.key.encrypt(riskWarnings.justification, id, {
    text,
    authorName: await authorName(ctx, tx, actor),
    at: at.toISOString(),
    transaction: theCase.transaction,
  });
  // A recheck may have cleared the warning while this waited for the lock.
  found(await tx.update(riskWarnings).set({ justification }).where(standing).returning());
  await recordEvent(ctx, tx, theCase, {
    kind: 'warning_justified',
    actorId: actor.id,
    note: text,
    at,
  });
}

export async function authorName(ctx: Context, tx: Tx, actor: StaffActor): Promise<string> {
  return (await readPerson(ctx, tx, actor.id)).identity?.fullName ?? '';
}
