import { describe, expect, test } from 'vitest';
import { CaseStatus, CaseType } from '../model';
import { CASE_ACTIONS, actionRefusal, standingsOn } from './actions';
import { officeMatches } from './office-search';
import { isRecentCheck } from './parties';
import { isOverdue, nextActor } from './progress';
import { canMove } from './status';
import { capacitiesFor, impliedTransaction, takesType } from './transactions';

const STATUSES = CaseStatus.options;

describe('the status flow', () => {
  test('of all 64 moves, only those of the procedure are allowed', () => {
    const allowed = STATUSES.flatMap(from =>
      STATUSES.filter(to => canMove(from, to)).map(to => `${from} > ${to}`),
    );
    expect(allowed.sort()).toEqual(
      [
        'draft > submitted',
        'submitted > in_review',
        'in_review > returned',
        'returned > submitted',
        'in_review > awaiting_signatures',
        'awaiting_signatures > in_review',
        'awaiting_signatures > notarized',
        'notarized > archived',
        ...['draft', 'submitted', 'in_review', 'returned', 'awaiting_signatures'].map(
          from => `${from} > cancelled`,
        ),
      ].sort(),
    );
  });

  const everyone = ['creator', 'party', 'invitee', 'clerk', 'notary', 'assigned_notary', 'manager'];
  const openIn = status => CASE_ACTIONS.filter(action => !actionRefusal(action, status, everyone));

  test.each([
    ['submit', 'submitted'],
    ['open', 'in_review'],
    ['return', 'returned'],
    ['forward', 'awaiting_signatures'],
    ['reject', 'in_review'],
    ['seal', 'notarized'],
    ['cancel', 'cancelled'],
    ['refuse', 'cancelled'],
  ])('%s is only offered where the case can move to %s', (action, to) => {
    const from = STATUSES.filter(status => openIn(status).includes(action));
    expect(from).not.toEqual([]);
    expect(from.filter(status => !canMove(status, to))).toEqual([]);
  });

  test('nobody can change an ended case, and a sealed one can only be corrected', () => {
    expect(openIn('cancelled')).toEqual([]);
    expect(openIn('notarized')).toEqual(['correct']);
    expect(openIn('archived')).toEqual(['correct']);
  });
});

describe('standing on a case', () => {
  const theCase = { officeId: 'o', createdBy: 'c', assignedNotary: 'n', submitted: true };
  const notary = { id: 'n', role: 'notary', officeId: 'o' };

  test("a draft is its creator's alone", () => {
    const draft = { ...theCase, submitted: false };
    expect(standingsOn(draft, notary, null)).toEqual([]);
    expect(standingsOn(draft, { id: 'b', role: 'citizen' }, 'invited')).toEqual([]);
    expect(standingsOn(draft, { id: 'c', role: 'citizen' }, 'accepted')).toContain('creator');
  });

  test("a notary who is a party has only a party's rights", () => {
    expect(standingsOn(theCase, notary, null)).toContain('assigned_notary');
    expect(standingsOn(theCase, notary, 'accepted')).toEqual(['party']);
    expect(standingsOn(theCase, notary, 'declined')).toEqual([]);
  });
});

describe('who acts next', () => {
  const verified = { invitation: 'accepted', verification: 'verified' };
  const next = (status, more = {}) =>
    nextActor({ status, parties: [verified], signatures: [], signingOpen: false, ...more });

  test('by status', () => {
    expect(Object.fromEntries(STATUSES.map(status => [status, next(status)]))).toEqual({
      draft: 'creator',
      submitted: 'clerk',
      in_review: 'clerk',
      returned: 'creator',
      awaiting_signatures: 'notary',
      notarized: 'authority',
      archived: null,
      cancelled: null,
    });
  });

  test('review waits for an unverified party, but for the clerk once one declines', () => {
    const party = invitation => ({ parties: [verified, { invitation, verification: 'pending' }] });
    expect(next('in_review', party('invited'))).toBe('parties');
    expect(next('in_review', party('declined'))).toBe('clerk');
  });

  test('signing waits for the parties only while they are before the notary', () => {
    const signatures = [{ role: 'party', status: 'requested' }];
    expect(next('awaiting_signatures', { signatures })).toBe('notary');
    expect(next('awaiting_signatures', { signatures, signingOpen: true })).toBe('parties');
  });
});

test('a case is overdue from midnight in Vietnam, and not while the citizen has it', () => {
  expect(isOverdue('in_review', '2027-01-08', new Date('2027-01-08T16:59:59Z'))).toBe(false);
  expect(isOverdue('in_review', '2027-01-08', new Date('2027-01-08T17:00:00Z'))).toBe(true);
  expect(isOverdue('returned', '2027-01-08', new Date('2027-02-01'))).toBe(false);
  expect(isOverdue('notarized', '2027-01-08', new Date('2027-02-01'))).toBe(false);
});

test('a population check counts for 24 hours', () => {
  const checkedAt = new Date('2027-01-06T03:00:00Z');
  expect(isRecentCheck(checkedAt, new Date('2027-01-07T02:59:59Z'))).toBe(true);
  expect(isRecentCheck(checkedAt, new Date('2027-01-07T03:00:00Z'))).toBe(false);
  expect(isRecentCheck(null, checkedAt)).toBe(false);
});

test('a certification unit takes only the two certification types', () => {
  expect(CaseType.options.filter(type => takesType('certification_unit', type))).toEqual([
    'copy_certification',
    'signature_certification',
  ]);
  expect(CaseType.options.every(type => takesType('notary_office', type))).toBe(true);
});

test('only a contract leaves its transaction to the clerk', () => {
  expect(CaseType.options.filter(type => !impliedTransaction(type))).toEqual(['contract']);
  expect(capacitiesFor('contract', 'lease')).toEqual([
    'lessor',
    'lessee',
    'witness',
    'interpreter',
  ]);
});

test.each([
  ['dong da', true],
  ['ĐỐNG ĐA, hà nội'.normalize('NFD'), true],
  ['  hn07 ', true],
  ['', true],
  ['dong anh', false],
])('the office search for "%s" finds Đống Đa: %s', (typed, found) => {
  const office = { name: 'Phòng công chứng Đống Đa', address: 'Hà Nội', unitCode: 'HN07' };
  expect(officeMatches(office, typed)).toBe(found);
});
