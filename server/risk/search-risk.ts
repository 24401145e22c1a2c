import { randomUUID } from 'node:crypto';
import type { RiskReport, RiskWarning, SearchTerms } from '@notary/core/contract/risk';
import type { StaffActor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { assessRisk } from '@notary/core/risk/assess-risk';
import { subjectOfSearch } from '@notary/core/risk/subject';
import { accessCaseAsStaff, lockCaseFor } from '../cases/load-case';
import { recordEvent } from '../cases/record-event';
import type { Context } from '../platform/context';
import { storedRecords } from '../search/stored-records';
import { checkRisk } from './check-risk';
import { loadCheck, loadWarnings } from './risk-standing';
import { detailsOf } from './store-warnings';
import { riskChecks } from './tables';

/** A search that belongs to no case. It stores nothing. */
export async function searchFreely(
  ctx: Context,
  { officeId }: StaffActor,
  terms: SearchTerms,
): Promise<RiskWarning[]> {
  const { partyIds, assetIds, keywords } = terms;
  if (partyIds.length + assetIds.length + keywords.length === 0) throw new Problem('search_empty');
  const subject = subjectOfSearch(terms);
  const query = {
    officeId,
    caseId: null,
    subject,
    partyIds,
    keywords,
    pageHashes: [],
    userIds: [],
  };
  const evidence = await storedRecords(ctx, ctx.db).find(query);
  return assessRisk(query, evidence, ctx.clock.now()).map(finding => ({
    id: randomUUID(),
    caseId: null,
    rule: finding.rule,
    severity: finding.severity,
    reason: finding.wording.en,
    ...detailsOf(finding, officeId),
    justification: null,
  }));
}

export function searchForCase(
  ctx: Context,
  actor: StaffActor,
  caseId: string,
  terms: SearchTerms,
): Promise<RiskWarning[]> {
  // Not `commit`: a rerun is harmless, and no copy of the warnings should outlive the case.
  return ctx.db.transaction(async tx => {
    const theCase = await lockCaseFor(ctx, tx, actor, caseId, 'checkRisk');
    await checkRisk(ctx, tx, theCase, terms);
    await recordEvent(ctx, tx, theCase, { kind: 'risk_checked', actorId: actor.id });
    return loadWarnings(tx, theCase);
  });
}

export async function readReport(ctx: Context, actor: StaffActor, id: string): Promise<RiskReport> {
  const theCase = await accessCaseAsStaff(ctx, ctx.db, actor, id);
  const check = await loadCheck(ctx.db, id);
  return {
    check: check && {
      at: check.checkedAt.toISOString(),
      outdated: check.outdated,
      searched: theCase.key.decrypt(riskChecks.searched, id, check.searched),
    },
    warnings: await loadWarnings(ctx.db, theCase),
  };
}
