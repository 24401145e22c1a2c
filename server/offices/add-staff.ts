import type { NewStaff } from '@notary/core/contract/offices';
import type { StaffActor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { and, eq, isNull } from 'drizzle-orm';
import { idToken, phoneToken } from '../accounts/people';
import { users } from '../accounts/tables';
import type { Context } from '../platform/context';

/** Every cause gets the same refusal, so that the form does not tell who has an account. */
export function addStaff(
  ctx: Context,
  { officeId }: StaffActor,
  { idNumber, phone, role, unit }: NewStaff,
): Promise<{ id: string }> {
  return ctx.commit(async tx => {
    const [added] = await tx
      .update(users)
      .set({ role, officeId, unit: unit || null })
      .where(
        and(
          eq(users.idToken, idToken(ctx, idNumber)),
          eq(users.phoneToken, phoneToken(ctx, phone)),
          eq(users.ekycStatus, 'verified'),
          isNull(users.officeId),
        ),
      )
      .returning({ id: users.id });
    if (!added) throw new Problem('staff_not_eligible');
    return added;
  });
}
