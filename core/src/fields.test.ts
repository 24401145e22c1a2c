import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { fieldDefinition, fieldsFor, formatFieldValue, parseFieldValue } from './fields';
import { formatPlate } from './fields/values';
import { PROVINCES, provinceOfAddress } from './formats/provinces';

describe('a value as people type it', () => {
  test.each([
    ...[
      '1.500.000.000',
      '1,500,000,000',
      '1 500 000 000 VNĐ',
      '1500000000đ',
      '1,5 tỷ',
      '1.5 tỉ đồng',
    ]
      .concat('1 tỷ 500 triệu', '1500tr', '１５００００００００ ₫', '1.500.000.000 đồng chẵn')
      .map(typed => ['priceVnd', typed, '1500000000']),
    ['priceVnd', '2,35 tỷ', '2350000000'],
    ['land.areaM2', '85,5 m²', '85.5'],
    ['land.areaM2', '85.50m2', '85.5'],
    ['land.areaM2', '1.250', '1250'],
    ['land2.areaM2', '1.250,75 mét vuông', '1250.75'],
    ['land.areaM2', '1,250.75', '1250.75'],
    ['termMonths', '2 năm 6 tháng', '30'],
    ...[
      '5/3/2027',
      '05-03-2027',
      '05.03.2027',
      '05032027',
      'Ngày 5 tháng 3 năm 2027',
      '2027-03-05',
    ].map(typed => ['handoverOn', typed, '2027-03-05']),
    ['land.serial', 'cÐ 341 615', 'CĐ341615'],
    ['land.parcel', 'số 0125a', '125A'],
    ['land.parcel', 'Thửa đất số 12.', '12'],
    ['land.parcel', '12 và 13', '12,13'],
    ['land.sheet', 'tờ bản đồ số 07', '7'],
    ['vehicle.plate', '29-b1 123.45', '29B112345'],
    ['vehicle.chassis', 'rl4-bt9f3 0123', 'RL4BT9F30123'],
    ['vehicle.kind', 'o to', 'car'],
    ['owner2.fullName', '  đặng  văn đức'.normalize('NFD'), 'ĐẶNG VĂN ĐỨC'],
    ['owner.idNumber', '012 345 678', '012345678'],
    ['card2.sex', 'Nữ', 'female'],
    ['furtherTerms', 'một\r\nhai', 'một\nhai'],
  ])('%s: %s', (key, typed, value) => {
    expect(parseFieldValue(key, typed)).toEqual({ ok: true, value });
  });

  test.each([
    ['priceVnd', '1.500 tỷ', 'field_money_ambiguous'],
    ['priceVnd', '1 tỷ 5', 'field_money_ambiguous'],
    ...[
      '1.5',
      '1.50.000',
      '-5',
      '0',
      '5 triệu 1 tỷ',
      '100 USD',
      '1e9',
      '9'.repeat(16),
      '1 constructor',
    ].map(typed => ['priceVnd', typed, 'field_money_invalid']),
    ['land.areaM2', '1,250', 'field_area_ambiguous'],
    ['land.areaM2', '2 ha', 'field_area_invalid'],
    ['land.areaM2', '0.001', 'field_area_invalid'],
    ['handoverOn', '5/3/27', 'field_day_ambiguous'],
    ['handoverOn', '29/02/2027', 'field_day_invalid'],
    ['handoverOn', '03/25/2027', 'field_day_invalid'],
    ['handoverOn', 'mai', 'field_day_invalid'],
    ['land.serial', '341615', 'field_serial_invalid'],
    ['land.parcel', '12 13', 'field_number_invalid'],
    ['vehicle.plate', 'ABC', 'field_plate_invalid'],
    ['land.address', 'x'.repeat(401), 'too_long'],
    ...['land1.serial', 'land.plate', 'constructor', 'land.toString'].map(key => [
      key,
      '1',
      'field_unknown',
    ]),
  ])('%s: %s is refused as %s', (key, typed, code) => {
    expect(parseFieldValue(key, typed)).toEqual({ ok: false, code });
  });

  test('reads back as itself, from its stored form and from the form that is shown', () => {
    const stored = fc.oneof(
      fc.integer({ min: 1, max: 1e14 }).map(vnd => ['priceVnd', String(vnd)]),
      fc.integer({ min: 1, max: 1e9 }).map(hundredths => ['land.areaM2', String(hundredths / 100)]),
      fc
        .integer({ min: 0, max: 40_000 })
        .map(days => ['handoverOn', new Date(days * 864e5).toISOString().slice(0, 10)]),
      fc.stringMatching(/^\d\d[A-Z]{1,2}\d{4,6}$/).map(plate => ['vehicle.plate', plate]),
    );
    fc.assert(
      fc.property(stored, fc.constantFrom('vi', 'en'), ([key, value], language) => {
        for (const text of [value, formatFieldValue(key, value, language)]) {
          expect(parseFieldValue(key, text)).toEqual({ ok: true, value });
        }
      }),
      { seed: 5, numRuns: 400 },
    );
  });
});

test('values are shown as papers print them, and a garbled reading as it is', () => {
  expect(formatFieldValue('priceVnd', '1500000000')).toBe('1.500.000.000 đồng');
  expect(formatFieldValue('land.areaM2', '1250.5')).toBe('1.250,5 m²');
  expect(formatFieldValue('priceVnd', '15OO')).toBe('15OO');
  expect(formatPlate('29B112345')).toBe('29-B1 123.45');
  expect(formatPlate('29B12345', 'car')).toBe('29B-123.45');
  expect(formatPlate('29B12345', 'motorcycle')).toBe('29-B1 2345');
});

test('a second parcel, a witness and a correction each add the fields that they need', () => {
  const required = contents =>
    fieldsFor('land_sale', contents).flatMap(f => (f.required ? f.key : []));
  expect(required({})).toEqual([
    'land.serial',
    'land.parcel',
    'land.sheet',
    'land.areaM2',
    'land.address',
    'priceVnd',
  ]);
  expect(
    required({ keys: ['land.sheet', 'land2.parcel'], capacities: ['witness'], isCorrection: true }),
  ).toEqual(expect.arrayContaining(['land.serial', 'land2.serial', 'witnessReason', 'correction']));
  expect(fieldDefinition('land2.serial').fullLabel.en).toBe('Certificate serial (Land 2)');
});

describe('the province of an address', () => {
  test('is found by each of the 34 names and the 29 that they absorbed', () => {
    expect(PROVINCES).toHaveLength(34);
    expect(
      PROVINCES.flatMap(p => p.formerNames).filter(name => name !== 'Thừa Thiên Huế'),
    ).toHaveLength(29);
    for (const { code, name, formerNames } of PROVINCES) {
      for (const each of [name, ...formerNames]) {
        expect(provinceOfAddress(`Thôn 3, xã Mẫu, tỉnh ${each}`)?.code, each).toBe(code);
      }
    }
  });

  test.each([
    ['12 Điện Biên Phủ, TP.HCM', '79'],
    ['xa mau, tinh hoà bình, Việt Nam.', '25'],
    ['Đường Hà Nội, thành phố Huế', '46'],
    ['xã Mẫu, tỉnh Hà Tây (nay là thành phố Hà Nội)', '01'],
    ['xã Mẫu, tỉnh Bình Dương (cũ)', '79'],
    ['xã Tân Hội, huyện Đan Phượng, Hà Nội', '01'],
    ['xã Đặng Xá Hà Nội', '01'],
    ['huyen nho quan - ninh binh', '37'],
    ['TP Hải Dương, Hải Dương', '31'],
    ['xã Mẫu, Hà Nội, 100000, Việt Nam', '01'],
    ['5 phố Huế', undefined],
    ['thon 2 xa hoa binh', undefined],
    ['Thôn 2, xã Hòa Bình', undefined],
    ['Hà Nội, thôn 2', undefined],
  ])('%s', (address, code) => {
    expect(provinceOfAddress(address)?.code).toBe(code);
  });
});
