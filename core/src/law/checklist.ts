import type { CheckItem } from '../contract/drafting';
import type { CaseType } from '../model';
import { Problem } from '../problem';
import { seized, territory } from './checks/asset-checks';
import {
  inPerson,
  noTransaction,
  originalCompared,
  requesterIdentity,
  sameDay,
  signerCard,
  soundOriginal,
} from './checks/certification-checks';
import type { Check, LawFacts } from './checks/check';
import { sameTransaction } from './checks/correction-check';
import { age, conflict, identity, spouse, validCard, witness } from './checks/people-checks';
import { competence, deadline, originals, place, presence } from './checks/procedure-checks';

export type { LawFacts } from './checks/check';

const NOTARIZATION = [
  ...[
    competence,
    sameTransaction,
    identity,
    validCard,
    age,
    conflict,
    territory,
    seized,
    spouse,
    witness,
  ],
  ...[place, originals, presence, deadline],
];
const CERTIFICATION = [competence, sameTransaction, requesterIdentity, age, conflict];

const CHECKS: Record<CaseType, readonly Check[]> = {
  contract: NOTARIZATION,
  declaration: NOTARIZATION,
  copy_certification: [...CERTIFICATION, soundOriginal, originalCompared, sameDay],
  signature_certification: [...CERTIFICATION, noTransaction, signerCard, inPerson, sameDay],
};

/** Each rule that concerns the case, as met, open or barred. */
export function checklist(facts: LawFacts): CheckItem[] {
  return CHECKS[facts.type].flatMap(({ judge, ...check }) => {
    const outcome = judge(facts);
    return outcome ? { ...check, ...outcome } : [];
  });
}

/** Why the law stops this case, or null. No justification lifts it. It names the rule and no person. */
export function lawRefusal(items: readonly CheckItem[]): Problem | null {
  const item =
    items.find(({ state }) => state === 'barred') ?? items.find(({ blocking }) => blocking);
  if (!item) return null;
  const code = item.state === 'barred' ? 'forward_barred' : 'forward_rule_open';
  return new Problem(code, { values: { rule: item.title, article: item.article } });
}
