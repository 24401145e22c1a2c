import { PhotoPurpose } from '@notary/core/photos';
import { refusalOf } from '@notary/core/privacy/erasure';
import { SECOND } from '@notary/core/time';
import { and, eq, lte } from 'drizzle-orm';
import { readPeople, type Person } from '../accounts/people';
import { textPerson } from '../accounts/send-sms';
import { alerts } from '../alerts/tables';
import type { Sweep } from '../platform/capability';
import type { Context } from '../platform/context';
import { only, type Tx } from '../platform/database/database';
import { destroyCase, lockUnlessErased } from '../privacy/destroy-case';
import { destroyPhotos } from '../privacy/destroy-photos';
import { dropInvitation } from '../privacy/leave-case';
import { casesNaming, hindranceOf, placesOf, ruleOnCase } from '../privacy/plan-erasure';
import type { Ruling } from '../privacy/plan-erasure';
import { journalRequest, type RequestRow } from '../privacy/request-journal';
import { deletionRequests as requests } from '../privacy/tables';
import { endCase } from './cancel-case';
import { eraseAccount, lockForErasure } from './erase-account';

const ENDED_TEXT =
  'Yeu cau xoa du lieu Cong chung so cua so nay da duoc xu ly. Hay dung ma bien nhan de xem ket qua trong ung dung.';

/** A request stays open until its last step commits, so the next run resumes one that was cut off. */
export const eraseWhenDue: Sweep = {
  name: 'due-deletions',
  everyMs: 10 * SECOND,
  async run(ctx) {
    const now = ctx.clock.now();
    const due = await ctx.db
      .update(requests)
      .set({ startedAt: now })
      .where(and(eq(requests.status, 'open'), lte(requests.dueAt, now)))
      .returning();
    for (const request of due) {
      await carryOut(ctx, request).catch((err: unknown) => {
        ctx.log.error({ err, requestId: request.id }, 'an erasure stopped, and will be resumed');
      });
    }
  },
};

/** Each case has a transaction of its own, so that the last one holds its locks only briefly. */
async function carryOut(ctx: Context, { id, userId }: RequestRow): Promise<void> {
  for (const person of (await readPeople(ctx, ctx.db, [userId])).values()) {
    for (const caseId of await casesNaming(ctx.db, placesOf(person))) {
      await ctx.commit(async tx => {
        if (await lockOpenRequest(tx, id)) await settleCase(ctx, tx, caseId, person);
      });
    }
  }
  await ctx.commit(async tx => {
    if (!(await lockOpenRequest(tx, id))) return;
    const person = await lockForErasure(ctx, tx, userId);
    const outcome = person ? await settlePerson(ctx, tx, person) : { status: 'done' as const };
    const ended = { ...outcome, endedAt: ctx.clock.now() };
    const row = only(await tx.update(requests).set(ended).where(eq(requests.id, id)).returning());
    await journalRequest(ctx, tx, id, row);
  });
}

/** False when another server has finished it. */
async function lockOpenRequest(tx: Tx, id: string): Promise<boolean> {
  const open = and(eq(requests.id, id), eq(requests.status, 'open'));
  return (await tx.select().from(requests).where(open).for('update')).length > 0;
}

/** Goes through the cases once more, since one may have been started or sealed meanwhile. */
async function settlePerson(ctx: Context, tx: Tx, person: Person): Promise<Partial<RequestRow>> {
  const rulings: Ruling[] = [];
  for (const caseId of await casesNaming(tx, placesOf(person))) {
    const ruling = await settleCase(ctx, tx, caseId, person);
    if (ruling) rulings.push(ruling);
  }
  const hindrance = await hindranceOf(tx, person, rulings);
  const sharedDeeds = rulings.filter(({ fate }) => fate === 'shared').length;
  await textPerson(ctx, tx, person, ENDED_TEXT);
  if (refusalOf(hindrance)) {
    const upTo = ctx.clock.now().toISOString();
    await destroyPhotos(ctx, tx, { userId: person.id, purposes: PhotoPurpose.options, upTo });
    return { status: 'refused', ...hindrance, sharedDeeds };
  }
  await eraseAccount(ctx, tx, person);
  return { status: 'done', sharedDeeds };
}

async function settleCase(
  ctx: Context,
  tx: Tx,
  caseId: string,
  person: Person,
): Promise<Ruling | null> {
  const theCase = await lockUnlessErased(ctx, tx, caseId);
  if (!theCase) return null;
  const ruling = await ruleOnCase(ctx, tx, theCase, person.id);
  const { fate } = ruling;
  if (fate === 'leave') await dropInvitation(ctx, tx, theCase, person);
  if (fate === 'cancel' || fate === 'erase') {
    // Only the alert of the cancellation stays, to tell the others why the case has gone.
    await tx.delete(alerts).where(eq(alerts.caseId, caseId));
    if (fate === 'cancel') await endCase(ctx, tx, theCase, { kind: 'cancelled', actorId: null });
    await destroyCase(ctx, tx, theCase);
  }
  return ruling;
}
