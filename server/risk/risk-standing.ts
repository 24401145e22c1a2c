import type { RiskWarning } from '@notary/core/contract/risk';
import { Problem } from '@notary/core/problem';
import { gravestFirst, needsJustification } from '@notary/core/risk/assess-risk';
import { and, eq } from 'drizzle-orm';
import type { LoadedCase } from '../cases/load-case';
import type { Db } from '../platform/database/database';
import { prepared, type Slots } from '../platform/database/prepared';
import { caseIndex } from '../search/tables';
import { riskChecks, riskWarnings } from './tables';

type CaseKey = Pick<LoadedCase, 'id' | 'key'>;

export interface RiskStanding {
  /** Whether the check has run since the case's parties, assets or pages last changed. */
  checked: boolean;
  /** How many high warnings have no justification. */
  unjustified: number;
  /** The justifications, joined. For staff only. */
  justification: string | null;
}

export async function riskStanding(db: Db, theCase: CaseKey): Promise<RiskStanding> {
  const check = await loadCheck(db, theCase.id);
  return check
    ? standingOf(await loadWarnings(db, theCase), !check.outdated)
    : standingOf([], false);
}

/** Why the case may not be forwarded or sealed, or null. */
export function riskRefusal({ unjustified }: RiskStanding): Problem | null {
  if (unjustified === 0) return null;
  return new Problem('warnings_unjustified', { values: { count: unjustified } });
}

export function standingOf(warnings: RiskWarning[], checked: boolean): RiskStanding {
  const open = warnings.filter(needsJustification);
  const texts = new Set(warnings.flatMap(warning => warning.justification?.text ?? []));
  return { checked, unjustified: open.length, justification: [...texts].join('\n') || null };
}

export async function loadCheck(
  db: Db,
  caseId: string,
): Promise<(typeof riskChecks.$inferSelect & { outdated: boolean }) | null> {
  const [row] = await selectCheck(db, { caseId });
  return row ? { ...row.check, outdated: row.check.fingerprint !== row.current } : null;
}

export async function loadWarnings(db: Db, { id: caseId, key }: CaseKey): Promise<RiskWarning[]> {
  const rows = await selectWarnings(db, { caseId });
  return rows.sort(gravestFirst).map(({ id, rule, severity, justification, ...row }) => {
    const details = key.decrypt(riskWarnings.details, id, row.details);
    return {
      id,
      caseId,
      rule,
      severity,
      reason: details.wording.en,
      ...details,
      justification: justification && key.decrypt(riskWarnings.justification, id, justification),
    };
  });
}

const selectCheck = prepared((db, { caseId }: Slots<{ caseId: string }>) =>
  db
    .select({ check: riskChecks, current: caseIndex.fingerprint })
    .from(riskChecks)
    .leftJoin(caseIndex, eq(caseIndex.caseId, riskChecks.caseId))
    .where(eq(riskChecks.caseId, caseId)),
);

const selectWarnings = prepared((db, { caseId }: Slots<{ caseId: string }>) =>
  db
    .select()
    .from(riskWarnings)
    .where(and(eq(riskWarnings.caseId, caseId), eq(riskWarnings.standing, true)))
    .orderBy(riskWarnings.rule, riskWarnings.raisedAt, riskWarnings.id),
);
