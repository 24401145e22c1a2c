import { readFile } from 'node:fs/promises';
import { crc32 } from 'node:zlib';
import { uploadPhoto } from '@notary/core/contract/uploads';
import { MAX_PHOTO_BYTES } from '@notary/core/photos';
import { DAY } from '@notary/core/time';
import sharp from 'sharp';
import { beforeAll, expect, it } from 'vitest';
import { sha256 } from '../platform/sha256';
import { blankPhoto } from '../testing/cases';
import { useTestServer } from '../testing/test-server';

const server = useTestServer();
let citizen;
beforeAll(async () => void (citizen = await server.person()));

const send = (file, purpose = 'page') => citizen.call(uploadPhoto, { query: { purpose }, file });
const stored = async file => server.ctx.files.read(server.ctx.db, (await send(file)).fileRef);

/** A white upright page with a black square in its top left corner. */
const marked = () =>
  sharp({ create: { width: 1000, height: 1200, channels: 3, background: '#fff' } })
    .composite([
      {
        input: { create: { width: 200, height: 200, channels: 3, background: '#000' } },
        gravity: 'northwest',
      },
    ])
    .png({ compressionLevel: 1 })
    .toBuffer();

async function expectUpright(photo) {
  const { format, width, height, exif, orientation } = await sharp(photo).metadata();
  expect([format, width, height, exif, orientation]).toEqual([
    'jpeg',
    1000,
    1200,
    undefined,
    undefined,
  ]);
  const corner = await sharp(photo)
    .extract({ left: 50, top: 50, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(corner[0]).toBeLessThan(40);
}

// What a camera stores under each EXIF orientation: mirrored first, then turned clockwise.
const AS_STORED = [
  [false, 0],
  [true, 0],
  [false, 180],
  [true, 180],
  [true, 270],
  [false, 270],
  [true, 90],
  [false, 90],
];

it.each(AS_STORED.map(([mirrored, turn], index) => [index + 1, mirrored, turn]))(
  'stores EXIF orientation %i upright, without its location',
  async (orientation, mirrored, turn) => {
    const photo = await sharp(await marked())
      .flop(mirrored)
      .rotate(turn)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '21/1 1/1 0/1' } })
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();
    await expectUpright(await stored(photo));
  },
);

it('takes PNG, WebP and HEIC', async () => {
  const png = await marked();
  const heic = await readFile(new URL('testing/marked-corner.heic', import.meta.url));
  for (const photo of [png, await sharp(png).webp().toBuffer(), heic]) {
    await expectUpright(await stored(photo));
  }
});

it('replies with the sha256 of what it stored', async () => {
  const reply = await send(await blankPhoto());
  expect(sha256(await server.ctx.files.read(server.ctx.db, reply.fileRef))).toBe(reply.sha256);
});

it('asks for 1000 px of a page and 480 of a selfie', async () => {
  await expect(send(await blankPhoto(999, 2000))).rejects.toMatchObject({
    wording: { en: 'Photo too small, retake' },
  });
  await expect(send(await blankPhoto(640, 480), 'selfie')).resolves.toHaveProperty('fileRef');
  await expect(send(await blankPhoto(640, 479), 'selfie')).rejects.toThrow('photo_too_small');
});

it('names what is wrong with a file that is no usable photo', async () => {
  const jpeg = await blankPhoto();
  const huge = await marked();
  huge.writeUInt32BE(20_000, 16);
  huge.writeUInt32BE(6_000, 20);
  huge.writeUInt32BE(crc32(huge.subarray(12, 29)), 29);
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="2000" height="2000"/>';
  const refusals = [
    [jpeg.subarray(0, jpeg.length / 2), 'photo_damaged'],
    [jpeg.subarray(0, 100), 'photo_damaged'],
    [Buffer.from(svg), 'photo_wrong_type'],
    [Buffer.from('%PDF-1.7\n'), 'photo_wrong_type'],
    [Buffer.alloc(0), 'photo_wrong_type'],
    [huge, 'photo_too_many_pixels'],
    [Buffer.alloc(MAX_PHOTO_BYTES + 1), 'file_too_large'],
    [Buffer.alloc(2 * MAX_PHOTO_BYTES), 'file_too_large'],
  ];
  for (const [file, code] of refusals) await expect(send(file)).rejects.toMatchObject({ code });
});

it('destroys a photo that nobody used within a day', async () => {
  const { fileRef } = await send(await blankPhoto());
  await server.background.runDue();
  expect(await server.blobs.get(fileRef)).not.toBeNull();
  server.clock.advance(DAY + 1000);
  await server.background.runDue();
  expect(await server.blobs.get(fileRef)).toBeNull();
});
