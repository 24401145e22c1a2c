import { isSealed } from '../cases/status';
import type { RiskWarning } from '../contract/risk';
import { NEEDS } from '../fields/needs';
import { shareAsset } from '../formats/assets';
import { Severity } from '../model';
import { blockedList } from './blocked-list-rules';
import { idAgainstBirthYear, loneSeller, notTitleOwner } from './case-rules';
import type { CaseRecord, Evidence, RiskQuery } from './evidence';
import {
  earlierMortgage,
  earlierPower,
  earlierSale,
  lowPrice,
  notLastOwner,
  openCase,
  quickResale,
  signingElsewhere,
} from './history-rules';
import { earlierDeed, keywordHit, personHit, samePage } from './hit-rules';
import type { Finding, Rule } from './rule';

const RULES: readonly Rule[] = [
  blockedList,
  earlierSale,
  notLastOwner,
  notTitleOwner,
  earlierMortgage,
  signingElsewhere,
  openCase,
  earlierPower,
  loneSeller,
  quickResale,
  lowPrice,
  samePage,
  earlierDeed,
  personHit,
  keywordHit,
  idAgainstBirthYear,
];

/** Every warning, gravest first. `correctsCaseId` is the deed that the case under check corrects. */
export function assessRisk(
  query: RiskQuery,
  evidence: Evidence,
  now: Date,
  correctsCaseId: string | null = null,
): Finding[] {
  const history = historyOf(query, evidence.onAssets, correctsCaseId);
  const findings = RULES.flatMap(rule => rule({ ...query, ...evidence, history, now }));
  const distinct = new Map(findings.map(finding => [identityOf(finding), finding]));
  return [...distinct.values()].sort(gravestFirst);
}

export function identityOf({ rule, match }: Finding): string {
  return JSON.stringify([rule, ...match]);
}

/** Such a warning stops forwarding and sealing. */
export function needsJustification({ severity, justification }: RiskWarning): boolean {
  return severity === 'high' && justification === null;
}

export function gravestFirst(one: { severity: Severity }, other: { severity: Severity }): number {
  return Severity.options.indexOf(other.severity) - Severity.options.indexOf(one.severity);
}

/**
 * A correction restates its original and transfers nothing anew. So it takes the original's date,
 * and the deed that it corrects is no earlier deed to it.
 */
function historyOf(
  { subject }: RiskQuery,
  candidates: CaseRecord[],
  correctsCaseId: string | null,
): CaseRecord[] {
  if (subject.nature === 'certification') return [];
  const byId = new Map(candidates.map(record => [record.id, record]));
  const originalOf = (id: string): string => {
    const corrected = byId.get(id)?.correctsCaseId;
    return corrected ? originalOf(corrected) : id;
  };
  const ownOriginal = correctsCaseId && originalOf(correctsCaseId);
  const time = ({ notarizedAt }: CaseRecord): number => notarizedAt?.getTime() ?? 0;
  return candidates
    .filter(record => record.status !== 'cancelled' && record.subject.nature === 'deed')
    .map(withOwnAssets)
    .filter(record => shareAsset(record.subject.assets, subject.assets))
    .filter(record => !isSealed(record.status) || originalOf(record.id) !== ownOriginal)
    .sort((one, other) => time(other) - time(one) || one.id.localeCompare(other.id))
    .map(record => {
      const original = record.notarizedAt && byId.get(originalOf(record.id));
      return original ? { ...record, notarizedAt: original.notarizedAt } : record;
    })
    .sort((one, other) => time(other) - time(one));
}

/** A land title among the pages of a vehicle sale is read too, but that deed transfers no land. */
function withOwnAssets(record: CaseRecord): CaseRecord {
  const { transaction, assets } = record.subject;
  if (!transaction) return record;
  const own = assets.filter(asset => NEEDS[transaction].assets.includes(asset.kind));
  return { ...record, subject: { ...record.subject, assets: own } };
}
