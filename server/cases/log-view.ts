import type { PaperKind } from '@notary/core/contract/offices';
import type { Actor } from '@notary/core/policy';
import { logPaperView } from '../offices/paper-views';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/database';
import type { AccessedCase } from './load-case';

/** Tells each party's log that staff looked into their case. A party's own look is not recorded. */
export async function logCaseView(
  ctx: Context,
  db: Db,
  actor: Actor,
  { id, parties, standings }: AccessedCase,
  kind: PaperKind,
): Promise<void> {
  if (!standings.includes('staff')) return;
  const userIds = parties.map(party => party.userId);
  await logPaperView(ctx, db, actor, { kind, userIds, caseId: id });
}
