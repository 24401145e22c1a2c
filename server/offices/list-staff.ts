import type { StaffMember } from '@notary/core/contract/offices';
import type { StaffActor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { and, eq } from 'drizzle-orm';
import { readPeople } from '../accounts/people';
import { users } from '../accounts/tables';
import { cases, isOpen } from '../cases/tables';
import type { Context } from '../platform/context';

export async function listStaff(ctx: Context, officeId: string): Promise<StaffMember[]> {
  const open = await ctx.db
    .select({ clerk: cases.assignedClerk, notary: cases.assignedNotary })
    .from(cases)
    .where(and(eq(cases.officeId, officeId), isOpen(cases.status)));
  return (await readStaff(ctx, officeId)).map(member => ({
    ...member,
    openCases: open.filter(({ clerk, notary }) => [clerk, notary].includes(member.id)).length,
  }));
}

export async function listNotaries(
  ctx: Context,
  actor: StaffActor,
  officeId: string,
): Promise<Pick<StaffMember, 'id' | 'fullName'>[]> {
  if (officeId !== actor.officeId) throw new Problem('not_found');
  return (await readStaff(ctx, officeId))
    .filter(member => member.role === 'notary')
    .map(({ id, fullName }) => ({ id, fullName }));
}

async function readStaff(
  ctx: Context,
  officeId: string,
): Promise<Omit<StaffMember, 'openCases'>[]> {
  const rows = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.officeId, officeId));
  const ids = rows.map(row => row.id);
  return [...(await readPeople(ctx, ctx.db, ids)).values()]
    .flatMap(({ id, identity, phone, role, unit }) =>
      identity && role !== 'citizen' ? { id, fullName: identity.fullName, phone, role, unit } : [],
    )
    .sort((a, b) => a.fullName.localeCompare(b.fullName, 'vi'));
}
