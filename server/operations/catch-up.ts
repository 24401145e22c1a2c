import { eq, gt } from 'drizzle-orm';
import { sendSms } from '../accounts/send-sms';
import { codes, sessions } from '../accounts/tables';
import { CAPABILITIES } from '../capabilities';
import { ledgerEntries, lostCases } from '../integrity/tables';
import type { Context } from '../platform/context';
import { deleteLooseBlobs } from '../platform/files/delete-loose-blobs';
import type { Entry } from '../platform/journal/entry';
import { OperatorError } from '../platform/operator-error';
import { looseBlobs } from '../platform/tables';

export type LostDeed = Pick<
  typeof ledgerEntries.$inferSelect,
  'registryNumber' | 'sealedAt' | 'documentSha256' | 'caseId'
>;

/** Makes a database that has gone back in time safe to serve. It can be run again after a kill. */
export async function catchUp(
  ctx: Context,
  { journalLost = false } = {},
): Promise<{ replayed: number; lostDeeds: LostDeed[] }> {
  await ctx.db.delete(sessions);
  await ctx.db.delete(codes);
  await ctx.jobs.discardAll(sendSms);
  // What was only staged at the time may have been kept since, by the database that was lost.
  await ctx.db.delete(looseBlobs).where(gt(looseBlobs.deleteAt, ctx.clock.now()));

  if (!journalLost) await ctx.journal.requireLastEntry();
  const replayed = await ctx.journal.replay(entry => replay(ctx, entry));
  await deleteLooseBlobs(ctx);

  const { registryNumber, sealedAt, documentSha256, caseId } = ledgerEntries;
  const lostDeeds = await ctx.db
    .select({ registryNumber, sealedAt, documentSha256, caseId })
    .from(ledgerEntries)
    .innerJoin(lostCases, eq(lostCases.caseId, caseId))
    .orderBy(registryNumber);
  return { replayed, lostDeeds };
}

async function replay(ctx: Context, { name, payload }: Entry): Promise<void> {
  const handler = CAPABILITIES.flatMap(({ replays = [] }) => replays).find(
    one => one.name === name,
  );
  if (!handler) {
    throw new OperatorError(
      `The journal has a "${name}" entry. Restore with the release that wrote it.`,
    );
  }
  await handler.run(ctx, payload);
}
