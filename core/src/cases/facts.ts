import type { Identity } from '../contract/user';
import type { Capacity, CaseType, OfficeType, Transaction, Verification } from '../model';

/** Recognized values under this confidence are highlighted, and need a person to confirm them. */
export const CONFIDENT = 0.85;

export function isConfirmed(field: { confidence: number; editedBy: string | null }): boolean {
  return field.editedBy !== null || field.confidence >= CONFIDENT;
}

export interface PartyFacts {
  id: string;
  userId: string | null;
  idNumber: string;
  capacity: Capacity | null;
  verification: Verification;
  /** Null until the person accepts. */
  identity: Identity | null;
}

export interface FieldFacts {
  key: string;
  value: string;
  confidence: number;
  confirmed: boolean;
}

/** What a correction is measured against. */
export interface CorrectedTerms {
  transaction: Transaction | null;
  /** Without witnesses and interpreters. */
  sides: Pick<PartyFacts, 'idNumber' | 'capacity'>[];
  valueVnd: number | null;
}

/**
 * What the rules know of a case. Its assets, price and terms are all fields, under keys such as
 * `land.serial`, `land2.serial`, `vehicle.plate` and `priceVnd`.
 */
export interface CaseFacts {
  id: string;
  type: CaseType;
  transaction: Transaction | null;
  /** Set when the case corrects an earlier deed. */
  corrects?: CorrectedTerms;
  office: { id: string; name: string; type: OfficeType; provinceCode: string; address: string };
  parties: PartyFacts[];
  fields: FieldFacts[];
  pageCount: number;
}
