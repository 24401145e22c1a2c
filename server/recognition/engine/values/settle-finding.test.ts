import fc from 'fast-check';
import { expect, test } from 'vitest';
import { numberInWords } from '../../../drafting/in-words';
import { readTyped, typedPage } from '../testing/typed-page';
import { amountInWords } from './number-words';
import { settleFinding } from './settle-finding';
import { fold, isSyllable } from './spelling';

async function read(line, key, misread?) {
  const { values, trust } = await readTyped(`HỢP ĐỒNG MUA BÁN\nBên A:\n${line}`, misread);
  return [values[key], trust[key] >= 0.85 ? 'sure' : 'unsure'];
}
const byPaddle = text => (printed, reader) => (reader === 'paddle' ? text : printed);

test('digits are sure only when both readers give them', async () => {
  const line = 'Ông Lê Văn An, CCCD 000080000001';
  expect(await read(line, 'seller.idNumber')).toEqual(['000080000001', 'sure']);
  expect(await read(line, 'seller.idNumber', byPaddle('000080000007'))).toEqual([
    '000080000007',
    'unsure',
  ]);
  expect(await read(line, 'seller.idNumber', byPaddle(''))).toEqual(['000080000001', 'unsure']);
});

test('the amount in words settles a price, or casts doubt on it', async () => {
  const line = words => `Giá bán: 1.500.000.000 đồng (bằng chữ: ${words} đồng)`;
  expect(await read(line('một tỷ năm trăm triệu'), 'priceVnd', byPaddle(''))).toEqual([
    '1500000000',
    'sure',
  ]);
  expect(await read(line('một tỷ sáu trăm triệu'), 'priceVnd')).toEqual(['1500000000', 'unsure']);
});

test('a D that one reading takes for Đ is unsure', async () => {
  const misread = (printed, reader, view) =>
    reader === 'tesseract' && view ? 'CĐ 123456' : printed;
  expect(await read('Giấy chứng nhận số CD 123456', 'land.serial', misread)).toEqual([
    'CĐ123456',
    'unsure',
  ]);
});

test.each([
  ['HỖ XUÂN NGHĨA', 'HỒ XUÂN NGHĨA', 'sure'],
  ['IRỊNH XUÂẦN NGHĨA', 'TRỊNH XUÂN NGHĨA', 'unsure'],
  ['NGUYÊN VĂN HÒA', 'NGUYỄN VĂN HÒA', 'sure'],
  ['Lê Văn Hoà', 'Lê Văn Hoà', 'sure'],
  ['LÊ THỊ HÃNG', 'LÊ THỊ HẰNG', 'unsure'],
  ['LÊ VĂN HIẾN', 'LÊ VĂN HIẾN', 'unsure'],
  ['Lê Thị Bưởi', 'Lê Thị Bưởi', 'unsure'],
])('a name read as %s is %s, and %s', async (printed, value, trust) => {
  expect(await read(`Ông ${printed}, CCCD 000080000001`, 'seller.fullName')).toEqual([
    value,
    trust,
  ]);
});

test('a name whose readings differ in an accent is unsure', async () => {
  const misread = (printed, _, view) => (view ? 'Lê Văn Hưng' : printed);
  expect(await read('Ông Lê Văn Hùng', 'seller.fullName', misread)).toEqual([
    'Lê Văn Hùng',
    'unsure',
  ]);
});

test("a card's code gives the accents of a name, but does not hide a different name", async () => {
  const settle = printed => {
    const { tokens } = typedPage(printed);
    const reread = async (_, reader) => ({ reader, text: printed, confidence: 0.9 });
    return settleFinding(
      { key: 'fullName', shape: 'name', tokens, restated: 'Lê Văn Hiển' },
      reread,
    );
  };
  expect(await settle('LÊ VĂN HIẾN')).toEqual({ value: 'LÊ VĂN HIỂN', confidence: 0.99 });
  expect(await settle('LÊ VĂN HIỆP')).toEqual({ value: 'LÊ VĂN HIỆP', confidence: 0.4 });
});

test('every amount that is written in words is read back', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 9e12 }),
      fc.integer({ min: 1, max: 99_999 }),
      (price, tenths) => {
        expect(amountInWords(fold(`đồng (${numberInWords(price)} đồng)`))).toBe(price);
        expect(amountInWords(fold(`m2 (${numberInWords(tenths / 10)} mét vuông)`))).toBe(
          tenths / 10,
        );
      },
    ),
    { seed: 3 },
  );
});

test('Vietnamese syllables are told from misreadings', () => {
  expect(
    'nghiêng Khuyến quỳnh giữa Đắk oanh thuở rượu'.split(' ').filter(word => !isSyllable(word)),
  ).toEqual([]);
  expect('viêt đừc xuâần nguyfn hỏc'.split(' ').filter(isSyllable)).toEqual([]);
});
