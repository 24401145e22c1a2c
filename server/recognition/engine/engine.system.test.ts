import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { packagePath } from '../../platform/package-path';
import { createRecognizer } from './pool';

const recognizer = createRecognizer();
afterAll(() => recognizer.close());

const path = name => packagePath('assets', 'specimens', `${name}.jpg`);
const specimen = name => readFile(path(name));
const values = fields => Object.fromEntries(fields.map(({ key, value }) => [key, value]));
const SELLER = {
  idNumber: '000078253581',
  fullName: 'HUỲNH THẾ DŨNG',
  dateOfBirth: '1978-11-17',
  sex: 'male',
};
const LAND = {
  'land.serial': 'CĐ341615',
  'land.parcel': '442',
  'land.sheet': '23',
  'land.areaM2': '151.5',
  'land.address': 'Khu 3, xã Nghĩa Lộ, huyện Thuận Đức, thành phố Hà Nội',
};

test('a QR code fills in the holder, and a photo without one gives nothing', async () => {
  const fields = await recognizer.readCardQr(await specimen('seller-id-front'));
  expect(values(fields)).toMatchObject({ ...SELLER, fullName: 'Huỳnh Thế Dũng' });
  expect(await recognizer.readCardQr(await specimen('seller-id-back'))).toBeNull();
});

test.each([0, 90, 180, 270])('a card turned by %i° reads the same', async turned => {
  const photo = await sharp(await specimen('seller-id-front'))
    .rotate(turned)
    .toBuffer();
  const { kind, fields, turn } = await recognizer.readPage(photo);
  expect([kind, (turn + turned) % 360]).toEqual(['id_front', 0]);
  expect(values(fields)).toMatchObject(SELLER);
});

test("a card's back gives its print and both its codes", async () => {
  const { fields, codes } = await recognizer.readPage(await specimen('buyer-id-back'));
  const holder = { idNumber: '000076234670', dateOfBirth: '1976-10-06' };
  expect(values(codes.qr)).toMatchObject(holder);
  expect(values(codes.mrz)).toMatchObject(holder);
  expect(values(fields)).toMatchObject({ issuedOn: '2025-05-25', expiresOn: '2036-10-06' });
});

test("a certificate reads exactly, and blanking a field's region takes that field away", async () => {
  const photo = await specimen('land-certificate');
  const { fields } = await recognizer.readPage(photo);
  const owner = { 'owner.fullName': SELLER.fullName, 'owner.idNumber': SELLER.idNumber };
  expect(values(fields)).toEqual({ ...owner, ...LAND });

  const { region } = fields.find(({ key }) => key === 'owner.idNumber');
  const { width, height } = await sharp(photo).metadata();
  const size = {
    width: Math.round(region.width * width),
    height: Math.round(region.height * height),
  };
  const patch = {
    input: { create: { ...size, channels: 3, background: 'white' } },
    left: Math.round(region.left * width),
    top: Math.round(region.top * height),
  };
  const blanked = await recognizer.readPage(await sharp(photo).composite([patch]).toBuffer());
  expect(values(blanked.fields)).toMatchObject(LAND);
  expect(blanked.text).not.toMatch(/0000|3581/);
});

test('a blank or tiny page gives nothing, and a broken one fails alone', async () => {
  await expect(recognizer.readPage(Buffer.from('not a photo'))).rejects.toThrow();
  for (const side of [1, 1200]) {
    const blank = sharp({
      create: { width: side, height: side, channels: 3, background: 'white' },
    });
    const reading = await recognizer.readPage(await blank.jpeg().toBuffer());
    expect(reading).toMatchObject({ kind: 'other', fields: [], text: '' });
  }
});

test('notary recognize names each bad file and still reads the others', async () => {
  const files = ['missing.jpg', packagePath('package.json'), path('contract')];
  const command = [packagePath('dist', 'notary.js'), 'recognize', '--json', ...files];
  const { code, stdout } = await promisify(execFile)(process.execPath, command).catch(
    error => error,
  );
  const [missing, wrongType, contract] = stdout
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  expect(code).toBe(1);
  expect(missing.error).toBe('There is no such file.');
  expect(wrongType.error).toMatch(/not a JPEG/);
  expect(values(contract.fields)).toEqual({
    'seller.fullName': SELLER.fullName,
    'seller.idNumber': SELLER.idNumber,
    'buyer.fullName': 'HỒ XUÂN NGHĨA',
    'buyer.idNumber': '000076234670',
    ...LAND,
    priceVnd: '5540000000',
  });
});
