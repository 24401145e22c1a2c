import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { bookNumber, bookOf } from './books';
import { dueDate, statutoryHolidays } from './deadline';
import { feeOf, feeOnScale } from './fee';
import { RENT_SCALE, VALUE_SCALE } from './figures';
import { retainedUntil } from './retention';
import { factsOf } from './testing/facts';

describe('the fee', () => {
  test.each([
    [49_999_999, 50_000, 40_000],
    [50e6, 100_000, 80_000],
    [100e6, 100_000, 80_000],
    [500e6, 500_000, 400_000],
    [2e9, 1_600_000, 1_400_000],
    [4e9, 2_700_000, 2_500_000],
    [8e9, 4_400_000, 4_200_000],
    [15e9, 6_700_000, 6_500_000],
    [150e9, 42_200_000, 8_000_000],
    [300e9, 70_000_000, 8_000_000],
  ])('on %i is %i for a sale and %i for a lease', (value, sale, lease) => {
    expect(feeOf(factsOf('land_sale', { priceVnd: String(value) }))).toBe(sale);
    expect(feeOf(factsOf('lease', { monthlyRentVnd: String(value), termMonths: '1' }))).toBe(lease);
  });

  test('never falls as the value rises, and is a whole number of đồng', () => {
    const value = fc.integer({ min: 1, max: 400e9 });
    fc.assert(
      fc.property(fc.constantFrom(VALUE_SCALE, RENT_SCALE), value, value, (scale, a, b) => {
        const [low, high] = [Math.min(a, b), Math.max(a, b)].map(each => feeOnScale(scale, each));
        return low <= high && Number.isInteger(low);
      }),
      { seed: 1 },
    );
  });

  test('follows the total rent, the loan and the value of a gift', () => {
    expect(feeOf(factsOf('lease', { monthlyRentVnd: '12000000', termMonths: '24' }))).toBe(230_400);
    expect(feeOf(factsOf('mortgage', { loanVnd: '800000000', valueVnd: '2000000000' }))).toBe(
      800_000,
    );
    expect(feeOf(factsOf('gift', { valueVnd: '2000000000' }))).toBe(1_600_000);
  });

  test('is flat for the other kinds, and by the page for a copy', () => {
    const kinds = ['power_of_attorney', 'declaration', 'certified_signature'];
    expect(kinds.map(kind => feeOf(factsOf(kind)))).toEqual([50_000, 40_000, 10_000]);
    const copy = pageCount => feeOf(factsOf('certified_copy', {}, { pageCount }));
    expect([1, 2, 3, 50, 500].map(copy)).toEqual([2000, 4000, 5000, 52_000, 200_000]);
  });

  test('of a correction is flat, or on the increase if it raises the value', () => {
    const corrects = { transaction: 'land_sale', sides: [], valueVnd: 100e6 };
    const raisedTo = priceVnd => feeOf(factsOf('land_sale', { priceVnd }, { corrects }));
    expect(['90000000', '100000000', '2100000000'].map(raisedTo)).toEqual([
      40_000, 40_000, 1_600_000,
    ]);
  });

  test('is not shown from a price that nobody has confirmed', () => {
    const fields = [{ key: 'priceVnd', value: '2000000000', confidence: 0.6, confirmed: false }];
    expect(feeOf(factsOf('land_sale', {}, { fields }))).toBeNull();
  });
});

describe('the due date', () => {
  const holidays = [2027, 2028].flatMap(statutoryHolidays).map(holiday => holiday.day);
  test.each([
    ['contract', '2027-01-06T09:00', false, '2027-01-08'],
    ['contract', '2027-01-07T00:30', false, '2027-01-11'],
    ['declaration', '2027-01-09T09:00', false, '2027-01-12'],
    ['contract', '2027-01-06T09:00', true, '2027-01-20'],
    ['contract', '2027-02-04T09:00', false, '2027-02-15'],
    ['contract', '2027-12-30T09:00', false, '2028-01-04'],
    ['copy_certification', '2027-01-08T15:00', false, '2027-01-08'],
    ['copy_certification', '2027-01-08T15:01', false, '2027-01-11'],
    ['signature_certification', '2027-01-09T09:00', false, '2027-01-11'],
  ])('of a %s accepted at %s in Vietnam, complex %s, is %s', (type, time, complex, due) => {
    expect(dueDate(type, new Date(`${time}+07:00`), holidays, complex)).toBe(due);
  });
});

test('a file is kept 30 years for real estate, 10 otherwise, 2 for a signature and not for a copy', () => {
  const until = (...args) => retainedUntil(factsOf(...args), new Date('2028-02-28T18:00Z'));
  expect(until('land_sale')).toBe('2058-03-01');
  expect(until('power_of_attorney', { 'land.serial': 'AA00000001' })).toBe('2058-03-01');
  expect(until('gift', { 'vehicle.plate': '30A12345' })).toBe('2038-03-01');
  expect(until('certified_signature')).toBe('2030-03-01');
  expect(until('certified_copy')).toBeNull();
});

test('each book has its own mark', () => {
  expect(bookNumber(bookOf('declaration'), 2027, 1)).toBe('01/2027/CCGDĐT');
  expect(bookNumber(bookOf('copy_certification'), 2027, 120)).toBe('120/2027/SCT/BS');
  expect(bookNumber(bookOf('signature_certification'), 2027, 9)).toBe('09/2027/SCT/CK,ĐC');
});
