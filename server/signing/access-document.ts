import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { accessCase, type AccessedCase } from '../cases/load-case';
import type { Context } from '../platform/context';
import { loadRound, type Round } from './load-round';

/** A void version may name people who have since left the case, so only staff and its signers see it. */
export async function accessDocument(
  ctx: Context,
  actor: Actor,
  id: string,
): Promise<Round & { theCase: AccessedCase }> {
  const round = await loadRound(ctx.db, id);
  const theCase = await accessCase(ctx, ctx.db, actor, round.document.caseId);
  const concerned =
    theCase.standings.includes('staff') ||
    round.signatures.some(({ signerId }) => signerId === actor.id);
  if (round.document.state === 'void' && !concerned) throw new Problem('not_found');
  return { ...round, theCase };
}
