import { describe, expect, test } from 'vitest';
import { checklist, lawRefusal } from './checklist';
import { draftRefusal } from './draft-rules';
import { factsOf, party } from './testing/facts';

const LAND = {
  'land.serial': 'AA00000001',
  'land.parcel': '1',
  'land.sheet': '7',
  'land.areaM2': '85.5',
  'land.address': 'Thôn Mẫu, thành phố Hà Nội',
};
const sale = (values = {}, changes = {}) =>
  factsOf('land_sale', { ...LAND, priceVnd: '1000', ...values }, changes);
const copy = (values, changes) =>
  factsOf('certified_copy', { originalState: 'sound', ...values }, changes);
const signature = (values, changes) =>
  factsOf('certified_signature', { documentNature: 'statement', ...values }, changes);
const stateOf = (facts, rule) => checklist(facts).find(item => item.rule === rule)?.state;

const inOffice = changes => ({ office: { ...sale().office, ...changes } });
const commune = inOffice({ type: 'certification_unit' });
const seller = party('seller', 1);
const buyerBorn = dateOfBirth => ({ parties: [seller, party('buyer', 2, { dateOfBirth })] });
const withWitness = { parties: [seller, party('buyer', 2), party('witness', 3)] };
const cardUntil = expiresOn => ({ parties: [party('requester', 1, { expiresOn })] });
const inYenBai = { 'land.address': 'xã Mẫu, tỉnh Yên Bái' };
const block = { blocks: [{ issuer: 'Tòa án Mẫu', reference: '01/QĐ' }] };
const correcting = (...parties) => ({
  parties,
  corrects: { transaction: 'land_sale', sides: sale().parties, valueVnd: 1000 },
});
const bothSides = correcting(seller, party('buyer', 2));

describe.each([
  [
    'a correction that replaces the buyer, but not one that adds a spouse',
    'correction',
    sale({}, correcting(seller, party('buyer', 3))),
    sale({}, correcting(seller, party('buyer', 2), party('buyer', 3))),
  ],
  [
    'a correction that swaps the sides',
    'correction',
    sale({}, correcting(party('buyer', 1), party('seller', 2))),
    sale({}, bothSides),
  ],
  [
    'a correction that changes the transaction',
    'correction',
    factsOf('vehicle_sale', {}, bothSides),
    sale({}, bothSides),
  ],
  [
    'an expired card, until the case holds its successor',
    'valid-card',
    signature(
      { 'card.idNumber': '000080000009', 'card.expiresOn': '2040-01-05' },
      cardUntil('2027-01-05'),
    ),
    signature(
      { 'card.idNumber': '000080000001', 'card.expiresOn': '2040-01-05' },
      cardUntil('2027-01-05'),
    ),
  ],
  [
    'a sale to someone whose card expired yesterday',
    'valid-card',
    sale({}, { parties: [seller, party('buyer', 2, { expiresOn: '2027-01-05' })] }),
    sale({}, { parties: [seller, party('buyer', 2, { expiresOn: '2027-01-06' })] }),
  ],
  ['an official block', 'seized', sale({}, block), sale()],
  [
    'the notary as a party',
    'conflict',
    sale({}, { notaryIdNumbers: [seller.idNumber] }),
    sale({}, { notaryIdNumbers: [seller.idNumber, '000070000099'] }),
  ],
  [
    'land in another province, by its old name',
    'territory',
    sale(inYenBai),
    sale(inYenBai, inOffice({ provinceCode: '15' })),
  ],
  [
    'a second parcel in another province',
    'territory',
    sale({ 'land2.address': 'Huế' }),
    sale({ 'land2.address': 'Hà Nội' }),
  ],
  [
    'a lease, but not a power of attorney, of land elsewhere',
    'territory',
    factsOf('lease', inYenBai),
    factsOf('power_of_attorney', inYenBai),
  ],
  [
    'a party one day short of 18',
    'age',
    sale({}, buyerBorn('2009-01-07')),
    sale({}, buyerBorn('2009-01-06')),
  ],
  ['a contract, but not a copy, at a commune', 'who', sale({}, commune), copy({}, commune)],
  [
    'a witness who is an owner on the title',
    'witness',
    sale({ 'owner2.idNumber': '000080000003' }, withWitness),
    sale({ 'owner.idNumber': seller.idNumber }, withWitness),
  ],
  ['an altered original', 'no-copy', copy({ originalState: 'altered' }), copy()],
  [
    'a signature on a transaction',
    'no-signature',
    signature({ documentNature: 'transaction' }),
    signature(),
  ],
  [
    'a card that expired yesterday',
    'valid-card',
    signature({}, cardUntil('2027-01-05')),
    signature({}, cardUntil('2027-01-06')),
  ],
])('%s', (_, rule, fires, quiet) => {
  test('bars the case, with the article and without a name', () => {
    expect(stateOf(fires, rule)).toBe('barred');
    const refusal = lawRefusal(checklist(fires));
    expect(refusal.code).toBe('forward_barred');
    expect(refusal.wording.vi).toMatch(/Điều \d+/);
    expect(JSON.stringify(refusal.details)).not.toMatch(/MẪU|00008/);
  });

  test('does not bar the nearest lawful case', () => {
    expect(stateOf(quiet, rule)).toMatch(/met|open/);
    expect(lawRefusal(checklist(quiet))).toBeNull();
  });
});

test('leaving the province out of an address does not get round the bar', () => {
  const items = checklist(sale({ 'land.address': 'Thôn 2, xã Mẫu' }));
  expect(items.find(item => item.rule === 'territory')).toMatchObject({
    state: 'open',
    blocking: true,
  });
  expect(lawRefusal(items).code).toBe('forward_rule_open');
});

test('a card whose expiry nobody recorded is named to the notary, until the case holds its date', () => {
  const parties = [seller, party('buyer', 2, { expiresOn: null })];
  const items = checklist(sale({}, { parties }));
  expect(items.find(item => item.rule === 'valid-card')).toMatchObject({
    state: 'open',
    blocking: false,
    finding: { en: expect.stringContaining('expiry for: NGƯỜI MẪU 2.') },
  });
  const until = day =>
    sale({ 'card.idNumber': parties[1].idNumber, 'card.expiresOn': day }, { parties });
  expect(stateOf(until('2040-01-05'), 'valid-card')).toBe('met');
  expect(stateOf(until('2027-01-05'), 'valid-card')).toBe('barred');
});

test('a lone seller is open until a spouse or a marital statement is added, and is not barred', () => {
  expect(stateOf(sale(), 'spouse')).toBe('open');
  expect(stateOf(sale({ maritalStatement: 'Độc thân' }), 'spouse')).toBe('met');
  expect(
    stateOf(sale({}, { parties: [seller, party('seller', 3), party('buyer', 2)] }), 'spouse'),
  ).toBe('met');
  expect(stateOf(factsOf('lease', LAND), 'spouse')).toBeUndefined();
});

test('the rules of signing are open until the notary has seen everyone, and a late case says so', () => {
  const done = sale(
    { maritalStatement: 'Độc thân' },
    { witnessed: true, arrangement: { offSite: null } },
  );
  const stillOpen = facts =>
    checklist(facts).flatMap(item => (item.state === 'open' ? item.rule : []));
  expect(stillOpen(sale())).toEqual(['conflict', 'spouse', 'place', 'originals', 'witnessed']);
  expect(stillOpen(done)).toEqual([]);
  expect(stillOpen({ ...done, today: '2027-01-09' })).toEqual(['deadline']);
});

test('a certification has its own rules, which a block on the person is not among', () => {
  expect(checklist(copy({}, block)).map(item => item.rule)).toEqual([
    ...['who', 'identity', 'age', 'conflict', 'no-copy', 'copy', 'cert-deadline'],
  ]);
});

test("a residence that registration lacks stops the draft, until the person's own card supplies it", () => {
  const parties = [party('seller', 1), party('buyer', 2, { address: null })];
  const card = idNumber => ({ 'card2.idNumber': idNumber, 'card2.address': 'Hà Nội' });
  expect(draftRefusal(sale(card('000080000001'), { parties })).wording.en).toContain(
    'Still missing for party 2: Residence.',
  );
  expect(draftRefusal(sale(card('000080000002'), { parties }))).toBeNull();
});

describe('a draft is refused', () => {
  const doubtful = key => sale().fields.map(field => ({ ...field, confirmed: field.key !== key }));
  test.each([
    ['without a kind of transaction', sale({}, { transaction: null }), 'Choose the kind'],
    [
      'for an unverified party',
      sale({}, { parties: [seller, { ...party('buyer', 2), verification: 'pending' }] }),
      'not verified: 1',
    ],
    [
      'for a capacity of another transaction',
      sale({}, { parties: [seller, party('donee', 2)] }),
      'a capacity that fits',
    ],
    ['without a buyer', sale({}, { parties: [seller, party('witness', 2)] }), 'nobody as: Buyer'],
    [
      'naming each missing value',
      sale({ 'land2.parcel': '2', 'land2.sheet': '7', 'land2.areaM2': '9' }),
      'missing: Certificate serial (Land 2), Address of the land (Land 2).',
    ],
    [
      'naming an unconfirmed value',
      sale({}, { fields: doubtful('land.areaM2') }),
      'confirm: Area (Land).',
    ],
    ['naming a reading that is no amount', sale({ priceVnd: '15OO' }), 'correct: Price.'],
    [
      'for more text than a deed takes',
      sale(
        Object.fromEntries(
          ['land.house', 'paymentTerms', 'maritalStatement', 'furtherTerms'].map(key => [
            key,
            'x'.repeat(10_000),
          ]),
        ),
      ),
      'at most 40000',
    ],
    ['for a witness without a reason', sale({}, withWitness), 'missing: Why a witness is needed.'],
  ])('%s', (_, facts, words) => {
    expect(draftRefusal(facts).wording.en).toContain(words);
  });

  test('but not for a doubtful reading that the deed does not print', () => {
    const stray = { key: 'card.address', value: 'x', confidence: 0.2, confirmed: false };
    expect(draftRefusal(sale({}, { fields: [...sale().fields, stray] }))).toBeNull();
  });
});
