import type { StaffChange } from '@notary/core/contract/offices';
import type { Done } from '@notary/core/contract/shapes';
import type { Role } from '@notary/core/model';
import type { StaffActor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { and, eq, or } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { lockCase } from '../cases/load-case';
import { reviseCase } from '../cases/move-case';
import { recordEvent } from '../cases/record-event';
import { cases, isOpen } from '../cases/tables';
import { offices } from '../offices/tables';
import type { Context } from '../platform/context';
import { found, type Tx } from '../platform/database/database';
import { defineEntry, replayEntry } from '../platform/journal/entry';
import { recallFromNotary } from './reassign-case';

interface Member {
  id: string;
  role: Role;
}

/** Who makes a change. The id is null for the server's own steps. */
interface Author {
  id: string | null;
  officeId: string;
}

const roleEntry = defineEntry<Member & { officeId: string }>('staff-role');

export function changeStaff(
  ctx: Context,
  actor: StaffActor,
  id: string,
  change: StaffChange,
): Promise<Done> {
  return ctx.commit(async tx => {
    const member = found((await lockRoster(tx, actor)).filter(one => one.id === id));
    const { role = member.role, unit } = change;
    if (id === actor.id && role !== member.role) throw new Problem('own_role');
    if (unit !== undefined) {
      await tx
        .update(users)
        .set({ unit: unit || null })
        .where(eq(users.id, id));
    }
    await setRole(ctx, tx, actor, { id, role });
    return {};
  });
}

/** The person keeps their account and their own cases, as a citizen. */
export function deactivateStaff(ctx: Context, actor: StaffActor, id: string): Promise<Done> {
  return ctx.commit(async tx => {
    const roster = await lockRoster(tx, actor);
    found(roster.filter(one => one.id === id));
    if (!roster.some(one => one.role === 'manager' && one.id !== id)) {
      throw new Problem('last_manager');
    }
    if (id === actor.id) throw new Problem('own_role');
    await setRole(ctx, tx, actor, { id, role: 'citizen' });
    return {};
  });
}

/** The role of citizen takes the person out of the author's office. */
export async function setRole(ctx: Context, tx: Tx, author: Author, member: Member): Promise<void> {
  const { id, role } = member;
  const { officeId } = author;
  await tx
    .update(users)
    .set(role === 'citizen' ? { role, officeId: null, unit: null } : { role })
    .where(and(eq(users.id, id), eq(users.officeId, officeId)));
  await freeCases(ctx, tx, author, member);
  await ctx.journal.record(tx, roleEntry, { id, role, officeId });
}

export const replayRole = replayEntry(roleEntry, (ctx, { officeId, ...member }) =>
  ctx.db.transaction(tx => setRole(ctx, tx, { id: null, officeId }, member)),
);

/** One change at a time in an office, by someone who is still its manager once their turn comes. */
async function lockRoster(tx: Tx, { id, officeId }: StaffActor): Promise<Member[]> {
  await tx.select().from(offices).where(eq(offices.id, officeId)).for('no key update');
  const roster = await tx
    .select({ id: users.id, role: users.role })
    .from(users)
    .where(eq(users.officeId, officeId));
  if (!roster.some(one => one.id === id && one.role === 'manager')) {
    throw new Problem('role_forbidden');
  }
  return roster;
}

/** Takes from a person the open cases that their new role may not hold. */
async function freeCases(ctx: Context, tx: Tx, actor: Author, member: Member): Promise<void> {
  if (member.role === 'notary') return;
  const held = await tx
    .select({ id: cases.id })
    .from(cases)
    .where(
      and(
        eq(cases.officeId, actor.officeId),
        isOpen(cases.status),
        or(eq(cases.assignedClerk, member.id), eq(cases.assignedNotary, member.id)),
      ),
    )
    .orderBy(cases.id)
    .for('no key update');
  for (const { id } of held) {
    const theCase = await lockCase(ctx, tx, id);
    const losesClerk = theCase.assignedClerk === member.id && member.role !== 'clerk';
    const losesNotary = theCase.assignedNotary === member.id;
    if (!losesClerk && !losesNotary) continue;
    const freed = {
      assignedClerk: losesClerk ? null : theCase.assignedClerk,
      assignedNotary: losesNotary ? null : theCase.assignedNotary,
    };
    await reviseCase(tx, id, freed);
    if (losesNotary && theCase.status === 'awaiting_signatures') {
      await recallFromNotary(ctx, tx, { ...theCase, ...freed }, actor.id);
    } else {
      await recordEvent(ctx, tx, theCase, { kind: 'reassigned', actorId: actor.id });
    }
  }
}
