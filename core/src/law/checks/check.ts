import type { CaseFacts, PartyFacts } from '../../cases/facts';
import type { CheckItem } from '../../contract/drafting';
import type { Day } from '../../time';
import type { Wording } from '../../wording';

/** What the legal rules know of a case, beyond its content. */
export interface LawFacts extends CaseFacts {
  today: Day;
  dueOn: Day | null;
  sealed: boolean;
  /** The chosen notary or, before one is chosen, all of the office's. */
  notaryIdNumbers: readonly string[];
  /** Official blocks in force on the case's assets or people. */
  blocks: readonly { issuer: string; reference: string }[];
  /** Null before forwarding. */
  arrangement: { offSite: { address: string; reason: string } | null } | null;
  /** Every party has been before the notary, who compared the originals. */
  witnessed: boolean;
}

export type Outcome = Pick<CheckItem, 'state' | 'finding' | 'blocking'>;

/** One rule of law. */
export interface Check {
  rule: string;
  title: Wording;
  article: Wording;
  /** Null where the rule does not concern the case. */
  judge: (facts: LawFacts) => Outcome | null;
}

const outcome =
  (state: CheckItem['state'], blocking: boolean) =>
  (vi: string, en: string): Outcome => ({ state, blocking, finding: { vi, en } });

export const met = outcome('met', false);
/** A later step settles it, or it is the notary's to weigh. */
export const open = outcome('open', false);
/** Not known to be met, and the case waits until it is. */
export const unsettled = outcome('open', true);
export const barred = outcome('barred', true);

export const law = (article: string): Wording => ({
  vi: `Luật Công chứng, Điều ${article}`,
  en: `Law on Notarization, article ${article}`,
});

export const decree23 = (article: string): Wording => ({
  vi: `Nghị định 23/2015, Điều ${article}`,
  en: `Decree 23/2015, article ${article}`,
});

export function namesOf(parties: readonly PartyFacts[]): string {
  return parties.map(({ identity, idNumber }) => identity?.fullName ?? idNumber).join(', ');
}

export function confirmedValue({ fields }: CaseFacts, key: string): string | null {
  return fields.find(field => field.key === key && field.confirmed)?.value ?? null;
}
