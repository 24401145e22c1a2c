import { getCase } from '@notary/core/contract/case-view';
import { retakePage } from '@notary/core/contract/cases';
import * as api from '@notary/core/contract/recognition';
import sharp from 'sharp';
import { afterEach, expect, it, vi } from 'vitest';
import { upload } from '../demo/case-steps';
import { blankPhoto, caseAt } from '../testing/cases';
import { useTestServer } from '../testing/test-server';

const server = useTestServer();
afterEach(() => vi.restoreAllMocks());

async function inReview(pageCount = 1) {
  await server.background.runJobs('read-page');
  const pages = await Promise.all(Array.from({ length: pageCount }, () => blankPhoto()));
  const { params, office } = await caseAt(server, 'opened', { pages });
  const { call } = office.clerk;
  const view = () => call(getCase, { params });
  const pageRefs = (await view()).pages.map(page => page.fileRef);
  return {
    params,
    office,
    pageRefs,
    recognize: () => call(api.recognizePages, { body: { pageRefs } }),
    edit: (...fields) => call(api.editFields, { params, body: { fields } }),
    field: async key => (await view()).fields.find(field => field.key === key),
    states: async () => (await call(api.getRecognition, { params })).map(page => page.state),
  };
}

it('reads pages from the moment of submission, so that the clerk does not wait', async () => {
  const { recognize, states } = await inReview(2);
  expect(await states()).toEqual(['waiting', 'waiting']);
  await server.background.runJobs('read-page');
  expect(await states()).toEqual(['read', 'read']);

  const readPage = vi.spyOn(server.recognizer, 'readPage');
  expect(await recognize()).toContainEqual({ key: 'land.areaM2', value: '85.5', confidence: 0.78 });
  expect(readPage).not.toHaveBeenCalled();
});

it('lets one bad page fail alone, and tries it again on the next run', async () => {
  const { recognize, states } = await inReview(2);
  vi.spyOn(server.recognizer, 'readPage').mockRejectedValueOnce(new Error('The worker died'));
  expect(await recognize()).toHaveLength(5);
  expect((await states()).sort()).toEqual(['failed', 'read']);
  await recognize();
  expect(await states()).toEqual(['read', 'read']);
});

it('keeps corrections, additions and removals through a rerun, with their author', async () => {
  const { recognize, edit, field, office } = await inReview();
  await recognize();
  await edit(
    { key: 'land.areaM2', value: '86,5 m²' },
    { key: 'priceVnd', value: '1.500.000.000' },
    { key: 'land.sheet', value: '' },
  );
  await recognize();
  expect(await field('land.areaM2')).toMatchObject({ value: '86.5', editedBy: office.clerk.id });
  expect(await field('priceVnd')).toMatchObject({ value: '1500000000', confidence: 1 });
  expect(await field('land.sheet')).toBeUndefined();
  expect(await field('land.parcel')).toMatchObject({ value: '12', editedBy: null });
});

it('asks again for what was confirmed on a page that is retaken', async () => {
  const { recognize, edit, field, office, params } = await inReview();
  await recognize();
  await edit({ key: 'land.areaM2', value: '90' }, { key: 'priceVnd', value: '1 tỷ' });
  const { call } = office.clerk;
  const body = { fileRef: await upload(call, 'page', await blankPhoto()) };
  const partId = (await field('land.areaM2')).pageId;
  await call(retakePage, { params: { ...params, partId }, body });

  expect(await field('land.serial')).toBeUndefined();
  expect(await field('land.areaM2')).toMatchObject({ value: '90', confidence: 0, editedBy: null });
  expect(await field('priceVnd')).toMatchObject({ editedBy: office.clerk.id });
});

it('counts the confirming of a doubtful value as a change, and of a sure one as none', async () => {
  const { recognize, edit, office, params } = await inReview();
  await recognize();
  const revision = async () => (await office.clerk.call(getCase, { params })).revision;
  const before = await revision();
  await edit({ key: 'land.parcel', value: '12' });
  expect(await revision()).toBe(before);
  await edit({ key: 'land.areaM2', value: '85,5' });
  expect(await revision()).toBe(before + 1);
});

it('refuses an edit of a value that someone else has changed, and only of that value', async () => {
  const { recognize, edit, field } = await inReview();
  await recognize();
  await edit({ key: 'land.parcel', value: '13', was: '12' });
  await expect(edit({ key: 'land.parcel', value: '14', was: '12' })).rejects.toThrow('stale');
  await edit({ key: 'land.sheet', value: '4', was: '3' });
  expect((await field('land.parcel')).value).toBe('13');
});

it('names the field whose value cannot be read, and saves none of the edit', async () => {
  const { edit, field } = await inReview();
  const saving = edit({ key: 'land.parcel', value: '9' }, { key: 'priceVnd', value: 'nhiều' });
  await expect(saving).rejects.toMatchObject({ details: { fields: [{ path: 'priceVnd' }] } });
  expect(await field('land.parcel')).toBeUndefined();
});

it("reads no page of another office's case", async () => {
  const [ours, theirs] = [await inReview(), await inReview()];
  for (const pageRefs of [theirs.pageRefs, [...ours.pageRefs, ...theirs.pageRefs]]) {
    const reading = ours.office.clerk.call(api.recognizePages, { body: { pageRefs } });
    await expect(reading).rejects.toMatchObject({ code: 'not_found' });
  }
});

it('cuts the strip of a field from a page that lies on its side, and sets it upright', async () => {
  const { recognize, field, office, params } = await inReview();
  const region = { left: 0.97, top: 0.1, width: 0.03, height: 0.4 };
  vi.spyOn(server.recognizer, 'readPage').mockResolvedValue({
    kind: 'land_certificate',
    fields: [{ key: 'land.parcel', value: '7', confidence: 0.9, region }],
    text: '7',
    codes: { qr: null, mrz: null },
    turn: 270,
  });
  await recognize();
  const partId = (await field('land.parcel')).id;
  const { bytes } = await office.clerk.call(api.getFieldStrip, { params: { ...params, partId } });
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 594, height: 47 });
});
