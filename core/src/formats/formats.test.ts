import { describe, expect, it } from 'vitest';
import { vietnamDay, vietnamYear } from '../time';
import { parseIdNumber, parsePhone } from './person';
import { cleanLine, foldAccents, nameKey } from './text';

describe('phone numbers', () => {
  it.each([
    '0912345678',
    '+84 912 345 678',
    '+84 (0) 912 345 678',
    '0084912345678',
    '84912345678',
    '0912.345.678',
    '0912-345-678',
    '\u202a０９１２\u00a0345 678\u202c',
  ])('reads %s', typed => expect(parsePhone(typed)).toBe('0912345678'));

  it('does not take the 84 of 084 for a country code', () => {
    expect(parsePhone('0841234567')).toBe('0841234567');
  });

  it.each(['912345678', '09123456789', '+1 912 345 678', '091234567x', ''])('refuses "%s"', typed =>
    expect(parsePhone(typed)).toBeNull(),
  );
});

it('reads an ID number with spaces, and refuses an old nine-digit one', () => {
  expect(parseIdNumber(' 000 078 253 581 ')).toBe('000078253581');
  expect(parseIdNumber('123456789')).toBeNull();
});

describe('names', () => {
  it.each([
    ['Vũ Thị Hòa', 'VŨ  THỊ HOÀ'],
    ['Thúy Khỏe', 'thuý khoẻ'],
    ['Đặng Văn Đức', 'Ðặng Văn Ðức'.normalize('NFD')],
  ])('%s is %s', (one, other) => expect(nameKey(one)).toBe(nameKey(other)));

  it('keeps Hùng and Hưng apart, except in search', () => {
    expect(nameKey('Hùng')).not.toBe(nameKey('Hưng'));
    expect(foldAccents('Đặng Hưng')).toBe('dang hung');
  });

  it('are stored composed, without invisible characters', () => {
    expect(cleanLine(' Ho\u0300a\u200b\t\nAn\0 ')).toBe('Hòa An');
  });
});

it('turns the day and the year at 17:00 UTC', () => {
  expect(vietnamDay(new Date('2026-12-31T16:59:59.999Z'))).toBe('2026-12-31');
  expect(vietnamYear(new Date('2026-12-31T17:00:00Z'))).toBe(2027);
});
