import sharp from 'sharp';
import { expect, it } from 'vitest';
import { cutPortrait } from './cut-portrait';
import { FixedRecognizer } from './fixed-recognizer';

const plain = (width, height, background) => ({
  create: { width, height, channels: 3, background },
});
const face = { input: plain(100, 130, '#000'), left: 70, top: 170 };
const card = await sharp(plain(600, 400, '#fff'))
  .composite([face])
  .jpeg()
  .toBuffer();
const box = (left, top, width, height) => ({ left, top, width, height });

it.each([
  [0, box(0.4, 0.4, 0.25, 0.1), box(0.3, 0.55, 0.3, 0.1)],
  [90, box(0.4, 0.35, 0.1, 0.25), box(0.55, 0.4, 0.1, 0.3)],
  [180, box(0.35, 0.5, 0.25, 0.1), box(0.4, 0.35, 0.3, 0.1)],
  [270, box(0.5, 0.4, 0.1, 0.25), box(0.35, 0.3, 0.1, 0.3)],
])('cuts the whole face, upright, from a card that needs a turn of %i°', async (turn, id, name) => {
  const fields = [
    { key: 'idNumber', region: id },
    { key: 'fullName', region: name },
  ];
  const photo = await sharp(card).rotate(-turn).toBuffer();
  const cut = await cutPortrait({ readPage: async () => ({ turn, fields }) }, photo);
  const { data, info } = await sharp(cut).greyscale().raw().toBuffer({ resolveWithObject: true });
  expect([info.width, info.height]).toEqual([180, 240]);
  expect(data.filter(shade => shade < 128).length).toBe(100 * 130);
});

it('gives the whole card when its print cannot be read', async () => {
  const { width, height } = await sharp(await cutPortrait(new FixedRecognizer(), card)).metadata();
  expect([width, height]).toEqual([600, 400]);
});
