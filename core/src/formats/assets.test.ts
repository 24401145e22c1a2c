import { describe, expect, test } from 'vitest';
import { assetsOf, parseAsset, sameAsset } from './assets';

const fromFields = fields =>
  assetsOf(Object.entries(fields).map(([key, value]) => ({ key, value })));
const parcelAt = (address, parcel = '12', sheet = '3') =>
  fromFields({ 'land.parcel': parcel, 'land.sheet': sheet, 'land.address': address })[0];
const same = (one, other) => sameAsset(parseAsset(one), parseAsset(other));

describe('land', () => {
  const original = parcelAt('Thôn Hạ, xã Đông Ngạc, huyện Yên Lạc, tỉnh Vĩnh Phúc');

  test.each([
    'Xã Đông Ngạc, tỉnh Phú Thọ',
    'phường Đông Ngạc, Phú Thọ',
    'P. Dong Ngac, Vinh Phuc',
    'TT Ðông Ngạc - Yên Lạc - Vĩnh Phúc',
    'Đông Ngạc, Phú Thọ, Việt Nam',
    'Thôn Hạ, Đông Ngạc, Yên Lạc, Vĩnh Phúc',
    'thon ha xa dong ngac huyen yen lac tinh vinh phuc',
    'xa dong ngac phu tho',
    'XÃ ĐÔNG NGẠC'.normalize('NFD'),
    'xã Tân Lập (nay là xã Đông Ngạc), tỉnh Phú Thọ',
    'xã Đông Ngạc, tỉnh Vĩnh Phúc (cũ)',
    'xã Đông Ngạc, tỉnh Vĩnh Phúc (nay là tỉnh Phú Thọ)',
    'xã Đông Ngạc tỉnh Vĩnh Phúc (nay là tỉnh Phú Thọ)',
  ])('the parcel is found at "%s"', address => {
    expect(sameAsset(original, parcelAt(address))).toBe(true);
  });

  test('a parcel is found among several on one certificate', () => {
    const found = parcel => sameAsset(original, parcelAt('xã Đông Ngạc', parcel));
    expect(['11,12', '012+13', '11,13', '12-1'].map(found)).toEqual([true, true, false, false]);
  });

  test.each([
    ['another commune', parcelAt('Thôn Hạ, xã Phú Mỹ, huyện Yên Lạc, tỉnh Vĩnh Phúc')],
    ['a commune of that name in another province', parcelAt('xã Đông Ngạc, Hà Nội')],
    ['another parcel', parcelAt('xã Đông Ngạc, Phú Thọ', '120')],
    ['sheet and parcel swapped', parcelAt('xã Đông Ngạc, Phú Thọ', '3', '12')],
  ])('%s is another asset', (_, other) => {
    expect(sameAsset(original, other)).toBe(false);
  });

  test.each([
    ['Phường 5, Quận 3, TP.HCM', 'P.05, Q.3, Hồ Chí Minh'],
    ['phường Văn Quán, quận Hà Đông, Hà Nội', 'phuong van quan quan ha dong ha noi'],
    ['xã Đặng Xá, Hà Nội', 'thon le xa xa dang xa huyen gia lam tp ha noi'],
    ['phường Phương Liệt, Hà Nội', 'Phương Liệt, Hà Nội'],
    ['xã Phú Mậu, thành phố Huế', 'xa phu mau tinh thua thien hue'],
    ['xã Hòa Bình, Hà Nội', 'xã Hoà Bình'],
  ])('"%s" and "%s" are one commune', (one, other) => {
    expect(sameAsset(parcelAt(one), parcelAt(other))).toBe(true);
  });

  test('leading zeros do not make another parcel', () => {
    expect(sameAsset(original, parcelAt('xã Đông Ngạc', '012', 'số 03'))).toBe(true);
  });

  test.each([
    'thửa 12, tờ 3, xã Đông Ngạc, Phú Thọ',
    'Tờ bản đồ số 03 thửa đất số 12 xã Đông Ngạc',
    'Tổ 7, xã Đông Ngạc, Phú Thọ, thửa 12, tờ 3',
    'to 7, thua 12, tbd 3, dong ngac',
    'Tờ bản đồ số 3, thửa 12, tổ 7, xã Đông Ngạc',
    'parcel 12, sheet 3, Dong Ngac',
  ])('a search for "%s" finds the parcel', typed => {
    expect(sameAsset(original, parseAsset(typed))).toBe(true);
  });

  test.each(['ĐA 123456', 'da-123.456', 'GCN số: Ða123456', 'ＤＡ１２３４５６'])(
    'a search for "%s" finds the serial',
    typed => {
      expect(sameAsset(fromFields({ 'land.serial': 'ĐA123456' })[0], parseAsset(typed))).toBe(true);
    },
  );

  test('a serial that starts like a caption is kept whole', () => {
    expect(sameAsset(fromFields({ 'land.serial': 'SO123456' })[0], parseAsset('SO 123456'))).toBe(
      true,
    );
  });

  test('a reissued certificate is the same land', () => {
    const fields = { 'land.parcel': '12', 'land.sheet': '3', 'land.address': 'xã Đông Ngạc' };
    const [before] = fromFields({ ...fields, 'land.serial': 'BA123456' });
    const [after] = fromFields({ ...fields, 'land.serial': 'AA01234567' });
    expect(sameAsset(before, after)).toBe(true);
  });
});

describe('vehicles', () => {
  test.each(['30a12345', '30A 123 45', 'BKS: 30-A-123.45', '30A–12345'])(
    '"%s" is 30A-123.45',
    typed => {
      expect(same('30A-123.45', typed)).toBe(true);
    },
  );

  test('a car and a motorcycle with the same characters are kept apart', () => {
    expect(same('29B-123.45', '29-B1 2345')).toBe(false);
    const [car] = fromFields({ 'vehicle.plate': '29B12345', 'vehicle.kind': 'car' });
    const [motorcycle] = fromFields({ 'vehicle.plate': '29B12345', 'vehicle.kind': 'motorcycle' });
    expect(sameAsset(car, motorcycle)).toBe(false);
    expect(sameAsset(motorcycle, parseAsset('29-B1 2345'))).toBe(true);
  });

  test('a plate without separators finds both', () => {
    expect(same('29B12345', '29B-123.45')).toBe(true);
    expect(same('29B12345', '29-B1 2345')).toBe(true);
  });

  test('the chassis finds a vehicle under a new plate, even with O typed for 0', () => {
    const [car] = fromFields({
      'vehicle.plate': '30A12345',
      'vehicle.chassis': 'RL4BT9F30E5001234',
    });
    expect(sameAsset(car, parseAsset('số khung rl4bt9f3oe5-001234'))).toBe(true);
  });
});

test('a case has one asset for each numbered group that can be identified', () => {
  const assets = fromFields({
    'land.serial': 'AA00000001',
    'land2.serial': 'AA00000002',
    'land3.areaM2': '80',
    'vehicle.plate': '30A12345',
    priceVnd: '1',
  });
  expect(assets.map(asset => asset.kind)).toEqual(['land', 'land', 'vehicle']);
});

test.each(['', 'nhà của tôi', '12', 'thửa 12', 'thửa 12 tờ 3'])('"%s" names no asset', typed => {
  expect(parseAsset(typed)).toBeNull();
});

test.each([
  'AA01234567, AA01234568',
  'BA123456 BA123457',
  '30A-123.45 / 30A-123.46',
  'thửa 12, 13 tờ 3, xã Đông Ngạc',
  'thửa 12 và 13, tờ 3, xã Đông Ngạc',
  'thửa 12 tờ 3, thửa 13 tờ 3, xã Đông Ngạc',
])('"%s" is refused rather than read as one asset', typed => {
  expect(parseAsset(typed)).toBeNull();
});

test('a serial and a parcel on one line both find the land', () => {
  const typed = 'GCN số BA 123456, thửa 12, tờ 3, xã Phú Mậu, Thừa Thiên Huế';
  expect(same(typed, 'BA123456')).toBe(true);
  expect(same(typed, 'thửa 12 tờ 3 xã Phú Mậu')).toBe(true);
});
