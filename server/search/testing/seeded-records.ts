import { MAX_HITS, type RiskRecords } from '@notary/core/risk/evidence';
import { subjectOf, wordsOf } from '@notary/core/risk/subject';
import { foldAccents } from '@notary/core/formats/text';
import { vietnamDay } from '@notary/core/time';

/** The local version of the risk search: it reads every seeded case in the clear, with no index. */
export function seededRecords(seeded): RiskRecords {
  const all = seeded
    .filter(row => row.submittedAt)
    .sort((one, other) => other.createdAt - one.createdAt)
    .map(row => ({
      ...row,
      correctsCaseId: null,
      subject: subjectOf(row.facts),
      shown: {
        officeName: row.facts.office.name,
        on: vietnamDay(row.notarizedAt ?? row.submittedAt),
        transaction: row.transaction,
        registryNumber: row.registryNumber,
      },
    }));

  return {
    async find({ officeId, partyIds, keywords }) {
      const hits = (term, matches) =>
        all
          .filter(record => record.officeId === officeId && matches(record))
          .slice(0, MAX_HITS)
          .map(record => ({ term, record }));
      const named = term => record =>
        wordsOf(record.facts).names.some(name => foldAccents(name) === foldAccents(term));
      const worded = term => record =>
        foldAccents(term)
          .split(' ')
          .every(word => wordsOf(record.facts).keywords.includes(word));
      return {
        onAssets: all,
        withPage: [],
        withPerson: partyIds.flatMap(id =>
          hits(id, record => record.subject.people.some(person => person.idNumber === id)),
        ),
        withKeyword: keywords.flatMap(term => [
          ...hits(term, named(term)),
          ...hits(term, worded(term)),
        ]),
        entries: [],
      };
    },
  };
}
