import type { SyncFailure } from '@notary/core/contract/sync';
import { isProblem } from '@notary/core/problem';
import { HOUR, MINUTE, later } from '@notary/core/time';
import { and, eq, ne, sql } from 'drizzle-orm';
import { lockCase } from '../cases/load-case';
import { moveCase } from '../cases/move-case';
import type { Context } from '../platform/context';
import type { AuthorityAnswer } from '../providers/authority';
import { prepareSubmission } from './prepare-submission';
import { STUCK_AFTER } from './queue-sync';
import { syncJobs } from './tables';

const PAUSES = [MINUTE, 5 * MINUTE, 30 * MINUTE, 2 * HOUR, 6 * HOUR];

type Job = typeof syncJobs.$inferSelect;
type Outcome = AuthorityAnswer | { result: SyncFailure };

/** One attempt. Two servers may be handed the same job: only the one that claims it sends. */
export async function sendDeed(ctx: Context, { id }: { id: string }): Promise<void> {
  const job = await claim(ctx, id);
  if (!job) return;
  const outcome = await attempt(ctx, job);
  if (outcome.result === 'accepted') await archive(ctx, job);
  else await recordSetback(ctx, job, outcome);
}

async function claim({ db, clock }: Context, id: string): Promise<Job | undefined> {
  const now = clock.now();
  const [job] = await db
    .update(syncJobs)
    .set({
      status: 'sending',
      attempts: sql`${syncJobs.attempts} + 1`,
      dueAt: later(now, STUCK_AFTER),
      updatedAt: now,
    })
    .where(and(eq(syncJobs.id, id), eq(syncJobs.status, 'queued')))
    .returning();
  return job;
}

async function attempt(ctx: Context, { caseId }: Job): Promise<Outcome> {
  try {
    // The authority must never hold a number that a restore would give out again.
    await ctx.journal.copyOut();
    return await ctx.authority.submit(await prepareSubmission(ctx, caseId));
  } catch (err) {
    ctx.log.error({ err, caseId }, 'a deed could not be sent');
    return { result: isProblem(err, 'integrity_failed') ? 'integrity_failed' : 'internal' };
  }
}

/** An acceptance counts even when it comes late, after another attempt has begun. */
function archive(ctx: Context, { id, caseId }: Job): Promise<void> {
  return ctx.db.transaction(async tx => {
    const theCase = await lockCase(ctx, tx, caseId);
    await tx
      .update(syncJobs)
      .set({ status: 'accepted', lastError: null, dueAt: null, updatedAt: ctx.clock.now() })
      .where(and(eq(syncJobs.id, id), ne(syncJobs.status, 'accepted')));
    if (theCase.status !== 'notarized') return;
    await moveCase(ctx, tx, theCase, 'archived', { kind: 'archived', actorId: null });
  });
}

async function recordSetback({ db, clock }: Context, job: Job, outcome: Outcome): Promise<void> {
  const now = clock.now();
  const pause = PAUSES[job.failures];
  const setback: Partial<Job> =
    outcome.result === 'rejected'
      ? { status: 'rejected', lastError: outcome.code, dueAt: null }
      : {
          status: 'failed',
          lastError: outcome.result,
          failures: job.failures + 1,
          dueAt: pause === undefined ? null : later(now, pause),
        };
  const stillOurs = and(eq(syncJobs.status, 'sending'), eq(syncJobs.attempts, job.attempts));
  await db
    .update(syncJobs)
    .set({ ...setback, updatedAt: now })
    .where(and(eq(syncJobs.id, job.id), stillOurs));
}
