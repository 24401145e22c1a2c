import { expect, it } from 'vitest';
import { mergePages } from './merge-pages';

const page = (kind, fields, confidence = 0.9) => ({
  pageId: kind,
  kind,
  fields: Object.entries(fields).map(([key, value]) => ({ key, value, confidence, region: null })),
});
const merged = (pages, verified = []) =>
  Object.fromEntries(mergePages(pages, verified).map(f => [f.key, [f.value, f.confidence]]));

it('gives one asset for a title and a contract that agree, at the surer confidence', () => {
  const title = page('land_certificate', { 'land.serial': 'AA1', 'land.sheet': '3' }, 0.7);
  const contract = page('contract', { 'land.serial': 'AA1', priceVnd: '5' });
  expect(merged([title, contract])).toEqual({
    'land.serial': ['AA1', 0.9],
    'land.sheet': ['3', 0.7],
    priceVnd: ['5', 0.9],
  });
});

it('doubts a value on which pages disagree, however many agree later', () => {
  const title = page('land_certificate', { 'land.serial': 'AA1' }, 0.95);
  const contract = page('contract', { 'land.serial': 'BB2' });
  const copy = page('land_certificate', { 'land.serial': 'AA1' }, 0.99);
  expect(merged([title, contract, copy])).toEqual({ 'land.serial': ['AA1', 0.5] });
});

it('numbers the assets of two different titles', () => {
  const titles = ['AA1', 'BB2'].map(serial => page('land_certificate', { 'land.serial': serial }));
  expect(merged(titles)).toEqual({ 'land.serial': ['AA1', 0.9], 'land2.serial': ['BB2', 0.9] });
});

it('keeps both parcels of one title, whichever of them a contract names first', () => {
  const listing = (kind, ...parcels) =>
    page(
      kind,
      Object.fromEntries(
        parcels.flatMap((parcel, index) => {
          const group = index === 0 ? 'land' : 'land2';
          return [
            [`${group}.serial`, 'AA1'],
            [`${group}.parcel`, parcel],
          ];
        }),
      ),
    );
  const both = { 'land.parcel': ['12', 0.9], 'land2.parcel': ['13', 0.9] };
  expect(
    merged([listing('land_certificate', '12', '13'), listing('contract', '13')]),
  ).toMatchObject(both);
  expect(
    merged([listing('land_certificate', '12'), listing('contract', '13', '12')]),
  ).toMatchObject(both);
});

it('keeps the number of an edited parcel when its page moves, or the other goes', () => {
  const [first, second] = ['AA1', 'BB2'].map(serial => ({
    ...page('land_certificate', { 'land.serial': serial }),
    pageId: serial,
  }));
  const serials = (pages, ...held) =>
    Object.fromEntries(mergePages(pages, [], held).map(({ key, value }) => [key, value]));
  const corrected = { key: 'land2.areaM2', value: '90', pageId: 'BB2', editedBy: 'clerk' };
  const typed = { key: 'land2.serial', value: 'BB2', pageId: null, editedBy: 'clerk' };
  for (const edit of [corrected, typed]) {
    expect(serials([second, first], edit)).toEqual({ 'land.serial': 'AA1', 'land2.serial': 'BB2' });
    expect(serials([second], edit)).toEqual({ 'land2.serial': 'BB2' });
  }
  expect(serials([second], { ...corrected, editedBy: null })).toEqual({ 'land.serial': 'BB2' });
});

it('puts the back of each card with the front before it', () => {
  const pages = [
    page('id_front', { idNumber: '1' }),
    page('id_back', { issuedOn: '2021-01-01' }),
    page('id_front', { idNumber: '2' }),
    page('id_back', { issuedOn: '2022-02-02' }),
  ];
  expect(merged(pages)).toMatchObject({
    'card.issuedOn': ['2021-01-01', 0.9],
    'card2.idNumber': ['2', 0.9],
    'card2.issuedOn': ['2022-02-02', 0.9],
  });
});

it('keeps two owners of one paper apart', () => {
  const title = page('land_certificate', { 'owner.fullName': 'LÊ AN', 'owner2.idNumber': '2' });
  expect(Object.keys(merged([title]))).toEqual(['owner.fullName', 'owner2.idNumber']);
});

it("takes a name's accents from the verified party, and doubts another name under their number", () => {
  const verified = [{ idNumber: '1', fullName: 'HỒ XUÂN NGHĨA' }];
  const owner = fullName =>
    merged([page('contract', { 'buyer.idNumber': '1', 'buyer.fullName': fullName })], verified);
  expect(owner('HỖ XUÂN NGHĨA')['buyer.fullName']).toEqual(['HỒ XUÂN NGHĨA', 0.99]);
  expect(owner('LÊ AN')['buyer.fullName']).toEqual(['LÊ AN', 0.5]);
});
