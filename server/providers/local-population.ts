import { SPECIMEN_PEOPLE } from '@notary/core/contract/demo';
import { nameKey } from '@notary/core/formats/text';
import type { PopulationAnswer, PopulationDatabase, PopulationQuery } from './population';

export type PopulationRecord = Omit<PopulationQuery, 'selfie'>;

export const SPECIMEN_RECORDS: PopulationRecord[] = [
  { ...SPECIMEN_PEOPLE.seller, dateOfBirth: '1978-11-17' },
  { ...SPECIMEN_PEOPLE.buyer, dateOfBirth: '1976-10-06' },
];

/** Compares the details of people on its record, and takes anyone else's word. It sees no faces. */
export class LocalPopulation implements PopulationDatabase {
  result: PopulationAnswer['result'] = 'match';

  constructor(private readonly records: readonly PopulationRecord[] = SPECIMEN_RECORDS) {}

  async check(query: PopulationQuery): Promise<PopulationAnswer> {
    if (this.result === 'unavailable') return { result: 'unavailable' };
    const record = this.records.find(({ idNumber }) => idNumber === query.idNumber) ?? query;
    const agrees =
      nameKey(record.fullName) === nameKey(query.fullName) &&
      record.dateOfBirth === query.dateOfBirth;
    if (!agrees) return { result: 'mismatch', reason: 'details_differ' };
    if (this.result === 'match') return { result: 'match' };
    return { result: 'mismatch', reason: query.selfie ? 'face_differs' : 'details_differ' };
  }
}
