import { describe, expect, test } from 'vitest';
import { compareCard } from './compare-card';
import { asFields, cardSides } from './testing/card-sides';

const HOA = { idNumber: '000190111111', fullName: 'TRẦN THỊ HÒA', dateOfBirth: '1990-02-03' };
const OTHER = { ...HOA, idNumber: '000190987654' };
const compare = ({ front, back }, today = '2027-01-06') => compareCard(front, back, today);
const without = (side, code) => ({ ...side, codes: { ...side.codes, [code]: null } });

describe.each([2021, 2024] as const)('a card of %i', generation => {
  const { front, back } = cardSides(HOA, generation);

  test('is read whole, with nothing in doubt', () => {
    expect(compare({ front, back })).toMatchObject({
      reading: { ...HOA, issuedOn: '2022-03-01', expiresOn: '2090-02-03', unsure: [] },
      refusal: null,
    });
  });

  test('with glare on its QR code takes the number from the zone and the name from the print', () => {
    const misread = asFields({ ...HOA, idNumber: '000190111117' }, 0.6);
    const card = { front: { ...without(front, 'qr'), fields: misread }, back: without(back, 'qr') };
    expect(compare(card)).toMatchObject({
      reading: { ...HOA, unsure: ['fullName'] },
      refusal: null,
    });
  });

  test('whose print contradicts its QR code has that value marked', () => {
    const fields = asFields({ ...HOA, fullName: 'Trần Thị Hoà', dateOfBirth: '1991-02-03' });
    expect(compare({ front: { ...front, fields }, back }).reading.unsure).toEqual(['dateOfBirth']);
  });

  test.each([
    ['card_sides_swapped', { front: back, back: front }],
    ['card_same_side', { front, back: front }],
    ['card_same_side', { front: back, back }],
    ['cards_differ', { front, back: cardSides(OTHER, generation).back }],
    [
      'card_not_seen',
      { front, back: { kind: 'other', fields: [], codes: { qr: null, mrz: null } } },
    ],
  ])('is refused with %s', (code, card) => {
    expect(compare(card).refusal?.code).toBe(code);
  });

  test('is valid through its last day', () => {
    expect(compare({ front, back }, '2090-02-03').refusal).toBeNull();
    expect(compare({ front, back }, '2090-02-04').refusal?.code).toBe('card_expired');
  });
});

test("one person's old front and new back are two cards", () => {
  const card = { front: cardSides(HOA, 2021).front, back: cardSides(HOA, 2024).back };
  expect(compare(card).refusal?.code).toBe('cards_differ');
});

test('a long name that the zone cuts short is not in doubt', () => {
  const card = cardSides({ ...HOA, fullName: 'CÔNG TẰNG TÔN NỮ THỊ NGỌC PHƯƠNG HÒA' });
  expect(compare(card).reading.unsure).toEqual([]);
});

test('a barely legible date does not make a card expired, and a misread one is left out', () => {
  const { front, back } = cardSides(HOA);
  const fields = asFields({ expiresOn: '2020-02-03', issuedOn: '2022-13-45' }, 0.5);
  const card = { front: without(front, 'qr'), back: { ...without(back, 'mrz'), fields } };
  expect(compare(card)).toMatchObject({
    reading: { issuedOn: null, unsure: ['expiresOn'] },
    refusal: null,
  });
});
