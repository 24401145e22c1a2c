import { randomBytes } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { factsOf } from '@notary/core/law/testing/facts';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test } from 'vitest';
import { packagePath } from '../../platform/package-path';
import { dayInWords, moneyInWords, numberInWords } from '../in-words';
import { composeDeed } from './compose-deed';
import { MAX_PAGE_BYTES, shrinkPage } from './shrink-page';
import { loadTemplates } from './template';
import { tryTemplates } from './try-templates';

const declaration = async (statement: string, folder?: string) =>
  composeDeed(await loadTemplates(folder), factsOf('declaration', { statement }), null, null)
    .blocks;

async function operatorFolder(edit: (builtIn: string) => string, name = 'testimony') {
  const folder = await mkdtemp(join(tmpdir(), 'notary-templates-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const builtIn = (await loadTemplates(undefined)).get(name);
  await writeFile(join(folder, `${name}.txt`), edit(builtIn));
  return folder;
}

test('amounts and dates are written out in words', () => {
  expect(moneyInWords(1_005_021_500)).toBe(
    '1.005.021.500 đồng (bằng chữ: một tỷ không trăm linh năm triệu không trăm hai mươi mốt nghìn năm trăm đồng)',
  );
  expect(numberInWords(1_200_000_000_000)).toBe('một nghìn hai trăm tỷ');
  expect(numberInWords(2_000_000_000_000)).toBe('hai nghìn tỷ');
  expect(numberInWords(85.05)).toBe('tám mươi lăm phẩy không năm');
  expect(dayInWords('2027-04-15')).toBe(
    'ngày 15 tháng 04 năm 2027 (ngày mười lăm, tháng tư, năm hai nghìn không trăm hai mươi bảy)',
  );
});

test.each([
  '@signatures',
  '# Tiêu đề\n@page\n- ý',
  '{{office.name}} {{> testimony}}',
  '%pages% %10; 5%',
  '<b>&amp;</b>',
])('the typed text %j stays one paragraph of text', async typed => {
  const [plain, blocks] = [await declaration('x'), await declaration(typed)];
  expect(blocks.map(block => block.mark)).toEqual(plain.map(block => block.mark));
  expect(blocks).toContainEqual({ mark: '', pieces: [`${typed}.`] });
});

test('typed text is closed with one full stop', async () => {
  expect(await declaration('Đúng.')).toEqual(await declaration('Đúng'));
});

describe('templates', () => {
  test('that ship with the product fill for the barest and the fullest case', async () => {
    await expect(tryTemplates(packagePath('assets/templates'))).resolves.toBeUndefined();
  });

  test("take the operator's testimony, even as saved on Windows", async () => {
    const edit = text =>
      `\uFEFF${text.replace('CHỨNG NHẬN:', 'CHỨNG NHẬN RẰNG:').replaceAll('\n', '\r\n')}`;
    const blocks = await declaration('x', await operatorFolder(edit));
    expect(blocks).toContainEqual({ mark: '##', pieces: ['CHỨNG NHẬN RẰNG:'] });
  });

  test('are the same with spaces at the ends of their lines', async () => {
    const folder = await operatorFolder(text => text.replaceAll('\n', ' \t\n'), 'declaration');
    expect(await declaration('x', folder)).toEqual(await declaration('x'));
  });

  test.each([
    ['{{officer}}', '{{notary}}', 'no value for {{notary}}'],
    ['@officer', '@oficer', 'unknown mark @oficer'],
    ['@blank date\n', '', 'needs each of these once'],
    ['{{> assistants}}', '{{> helpers}}', 'helpers.txt is missing'],
    ['CHỨNG NHẬN', '✓', 'the font lacks'],
  ])('with %s changed to %s stop the server from starting', async (from, to, message) => {
    const folder = await operatorFolder(text => text.replace(from, to));
    await expect(tryTemplates(folder)).rejects.toThrow(message);
  });
});

describe('an embedded page', () => {
  test('keeps 2000 px of a large photo', async () => {
    const photo = sharp({ create: { width: 3000, height: 4000, channels: 3, background: '#eee' } });
    expect(await shrinkPage(await photo.jpeg().toBuffer())).toMatchObject({
      width: 1500,
      height: 2000,
    });
  });

  test('stays within 400 KB even when the photo is pure noise', async () => {
    const raw = { width: 2000, height: 2000, channels: 3 } as const;
    const { jpeg } = await shrinkPage(await sharp(randomBytes(12e6), { raw }).jpeg().toBuffer());
    expect(jpeg.length).toBeLessThanOrEqual(MAX_PAGE_BYTES);
  });
});
