import { isSealed } from '../cases/status';
import { maskIdNumber } from '../formats/person';
import { citing, idsOf, isSealedTransfer, type Rule } from './rule';
import type { Subject } from './subject';
import { nameTerm } from './terms';

export const samePage: Rule = ({ withPage }) =>
  withPage.map(record => ({
    rule: 'same_page',
    severity: 'medium',
    match: [record.id],
    record,
    wording: citing(record, {
      vi: 'Một trang của hồ sơ này trùng ảnh với hồ sơ của người khác ({deed}).',
      en: "A page of this case is the same image as one in someone else's case ({deed}).",
    }),
  }));

/** Someone who looks up an asset alone wants its deeds, whoever made them. */
export const earlierDeed: Rule = ({ subject, history }) =>
  history
    .filter(({ status }) => subject.nature === 'search' && isSealed(status))
    .filter(record => record.subject.transaction !== 'mortgage')
    .filter(record => !isSealedTransfer(record) || !sharePerson(record.subject, subject))
    .map(record => ({
      rule: 'earlier_deed',
      severity: 'low',
      match: [record.id],
      record,
      wording: citing(record, {
        vi: 'Tài sản này có trong một văn bản đã công chứng ({deed}).',
        en: 'This asset appears in a notarized deed ({deed}).',
      }),
    }));

export const personHit: Rule = ({ withPerson, history }) =>
  withPerson
    .filter(({ record }) => !history.some(({ id }) => id === record.id))
    .map(({ term, record }) => ({
      rule: 'person_hit',
      severity: 'low',
      match: [record.id, term],
      record,
      wording: citing(
        record,
        {
          vi: 'Số định danh {id} có trong một hồ sơ khác ({deed}).',
          en: 'The ID number {id} appears in another case ({deed}).',
        },
        { id: maskIdNumber(term) },
      ),
    }));

export const keywordHit: Rule = ({ withKeyword }) =>
  withKeyword.map(({ term, record }) => ({
    rule: 'keyword_hit',
    severity: 'low',
    match: [record.id, nameTerm(term)],
    record,
    wording: citing(
      record,
      {
        vi: '“{term}” có trong một hồ sơ khác ({deed}).',
        en: '“{term}” appears in another case ({deed}).',
      },
      { term },
    ),
  }));

function sharePerson(one: Subject, other: Subject): boolean {
  return one.people.some(({ idNumber }) => idsOf(other.people).includes(idNumber));
}
