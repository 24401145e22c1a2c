import { expect, test } from 'vitest';
import { finishPdf, startPdf } from './pdf-file';

const write = (text: string) => finishPdf(startPdf('Mẫu', new Date(0)).addPage().text(text));

test('a file is the same whatever was written before it with the same fonts', async () => {
  const text = 'Hợp đồng chuyển nhượng quyền sử dụng đất, office';
  const first = await write(text);
  await write(`${text.normalize('NFD')} ${text}`);
  expect((await write(text)).equals(first)).toBe(true);
});
