import type { Day } from '@notary/core/time';

export interface PopulationQuery {
  idNumber: string;
  fullName: string;
  dateOfBirth: Day;
  /** Null when a notary has compared the face with the card in person. */
  selfie: Buffer | null;
}

export type MismatchReason = 'no_record' | 'details_differ' | 'face_differs';

export type PopulationAnswer =
  { result: 'match' } | { result: 'mismatch'; reason: MismatchReason } | { result: 'unavailable' };

/** The national population database. Face matching and liveness are its work. */
export interface PopulationDatabase {
  check(query: PopulationQuery): Promise<PopulationAnswer>;
}
