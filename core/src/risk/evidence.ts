import type { MatchedCase } from '../contract/risk';
import type { BlockedEntry } from '../contract/risk-blocks';
import type { CaseStatus } from '../model';
import type { Subject } from './subject';

/** Of hits by person, keyword or page, only the newest are shown. Hits by asset have no limit. */
export const MAX_HITS = 10;

/** A submitted case that a search found. */
export interface CaseRecord {
  id: string;
  officeId: string;
  status: CaseStatus;
  correctsCaseId: string | null;
  notarizedAt: Date | null;
  shown: MatchedCase;
  subject: Subject;
}

export interface Hit {
  /** The ID number or the keyword, as it was asked for. */
  term: string;
  record: CaseRecord;
}

export interface RiskQuery {
  officeId: string;
  /** The case under check, which never matches itself. */
  caseId: string | null;
  subject: Subject;
  /** ID numbers whose earlier cases in the office are wanted, whatever their asset. */
  partyIds: string[];
  keywords: string[];
  pageHashes: string[];
  /** The accounts of the parties. The same page in a case that one of them made is no warning. */
  userIds: string[];
}

export interface Evidence {
  /** Every case of any office that may name one of the assets. */
  onAssets: CaseRecord[];
  withPage: CaseRecord[];
  withPerson: Hit[];
  withKeyword: Hit[];
  /** The entries in force on the office's blocked list that may concern the query. */
  entries: BlockedEntry[];
}

/** The risk search. It may return too much, since the rules judge each match, but never too little. */
export interface RiskRecords {
  find(query: RiskQuery): Promise<Evidence>;
}
