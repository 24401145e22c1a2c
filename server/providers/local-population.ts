import { nameKey } from '@notary/core/formats/text';
import type { PopulationAnswer, PopulationDatabase, PopulationQuery } from './population';

export type PopulationRecord = Omit<PopulationQuery, 'selfie'>;

/** Compares the details of people on its record, and takes anyone else's word. It sees no faces. */
export class LocalPopulation implements PopulationDatabase {
  result: PopulationAnswer['result'] = 'match';

  constructor(private readonly records: readonly PopulationRecord[] = []) {}

  async check(query: PopulationQuery): Promise<PopulationAnswer> {
    if (this.result === 'unavailable') return { result: 'unavailable' };
    const record = this.records.find(({ idNumber }) => idNumber === query.idNumber) ?? query;
    const agrees =
      nameKey(record.fullName) === nameKey(query.fullName) &&
      record.dateOfBirth === query.dateOfBirth;
    return agrees && this.result === 'match'
      ? { result: 'match' }
      : { result: 'mismatch', reason: 'details_differ' };
  }
}
