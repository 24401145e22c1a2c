import { describe, expect, it } from 'vitest';
import { DAY, HOUR, later } from '../time';
import { certificateState } from './certificates';
import { parsePin, pinWeakness } from './pin';
import { turnRefusal } from './round';

describe('a new PIN', () => {
  it.each([
    ['pin_repeats', ['000000', '121212', '123123', '112233', '111222']],
    ['pin_is_run', ['123456', '654321', '890123', '321098', '012345']],
    ['pin_is_birth_date', ['070583', '050783', '830507', '051983', '751983', '198305']],
    [null, ['258147', '070584', '123457', '112234']],
  ])('is judged %s', (weakness, pins) => {
    expect(pins.map(pin => pinWeakness(pin, '1983-05-07'))).toEqual(pins.map(() => weakness));
  });

  it('is read as people type it', () => {
    expect(['258 147', '258-147', '２５８１４７'].map(parsePin)).toEqual(Array(3).fill('258147'));
    expect(['25814', '2581470', '25814a', ''].map(parsePin)).toEqual(Array(4).fill(null));
  });
});

describe('a turn to sign', () => {
  const start = new Date('2027-03-01T02:00:00Z');
  const party = { signerId: 'a', role: 'party', status: 'requested', witnessedAt: start };
  const notary = { signerId: 'n', role: 'notary', status: 'requested', witnessedAt: null };

  it('lasts a party one hour from the witnessing', () => {
    expect(turnRefusal(party, [party], later(start, HOUR - 1))).toBeNull();
    expect(turnRefusal(party, [party], later(start, HOUR))).toBe('not_witnessed');
    expect(turnRefusal({ ...party, witnessedAt: null }, [party], start)).toBe('not_witnessed');
  });

  it("is the notary's after every party, with no other condition", () => {
    const signed = { ...party, status: 'signed' };
    expect(turnRefusal(notary, [signed, party, notary], start)).toBe('parties_unsigned');
    expect(turnRefusal(notary, [signed, notary], later(start, 9 * DAY))).toBeNull();
  });
});

it('takes a certificate from valid through expiring to expired, unless it is revoked', () => {
  const expiresAt = new Date('2030-01-01T00:00:00Z');
  const stateAt = (days, revokedAt = null) =>
    certificateState({ expiresAt, revokedAt }, later(expiresAt, days * DAY));
  expect([-91, -90, 0].map(days => stateAt(days))).toEqual(['valid', 'expiring', 'expired']);
  expect(stateAt(-200, new Date(0))).toBe('revoked');
});
