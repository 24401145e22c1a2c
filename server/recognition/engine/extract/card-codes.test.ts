import { expect, test } from 'vitest';
import { parseCardMrz, parseCardQr } from './card-codes';

const ZONE = [
  'IDVNM0782535811000078253581<<1',
  '7811171M3811173VNM<<<<<<<<<<<6',
  'HUYNH<<THE<DUNG<<<<<<<<<<<<<<<',
];
const values = fields => fields && Object.fromEntries(fields.map(({ key, value }) => [key, value]));

test("a card's QR code gives its holder", () => {
  expect(
    values(parseCardQr('000185000002||Võ Thị Lan|02041985|Nữ|5 Kim Mã, Hà Nội|17072025||||')),
  ).toEqual({
    idNumber: '000185000002',
    fullName: 'Võ Thị Lan',
    dateOfBirth: '1985-04-02',
    sex: 'female',
    address: '5 Kim Mã, Hà Nội',
    issuedOn: '2025-07-17',
  });
});

test.each([
  '',
  'https://example.com',
  '123||Võ Thị Lan|02041985',
  '000185000002||Võ Thị Lan|31021985',
])('the code "%s" is not a card\'s', text => expect(parseCardQr(text)).toBeNull());

test('the zone is put together from imperfect readings', () => {
  const readings = [
    'HUNH<<THE<DUNG<<<<',
    '7811171M811173VNM<<<6',
    '1DVNMO782535811000078253581<1',
    '7811171WM3811173VNM<<<<',
    ZONE[2],
  ];
  expect(values(parseCardMrz(readings))).toEqual({
    idNumber: '000078253581',
    dateOfBirth: '1978-11-17',
    sex: 'male',
    expiresOn: '2038-11-17',
    fullName: 'HUYNH THE DUNG',
  });
});

test('a zone with any one digit misread gives nothing', () => {
  const text = ZONE.join('\n');
  for (const { 0: digit, index } of text.matchAll(/\d/g)) {
    const misread = text.slice(0, index) + ((Number(digit) + 1) % 10) + text.slice(index + 1);
    expect(parseCardMrz(misread.split('\n')), misread).toBeNull();
  }
});
