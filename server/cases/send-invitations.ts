import { INVITATIONS_PER_DAY } from '@notary/core/cases/parties';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { addDays, startOfDay, vietnamDay } from '@notary/core/time';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { sendSms } from '../accounts/send-sms';
import { users } from '../accounts/tables';
import { raiseAlerts } from '../alerts/raise-alerts';
import type { Context } from '../platform/context';
import { only, type Tx } from '../platform/database/database';
import type { LoadedCase } from './load-case';
import { invitationCounts, parties } from './tables';

/** The number may be mistyped or recycled, so the text names nobody and nothing. */
const INVITATION_TEXT =
  'Ban co mot loi moi tham gia ho so cong chung dien tu. Hay mo ung dung va dang nhap bang so dien thoai nay de xem.';

/** Tells each party of a locked case who has not been told. All get the SMS, account or not. */
export async function sendInvitations(
  ctx: Context,
  tx: Tx,
  sender: Actor,
  theCase: LoadedCase,
): Promise<void> {
  const untold = theCase.parties.filter(
    party => party.invitation === 'invited' && party.invitedAt === null,
  );
  if (untold.length === 0) return;
  const asCitizen = sender.id === theCase.createdBy;
  await chargeInvitations(ctx, tx, sender.id, untold.length, asCitizen ? 'citizen' : 'staff');

  const ids = untold.map(party => party.id);
  await tx.update(parties).set({ invitedAt: ctx.clock.now() }).where(inArray(parties.id, ids));
  for (const { phone } of untold) {
    await ctx.jobs.enqueue(tx, sendSms, { phone, text: INVITATION_TEXT });
  }
  const accounts = await tx
    .select({ id: users.id })
    .from(parties)
    .innerJoin(
      users,
      and(eq(users.idToken, parties.idToken), eq(users.phoneToken, parties.phoneToken)),
    )
    .where(inArray(parties.id, ids));
  const userIds = accounts.map(account => account.id);
  await raiseAlerts(ctx, tx, userIds, { kind: 'invited', caseId: theCase.id });
}

async function chargeInvitations(
  ctx: Context,
  tx: Tx,
  userId: string,
  count: number,
  sender: keyof typeof INVITATIONS_PER_DAY,
): Promise<void> {
  const day = vietnamDay(ctx.clock.now());
  const { day: countedDay, count: counted } = invitationCounts;
  const total = only(
    await tx
      .insert(invitationCounts)
      .values({ userId, day, count })
      .onConflictDoUpdate({
        target: invitationCounts.userId,
        set: {
          day,
          count: sql`case when ${countedDay} = ${day} then ${counted} else 0 end + ${count}`,
        },
      })
      .returning(),
  );
  if (total.count > INVITATIONS_PER_DAY[sender]) {
    throw new Problem('too_many_invitations', {
      retryAt: startOfDay(addDays(day, 1)).toISOString(),
    });
  }
}
