import { describe, expect, test } from 'vitest';
import { parseAsset } from '../formats/assets';
import { DAY, later } from '../time';
import { assessRisk, identityOf } from './assess-risk';
import { entryState } from './blocked-list-rules';
import { keywordsOf } from './terms';

const NOW = new Date('2027-01-06T03:00:00Z');
const LAND = parseAsset('AA00000001');
const OTHER_LAND = parseAsset('AA00000002');
const NAMES = { 1: 'ĐẶNG VĂN ĐỨC', 2: 'VŨ THỊ HOÀ', 3: 'LÊ VĂN HÙNG', 4: 'HỒ THỊ MAI' };

const person = (n, capacity, changes = {}) => ({
  idNumber: `00008000000${n}`,
  fullName: NAMES[n],
  dateOfBirth: '1980-05-17',
  capacity,
  isParty: true,
  ...changes,
});
const sale = (seller, buyer, changes = {}) => ({
  nature: 'deed',
  transaction: 'land_sale',
  people: [person(seller, 'seller'), person(buyer, 'buyer')],
  assets: [LAND],
  priceVnd: 2_000_000_000,
  titleOwners: [],
  maritalStated: true,
  ...changes,
});
const search = (people, changes = {}) =>
  sale(1, 2, { nature: 'search', transaction: null, priceVnd: null, people, ...changes });

let serial = 0;
const open = (subject, status = 'in_review') => ({
  id: `case-${++serial}`,
  officeId: 'office',
  status,
  correctsCaseId: null,
  notarizedAt: null,
  shown: {
    officeName: 'VPCC Mẫu',
    on: '2026-01-05',
    transaction: subject.transaction,
    registryNumber: null,
  },
  subject,
});
const deed = (subject, daysAgo = 365, changes = {}) => {
  const record = open(subject, 'archived');
  const shown = { ...record.shown, registryNumber: 'T1/2026/000001' };
  return { ...record, shown, notarizedAt: later(NOW, -daysAgo * DAY), ...changes };
};

function assess(subject, onAssets = [], { keywords = [], corrects = null, ...found } = {}) {
  const query = {
    officeId: 'office',
    caseId: 'this',
    subject,
    partyIds: [],
    keywords,
    pageHashes: [],
    userIds: [],
  };
  const evidence = {
    onAssets,
    withPage: [],
    withPerson: [],
    withKeyword: [],
    entries: [],
    ...found,
  };
  return assessRisk(query, evidence, NOW, corrects);
}
const fired = (...given) => assess(...given).map(({ severity, rule }) => `${severity} ${rule}`);
const reason = (rule, ...given) =>
  assess(...given).find(finding => finding.rule === rule).wording.en;

test('a first sale by the owner raises nothing', () => {
  expect(fired(sale(1, 2))).toEqual([]);
});

describe('an earlier notarized sale', () => {
  test('names the earlier seller who sells again', () => {
    expect(fired(sale(1, 3), [deed(sale(1, 2))])).toEqual([
      'high earlier_sale',
      'high not_last_owner',
    ]);
    expect(reason('earlier_sale', sale(1, 3), [deed(sale(1, 2))])).toBe(
      'ĐẶNG VĂN ĐỨC is the earlier seller, selling again. This asset was already transferred by a notarized deed (Sale of land or a house, no. T1/2026/000001, 05/01/2026, VPCC Mẫu).',
    );
  });

  test('names the earlier buyer who resells', () => {
    expect(fired(sale(2, 3), [deed(sale(1, 2))])).toEqual(['high earlier_sale']);
    expect(reason('earlier_sale', sale(2, 3), [deed(sale(1, 2))])).toContain(
      'VŨ THỊ HOÀ is the earlier buyer, reselling',
    );
  });

  test('fires before the clerk has set the capacities, and stays the same warning after', () => {
    const earlier = [deed(sale(1, 2))];
    const bare = sale(2, 3, { transaction: null, people: [person(2, null), person(3, null)] });
    expect(assess(bare, earlier).map(identityOf)).toEqual(
      assess(sale(2, 3), earlier).map(identityOf),
    );
    expect(fired(bare, earlier)).toEqual(['high earlier_sale']);
  });

  test('never names a person of the other case', () => {
    expect(
      JSON.stringify(assess(sale(1, 3), [deed(sale(1, 2))]).map(f => f.wording)),
    ).not.toContain('HOÀ');
  });

  test.each([
    ['of another asset', deed(sale(1, 2, { assets: [OTHER_LAND] }))],
    ['that was cancelled', open(sale(1, 2), 'cancelled')],
    [
      'that sold a vehicle, with the title among its pages',
      deed(sale(1, 2, { transaction: 'vehicle_sale' })),
    ],
    ['that was a lease', deed(sale(1, 2, { transaction: 'lease' }))],
    [
      'that was a certified copy of the title',
      open(sale(1, 2, { nature: 'certification' }), 'awaiting_signatures'),
    ],
  ])('is not a case %s', (_, record) => {
    expect(fired(sale(1, 3), [record])).toEqual([]);
  });

  test('does not concern a certified copy of the title', () => {
    expect(
      fired(sale(1, 3, { nature: 'certification' }), [deed(sale(1, 2))]).filter(f =>
        f.startsWith('high'),
      ),
    ).toEqual([]);
  });

  test('is not the deed that the case corrects, nor an earlier correction of it', () => {
    const original = deed(sale(1, 2), 20);
    const correction = deed(sale(1, 2), 10, { correctsCaseId: original.id });
    expect(fired(sale(1, 2), [original, correction], { corrects: correction.id })).toEqual([]);
  });
});

describe('the last known owner', () => {
  test('is missed when a stranger sells', () => {
    expect(fired(sale(3, 4), [deed(sale(1, 2))])).toEqual(['high not_last_owner']);
  });

  test('is the buyer of the newest deed', () => {
    const history = [deed(sale(1, 2), 900), deed(sale(2, 3), 400)];
    expect(fired(sale(2, 4), history)).toContain('high not_last_owner');
    expect(fired(sale(3, 4), history)).not.toContain('high not_last_owner');
  });

  test('does not change when an older deed is corrected', () => {
    const first = deed(sale(1, 2), 900);
    const history = [
      first,
      deed(sale(2, 3), 400),
      deed(sale(1, 2), 5, { correctsCaseId: first.id }),
    ];
    expect(fired(sale(3, 4), history)).toEqual(['high earlier_sale']);
  });

  test('may be joined by a spouse, but may not leave out a co-owner', () => {
    const couple = capacity => [person(2, capacity), person(3, capacity)];
    const together = sale(2, 4, { people: [...couple('seller'), person(4, 'buyer')] });
    expect(fired(together, [deed(sale(1, 2))])).not.toContain('high not_last_owner');
    const boughtTogether = deed(sale(1, 2, { people: [person(1, 'seller'), ...couple('buyer')] }));
    expect(reason('not_last_owner', sale(2, 4), [boughtTogether])).toContain(
      'a co-owner is missing',
    );
  });
});

describe('the owner on the title', () => {
  const titled = (name, id, sure = true) =>
    sale(3, 4, {
      titleOwners: [
        { fullName: name && { value: name, sure }, idNumber: id && { value: id, sure } },
      ],
    });

  test.each([
    ['another person', titled('ĐẶNG VĂN ĐỨC', null), 'is not the owner on the title'],
    ['Hưng where the seller is Hùng', titled('LÊ VĂN HƯNG', null), 'names LÊ VĂN HƯNG'],
    ['a namesake', titled('LÊ VĂN HÙNG', '000080999999'), 'a different ID number'],
    ['the buyer', titled('HỒ THỊ MAI', '000080000004'), 'is not the owner on the title'],
  ])('fires for %s', (_, subject, words) => {
    expect(fired(subject)).toEqual(['high not_title_owner']);
    expect(reason('not_title_owner', subject)).toContain(words);
  });

  test.each([
    ['the same name in small letters', titled('Lê Văn Hùng', null)],
    ['the same ID number under a misread name', titled('LE VAN HUNC', '000080000003')],
    ['the same name with an old 9-digit number', titled('LÊ VĂN HÙNG', '012345678')],
    [
      'a doubtful reading that differs in an accent and a digit',
      titled('LÊ VĂN HƯNG', '000080000008', false),
    ],
  ])('does not fire for %s', (_, subject) => {
    expect(fired(subject)).toEqual([]);
  });

  test('fires when a second owner stays away', () => {
    const titleOwners = [3, 1].map(n => ({
      fullName: { value: NAMES[n], sure: true },
      idNumber: null,
    }));
    expect(reason('not_title_owner', sale(3, 4, { titleOwners }))).toContain(
      'also names ĐẶNG VĂN ĐỨC',
    );
  });
});

describe('in place of a sale', () => {
  const between = (transaction, sides) => (from, to, changes) =>
    sale(from, to, {
      transaction,
      people: [person(from, sides[0]), person(to, sides[1])],
      ...changes,
    });
  const power = between('power_of_attorney', ['principal', 'attorney']);
  const gift = between('gift', ['donor', 'donee']);

  test.each([
    ['a gift', gift],
    ['a power of attorney', power],
  ])('%s by someone who is not the owner is caught too', (_, given) => {
    const sold = [deed(sale(1, 2))];
    expect(fired(given(3, 4), sold)).toEqual(['high not_last_owner']);
    expect(reason('earlier_sale', given(1, 4), sold)).toContain('disposing of it again');
    const titleOwners = [{ fullName: { value: NAMES[2], sure: true }, idNumber: null }];
    expect(fired(given(3, 4, { titleOwners }))).toEqual(['high not_title_owner']);
    expect(fired(given(2, 4, { titleOwners }))).toEqual([]);
  });

  test('an earlier power of attorney warns until the asset has changed hands', () => {
    const given = deed(power(1, 4), 500);
    expect(fired(sale(1, 2), [given])).toEqual(['medium earlier_power']);
    expect(fired(sale(2, 3), [given, deed(sale(1, 2), 400)])).toEqual(['high earlier_sale']);
  });
});

test('a mortgage warns once it is notarized', () => {
  const mortgage = sale(1, 4, {
    transaction: 'mortgage',
    people: [person(1, 'mortgagor'), person(4, 'mortgagee')],
  });
  expect(fired(sale(1, 2), [deed(mortgage)])).toEqual(['high earlier_mortgage']);
  expect(fired(sale(1, 2), [open(mortgage)])).toEqual(['medium open_case']);
});

test.each([
  ['awaiting_signatures', ['high signing_elsewhere']],
  ['submitted', ['medium open_case']],
  ['returned', ['medium open_case']],
  ['cancelled', []],
])('another case on the asset that is %s raises %j', (status, expected) => {
  expect(fired(sale(1, 2), [open(sale(1, 3), status)])).toEqual(expected);
});

test('a lone seller needs a marital statement, and a couple or a lessor does not', () => {
  const unstated = changes => fired(sale(1, 2, { maritalStated: false, ...changes }));
  expect(unstated()).toEqual(['medium lone_seller']);
  expect(
    unstated({ people: [person(1, 'seller'), person(3, 'seller'), person(2, 'buyer')] }),
  ).toEqual([]);
  expect(
    unstated({ transaction: 'lease', people: [person(1, 'lessor'), person(2, 'lessee')] }),
  ).toEqual([]);
});

test('a resale is quick up to 90 days', () => {
  expect(fired(sale(2, 3), [deed(sale(1, 2), 90)])).toContain('medium quick_resale');
  expect(fired(sale(2, 3), [deed(sale(1, 2), 91)])).not.toContain('medium quick_resale');
});

test('a price is far below the last under 70%, unless only a part is sold', () => {
  const at = (priceVnd, earlier = sale(1, 2)) => fired(sale(2, 3, { priceVnd }), [deed(earlier)]);
  expect(at(1_399_999_999)).toContain('medium low_price');
  expect(at(1_400_000_000)).not.toContain('medium low_price');
  expect(at(null)).not.toContain('medium low_price');
  expect(at(900_000_000, sale(1, 2, { assets: [LAND, OTHER_LAND] }))).not.toContain(
    'medium low_price',
  );
});

test('hits by page, person and keyword are told once for each case', () => {
  const record = open(sale(3, 4, { assets: [] }));
  const found = {
    withPage: [record],
    withPerson: [{ term: '000080000003', record }],
    withKeyword: [
      { term: 'le van hung', record },
      { term: 'Lê Văn Hùng', record },
    ],
  };
  expect(fired(sale(1, 2), [], found)).toEqual([
    'medium same_page',
    'low person_hit',
    'low keyword_hit',
  ]);
});

test('a search without a case lists the deeds on an asset and accuses nobody', () => {
  const history = [deed(sale(1, 2))];
  const looked = n => person(n, null, { isParty: false, fullName: null, dateOfBirth: null });
  expect(fired(search([]), history)).toEqual(['low earlier_deed']);
  expect(fired(search([looked(3)]), history)).toEqual(['low earlier_deed']);
  expect(fired(search([looked(1)]), history)).toEqual(['high earlier_sale']);
});

test.each([
  ['000080000001', '1980-05-17', []],
  ['000301000001', '2001-12-31', []],
  ['000080000001', '1981-05-17', ['low id_birth_year']],
  ['000001000001', '2001-12-31', ['low id_birth_year']],
])('the ID number %s with birth on %s raises %j', (idNumber, dateOfBirth, expected) => {
  expect(fired(sale(1, 2, { people: [person(1, 'seller', { idNumber, dateOfBirth })] }))).toEqual(
    expected,
  );
});

describe('the blocked list', () => {
  const listed = (changes, keywords = []) => {
    const entry = {
      id: 'entry',
      kind: 'caution',
      issuer: 'TAND Mẫu',
      reference: '12/QĐ',
      issuedOn: '2026-12-01',
      assetIds: [],
      idNumber: null,
      fullName: null,
      note: null,
      ...changes,
    };
    return fired(sale(1, 2), [], { entries: [entry], keywords });
  };

  test('matches by asset, ID number, a name alone, or a keyword', () => {
    expect(listed({ assetIds: ['aa 0000 0001'] })).toEqual(['high caution']);
    expect(listed({ kind: 'block', idNumber: '000080000002' })).toEqual(['high official_block']);
    expect(listed({ fullName: 'Vũ Thị Hòa' })).toEqual(['high caution']);
    expect(listed({ fullName: 'X', note: 'Phôi giả ở Đông Ngạc' }, ['phoi gia'])).toEqual([
      'high caution',
    ]);
  });

  test('an official block that shares only a name with the case is a caution', () => {
    expect(listed({ kind: 'block', assetIds: ['AA00000002'], fullName: 'Vũ Thị Hòa' })).toEqual([
      'high caution',
    ]);
  });

  test('passes over another asset, and a namesake with another ID number', () => {
    expect(listed({ assetIds: ['AA00000002'] })).toEqual([]);
    expect(listed({ fullName: 'Vũ Thị Hòa', idNumber: '000080999999' })).toEqual([]);
  });

  test('an entry holds through its last day', () => {
    expect(entryState({ endsOn: '2027-01-06', released: false }, '2027-01-06')).toBe('in_force');
    expect(entryState({ endsOn: '2027-01-05', released: false }, '2027-01-06')).toBe('expired');
    expect(entryState({ endsOn: null, released: true }, '2027-01-06')).toBe('released');
  });
});

test('a case has at most 30 keywords', () => {
  expect(keywordsOf([Array.from({ length: 50 }, (_, n) => `từ${n}`).join(' ')])).toHaveLength(30);
});
