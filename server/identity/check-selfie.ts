import type { CheckOutcome } from '@notary/core/contract/identity';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { readPerson } from '../accounts/people';
import type { Context } from '../platform/context';
import { acceptIdentity } from './accept-identity';
import { closeAttempt, makeAttempt } from './attempts';
import { keepIdentityPhoto, stageSmallCopy } from './identity-photos';

/**
 * Checks a fresh selfie against the identity of the caller's verified account, as one of today's
 * attempts. A match sets `checkedAt` and makes the device known. Call it outside any transaction.
 */
export async function checkSelfie(
  ctx: Context,
  actor: Actor,
  selfieRef: string,
): Promise<CheckOutcome> {
  const { identity } = await readPerson(ctx, ctx.db, actor.id);
  if (!identity) throw new Problem('identity_unverified');
  const attempt = await makeAttempt(ctx, actor, identity, selfieRef);
  if (attempt.outcome.result === 'match') {
    const selfie = await stageSmallCopy(ctx, 'selfie', selfieRef);
    await ctx.db.transaction(async tx => {
      const { id: userId } = await acceptIdentity(ctx, tx, actor, identity);
      await closeAttempt(tx, attempt);
      await keepIdentityPhoto(ctx, tx, userId, selfie);
    });
  }
  return attempt.outcome;
}
