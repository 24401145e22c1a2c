import { HOUR, MINUTE, later } from '@notary/core/time';
import { and, eq, lte } from 'drizzle-orm';
import { readPeople } from '../accounts/people';
import { textPerson } from '../accounts/send-sms';
import type { Sweep } from '../platform/capability';
import { deletionRequests as requests } from './tables';

const TEXT =
  'Tai khoan Cong chung so cua so nay da yeu cau xoa du lieu. Neu khong phai ban, hay mo ung dung va rut lai yeu cau.';

/** At once, asking and withdrawing in a loop would send messages without end, at the operator's cost. */
const ANNOUNCED_AFTER = HOUR;

/** Warns the account's owner while they can still withdraw, in case someone else had their phone. */
export const announceRequests: Sweep = {
  name: 'announce-deletions',
  everyMs: 5 * MINUTE,
  run: ctx =>
    ctx.db.transaction(async tx => {
      const old = lte(requests.createdAt, later(ctx.clock.now(), -ANNOUNCED_AFTER));
      const rows = await tx
        .update(requests)
        .set({ announced: true })
        .where(and(eq(requests.status, 'open'), eq(requests.announced, false), old))
        .returning({ userId: requests.userId });
      const userIds = rows.map(row => row.userId);
      for (const person of (await readPeople(ctx, tx, userIds)).values()) {
        await textPerson(ctx, tx, person, TEXT);
      }
    }),
};
