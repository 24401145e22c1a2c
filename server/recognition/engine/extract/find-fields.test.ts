import { assetsOf } from '@notary/core/formats/assets';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readTyped } from '../testing/typed-page';

const SALE = 'HỢP ĐỒNG CHUYỂN NHƯỢNG QUYỀN SỬ DỤNG ĐẤT';
const CERTIFICATE = 'GIẤY CHỨNG NHẬN\nQUYỀN SỬ DỤNG ĐẤT';
const valuesOf = async text => (await readTyped(text)).values;

describe('parties', () => {
  const parties = {
    'seller.fullName': 'Trần Văn Nam',
    'seller.idNumber': '000080000001',
    'buyer.fullName': 'Võ Thị Lan',
    'buyer.idNumber': '000185000002',
  };

  test.each(
    Object.entries({
      'under headings': `BÊN BÁN:\nÔng: Trần Văn Nam\nCCCD số: 000080000001\nBÊN MUA:\nBà: Võ Thị Lan\nCăn cước: 000185000002`,
      'under misread headings': `BỀN CHUYỀN NHƯƠNG\nÔng Trần Văn Nam, CCCD 000080000001\nBệênB:\nBà Võ Thị Lan, CCCD 000185000002`,
      'side by side': `BÊN BÁN | BÊN MUA\nÔng Trần Văn Nam | Bà Võ Thị Lan\nCCCD 000080000001 | CCCD 000185000002`,
      'in a table': `Bên bán | Trần Văn Nam\nSố CCCD | 000080000001\nBên mua | Võ Thị Lan\nSố CCCD | 000185000002`,
      'with the role after the person': `Ông Trần Văn Nam, CCCD 000080000001 (gọi là bên bán) và bà Võ Thị\nLan, số định danh 000 185 000 002 (gọi là bên mua).`,
      'with A as the buyer': `Bên A (bên mua):\nBà Võ Thị Lan, CCCD 000185000002\nBên B (bên bán):\nÔng Trần Văn Nam, CCCD 000080000001`,
      'with B as the one who sells': `Bên A: Bà Võ Thị Lan, CCCD 000185000002\nBên B: Ông Trần Văn Nam, CCCD 000080000001\nBên B đồng ý bán cho Bên A căn nhà.`,
      'before someone in a role of another name': `Bên bán: ông Trần Văn Nam, CCCD 000080000001\nBên mua: bà Võ Thị Lan, CCCD 000185000002\nNgười bảo lãnh: ông Lê Văn Tám, CCCD 000070000003`,
      'among witnesses, streets, old numbers and accounts': `Bên A: Ông Trần Văn Nam, CMND 000111222, CCCD 000080000001
      Trú tại: 12 Bà Triệu, quận Hai Bà Trưng, Hà Nội
      Bên B: Bà Võ Thị Lan, tài khoản 000999888777, CCCD 000185000002
      Người làm chứng: ông Lê Văn Tám, CCCD 000070000003`,
    }),
  )('are found %s', async (_, text) => {
    expect(await valuesOf(`${SALE}\n${text}`)).toEqual(parties);
  });

  test('all come out when there are several, and once each', async () => {
    const values = await valuesOf(`${SALE}
      Bên A: ông Trần Văn Nam, CCCD 000080000001 và vợ là bà Lê Thị Hoa, CCCD 000182000004
      Bên B: bà Võ Thị Lan, CCCD 000185000002
      Ông Trần Văn Nam đã đọc lại hợp đồng.`);
    expect(values).toEqual({
      ...parties,
      'seller2.fullName': 'Lê Thị Hoa',
      'seller2.idNumber': '000182000004',
    });
  });

  test('a number that could belong to either of two people is marked unsure', async () => {
    const { trust } = await readTyped(
      `${SALE}\nBên A: ông Trần Văn Nam và bà Lê Thị Hoa, CCCD 000080000001 và 000182000004`,
    );
    expect(trust['seller2.idNumber']).toBeLessThan(0.85);
  });
});

describe('land', () => {
  test("the parcel's address, serial and area are told from their look-alikes", async () => {
    const values = await valuesOf(`${CERTIFICATE}
      Ông: LÊ VĂN AN, CMND số 000111222
      Địa chỉ: 5 Kim Mã, phường Ba Đình, Hà Nội
      a) Thừa đất số: 128, tờ bán đồ số: 38
      b) Địa chỉ: Thôn Hạ, xã Hòa Bình, tỉnh Phú
      Thọ
      Diện tích xây dựng: 60 m2
      c) Diện tích: 1.280,5 m2
      CHI NHÁNH VĂN PHÒNG ĐĂNG KÝ ĐẤT ĐAI
      Số vào sổ cấp GCN: CH 004512 | CĐ 047261`);
    expect(values).toEqual({
      'owner.fullName': 'LÊ VĂN AN',
      'owner.idNumber': '000111222',
      'land.serial': 'CĐ047261',
      'land.parcel': '128',
      'land.sheet': '38',
      'land.areaM2': '1280.5',
      'land.address': 'Thôn Hạ, xã Hòa Bình, tỉnh Phú Thọ',
    });
  });

  test('an owner is unsure when the changes name someone else', async () => {
    const { values, trust } = await readTyped(`${CERTIFICATE}
      Ông: LÊ VĂN AN, CMND số 000111222
      Những thay đổi sau khi cấp giấy chứng nhận
      Chuyển nhượng cho bà Võ Thị Lan, CCCD 000185000002`);
    expect(Object.keys(values)).toEqual(['owner.fullName', 'owner.idNumber']);
    expect(trust['owner.fullName']).toBeLessThan(0.85);
  });
});

describe('several assets on one page', () => {
  const IN = 'địa chỉ: Thôn Hạ, xã Hòa Bình, tỉnh Phú Thọ';
  const searched = values =>
    assetsOf(Object.entries(values).map(([key, value]) => ({ key, value }))).map(({ keys }) =>
      keys.join(' '),
    );
  const parcels = (...places) => places.map(place => `parcel:hoabinh/${place}`);

  test.each([
    [
      'in paragraphs',
      `Thửa đất số 12, tờ bản đồ số 5, ${IN}.\nThửa đất số 13, tờ bản đồ số 6, ${IN}.`,
      parcels('5/12', '6/13'),
    ],
    [
      'with the sheet first',
      `Tờ bản đồ số 5, thửa số 12; tờ bản đồ số 6, thửa số 13; ${IN}`,
      parcels('5/12', '6/13'),
    ],
    [
      'in a list',
      `Thửa đất số 12, 13 và 14, tờ bản đồ số 5, ${IN}`,
      parcels('5/12', '5/13', '5/14'),
    ],
    [
      'in a list that ends a line',
      `Thửa số: 12, 13\nTờ bản đồ số: 5, ${IN}`,
      parcels('5/12', '5/13'),
    ],
    [
      'in rows',
      `Thửa số | Tờ bản đồ số\n12 | 5\n13 | 6\nThửa đất có ${IN}`,
      parcels('5/12', '6/13'),
    ],
    [
      'in columns',
      `Thửa số | 12 | 13\nTờ bản đồ số | 5 | 6\nThửa đất có ${IN}`,
      parcels('5/12', '6/13'),
    ],
    ['of one number', `Thửa số 12, tờ số 5 và thửa số 12, tờ số 6, ${IN}`, parcels('5/12', '6/12')],
    [
      'that are named again',
      `Thửa số 12, tờ số 5 và thửa số 13, tờ số 6, ${IN}.\nGiao thửa số 13 trước.`,
      parcels('5/12', '6/13'),
    ],
    [
      'with plates',
      'Xe Honda biển số 29-B1 123.45 và 29-B1 678.90',
      ['plate:29b112345', 'plate:29b167890'],
    ],
    [
      'without plates',
      'Số khung: RL4BT9F30K1234567\nSố khung: RL4BT9F30K7654321',
      ['chassis:rl4bt9f30k1234567', 'chassis:rl4bt9f30k7654321'],
    ],
  ])('%s all reach the risk check, and are marked unsure', async (_, text, keys) => {
    const { values, trust } = await readTyped(`${SALE}\n${text}`);
    expect(searched(values)).toEqual(keys);
    expect(Math.max(...Object.values(trust))).toBeLessThan(0.85);
  });

  test('each has its own area', async () => {
    const text = 'Thửa đất số 12, diện tích 80 m2\nThửa đất số 13, diện tích 95 m2';
    const values = await valuesOf(`${CERTIFICATE}\n${text}`);
    expect(values).toMatchObject({ 'land.areaM2': '80', 'land2.areaM2': '95' });
  });

  test('may be land and a vehicle', async () => {
    const text = `Thửa số 12, tờ số 5, ${IN}.\nXe Toyota biển số 30A-123.45`;
    expect(searched(await valuesOf(`${SALE}\n${text}`))).toEqual([
      ...parcels('5/12'),
      'plate:30a12345',
    ]);
  });

  test.each([
    'Thửa số 12, 80 m2',
    'Thửa số 12, giáp thửa số 13',
    'Thửa số 12\nĐịa chỉ thửa đất: Số 33 Kim Mã',
    'Thửa số 12.\nGiao thửa số 12',
  ])('are not seen in "%s"', async text => {
    const { values, trust } = await readTyped(`${SALE}\n${text}`);
    expect(values['land2.parcel']).toBeUndefined();
    expect(trust['land.parcel']).toBeGreaterThanOrEqual(0.85);
  });
});

describe('the kind of vehicle', () => {
  const read = (text, misread?) => readTyped(`ĐĂNG KÝ XE\n${text}`, misread);

  test.each([
    ['29B-123.45', 'car'],
    ['29-B1 2345', 'motorcycle'],
    ['29B1-2345', 'motorcycle'],
    ['29B1-123.45', 'motorcycle'],
    ['29-AB 123.45', 'motorcycle'],
    ['29B-2345', 'car'],
    ['29B12345', undefined],
    ['29LD-123.45', undefined],
  ])('of the plate %s is %s', async (plate, kind) => {
    expect((await read(`Biển số: ${plate}`)).values['vehicle.kind']).toBe(kind);
  });

  test('is sure only if the readers and the words on the page agree', async () => {
    const trustIn = async (...page) => (await read(...page)).trust['vehicle.kind'];
    const shifted = (text, reader) => (reader === 'paddle' ? '29-B1 2345' : text);
    expect(await trustIn('Xe ô tô, biển số: 29B-123.45')).toBeGreaterThanOrEqual(0.85);
    expect(await trustIn('Xe mô tô, biển số: 29B-123.45')).toBeLessThan(0.85);
    expect(await trustIn('Biển số: 29B-123.45', shifted)).toBeLessThan(0.85);
  });
});

test('a vehicle contract gives the vehicle, and the price rather than the deposit', async () => {
  const values = await valuesOf(`HỢP ĐỒNG MUA BÁN XE
    Xe Toyota biển số 30A-123.45, số máy 2NR-1234567 và số khung
    RL4BT9F30K1234567. Đặt cọc 20.000.000 đồng, giá bán 450 triệu đồng.`);
  expect(values).toEqual({
    'vehicle.plate': '30A12345',
    'vehicle.engine': '2NR1234567',
    'vehicle.chassis': 'RL4BT9F30K1234567',
    'vehicle.brand': 'TOYOTA',
    'vehicle.kind': 'car',
    priceVnd: '450000000',
  });
});

test('in a font whose a reads as o, labels still match and doubtful names are unsure', async () => {
  const { values, trust } = await readTyped(`${SALE}
    Bên bón: ông Lê Văn Tôn, CCCD 000080000001
    Bên mug: bà Võ Thị Lan, CCCD 000185000002
    Thửa đốt số 5, địa chỉ: Ấp 3, xõ An Hỏi, tỉnh Đồng Nơi`);
  expect(values).toMatchObject({
    'buyer.fullName': 'Võ Thị Lan',
    'land.address': 'Ấp 3, xã An Hải, tỉnh Đồng Nai',
  });
  expect(trust['seller.fullName']).toBeLessThan(0.85);
});

test('a price in billions and millions is read whole', async () => {
  expect(await valuesOf(`${SALE}\nGiá bán: 1 tỷ 500 triệu đồng`)).toEqual({
    priceVnd: '1500000000',
  });
});

test.each([
  ['land.areaM2', 'Thửa đất số 12, diện tích: 1,5 ha'],
  ['land.address', 'Thửa đất số 12, địa chỉ: Thôn Hạ, xã Tân An'],
  ['seller2.fullName', 'Bên A: ông Lê Văn An, CCCD 000080000001, con của bà Lê Thị Lan'],
])('%s is unsure in "%s", however well it reads', async (key, text) => {
  expect((await readTyped(`${SALE}\n${text}`)).trust[key]).toBeLessThan(0.85);
});

test('a card gives the values beside and under its labels', async () => {
  const { kind, values } = await readTyped(`CĂN CƯỚC
    Số / No.: 000185000002
    Họ và tên / Full name:
    VÕ THỊ LAN
    Ngày sinh/Date of birth: | Giới tính / Sex:
    02/04/1985 | Nữ`);
  expect(kind).toBe('id_front');
  expect(values).toEqual({
    idNumber: '000185000002',
    fullName: 'VÕ THỊ LAN',
    dateOfBirth: '1985-04-02',
    sex: 'female',
  });
});

test.each(['GIẤY CHỨNG NHẬN KẾT HÔN', 'HỢP ĐỒNG LAO ĐỘNG', 'ĐƠN ĐĂNG KÝ BIẾN ĐỘNG', 'Ghi chú'])(
  'a page headed %s gives no fields',
  async title => {
    const reading = await readTyped(
      `${title}\nÔng Trần Văn Nam, CCCD 000080000001\nThửa đất số 12, giá 1.000.000.000 đồng`,
    );
    expect(reading).toMatchObject({ kind: 'other', values: {} });
  },
);

test('no jumble of words makes extraction fail', async () => {
  const word = fc.oneof(
    fc.constantFrom(
      ...'Ông Bà: Lê Văn An, số CCCD 000080000001 thửa đất địa chỉ: xã giá 1.000.000 | \n ( . Bên A'.split(
        ' ',
      ),
    ),
    fc.string({ unit: 'grapheme', maxLength: 4 }),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(SALE, CERTIFICATE, 'CĂN CƯỚC', 'ĐĂNG KÝ XE'),
      fc.array(word, { maxLength: 40, size: 'max' }),
      async (title, words) => {
        const { trust } = await readTyped(`${title}\n${words.join(' ')}`);
        expect(Object.values(trust).every(value => value > 0 && value < 1)).toBe(true);
      },
    ),
    { seed: 3, numRuns: 60 },
  );
});
