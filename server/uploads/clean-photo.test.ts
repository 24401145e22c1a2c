import fc from 'fast-check';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { openPhoto } from '../platform/open-photo';
import { cleanPhoto } from './clean-photo';

const noise = { type: 'gaussian', mean: 128, sigma: 8 };
const grainy = () =>
  sharp({ create: { width: 600, height: 400, channels: 3, background: '#fff', noise } });
const pixelsOf = photo => openPhoto(photo).raw().toBuffer();

const PLACE = '21.0285N 105.8542E';
const segment = (marker, text) =>
  Buffer.concat([Buffer.of(0xff, marker, 0, text.length + 2), Buffer.from(text)]);
const inserted = (jpeg, at, ...parts) =>
  Buffer.concat([jpeg.subarray(0, at), ...parts, jpeg.subarray(at)]);

it('keeps every pixel of an upright JPEG, and nothing else', async () => {
  const jpeg = await grainy()
    .withExif({ IFD0: { ImageDescription: PLACE } })
    .withXmp(`<x:xmpmeta>${PLACE}</x:xmpmeta>`)
    .withIccProfile('srgb')
    .jpeg()
    .toBuffer();
  const labelled = inserted(jpeg, 2, segment(0xfe, PLACE), segment(0xed, PLACE));
  const stored = await cleanPhoto(Buffer.concat([labelled, Buffer.from(`video at ${PLACE}`)]));

  expect(stored.includes(PLACE)).toBe(false);
  expect(await sharp(stored).metadata()).not.toHaveProperty('icc');
  const sent = await sharp(jpeg, { ignoreIcc: true }).raw().toBuffer();
  expect((await pixelsOf(stored)).equals(sent)).toBe(true);
});

it.each([false, true])(
  'drops a comment that follows a scan (progressive: %s)',
  async progressive => {
    const jpeg = await grainy().jpeg({ progressive }).toBuffer();
    const stored = await cleanPhoto(inserted(jpeg, jpeg.length - 2, segment(0xfe, PLACE)));
    expect(stored.includes(PLACE)).toBe(false);
  },
);

it('keeps the red of a seal that was photographed in another colour space', async () => {
  const red = { r: 200, g: 30, b: 30 };
  const paper = sharp({ create: { width: 600, height: 400, channels: 3, background: red } });
  const [r, g] = await pixelsOf(
    await cleanPhoto(await paper.withIccProfile('p3').jpeg().toBuffer()),
  );
  expect(Math.hypot(r - red.r, g - red.g)).toBeLessThan(6);
});

it('stores only what can be read again, however a JPEG is cut or changed', async () => {
  const jpeg = await grainy().jpeg().toBuffer();
  const place = fc.integer({ min: 2, max: jpeg.length - 3 });
  const damaged = fc.oneof(
    place.map(at => Buffer.concat([jpeg.subarray(0, at), jpeg.subarray(-2)])),
    place.map(at => Buffer.from(jpeg).fill(0xff, at, at + 1)),
    fc
      .tuple(fc.nat(400), fc.nat(255))
      .map(([at, byte]) => Buffer.from(jpeg).fill(byte, at, at + 1)),
  );
  const property = fc.asyncProperty(damaged, async photo => {
    const outcome = await cleanPhoto(photo).then(pixelsOf, refusal => refusal.code);
    if (!Buffer.isBuffer(outcome)) expect(outcome).toMatch(/^photo_/);
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});

it('stores a JPEG with hundreds of flaws so that it can be read again', async () => {
  const jpeg = await grainy().jpeg({ optimiseCoding: false }).toBuffer();
  const restartAfterEachBlock = segment(0xdd, '\0\x01');
  const withoutRestarts = inserted(jpeg, 2, restartAfterEachBlock);
  expect(await pixelsOf(await cleanPhoto(withoutRestarts))).toHaveLength(600 * 400 * 3);
});
