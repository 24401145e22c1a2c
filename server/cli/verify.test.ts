import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it, vi } from 'vitest';
import { toPem } from '../pades/certificates';
import { SELLER, createAuthority, draftDeed, signDeed } from '../pades/testing/specimen-deed';
import { verifyCommand } from './verify';

const folder = await mkdtemp(join(tmpdir(), 'notary-verify-'));
const authority = await createAuthority(new Date());
const { pdf, revisions } = await signDeed(await draftDeed(), authority);
const files = {
  'deed.pdf': pdf,
  'cut.pdf': revisions[2],
  'text.pdf': 'no PDF',
  'root.pem': toPem(authority.root.certificate),
};
for (const [name, content] of Object.entries(files)) await writeFile(join(folder, name), content);
afterAll(() => rm(folder, { recursive: true }));

async function verify(words: string) {
  const lines = [];
  for (const method of ['log', 'error'] as const) {
    vi.spyOn(console, method).mockImplementation(line => void lines.push(line));
  }
  const args = words.split(' ').map(word => (word.startsWith('--') ? word : join(folder, word)));
  await verifyCommand.parseAsync(args, { from: 'user' });
  const { exitCode } = process;
  process.exitCode = 0;
  vi.restoreAllMocks();
  return { exitCode, output: lines.join('\n') };
}

it.each([
  ['--root root.pem deed.pdf', 0, 'Verdict: valid'],
  ['--root root.pem cut.pdf', 1, 'is missing. (notary, seal, timestamp)'],
  ['deed.pdf', 2, 'name its certificate with --root'],
  ['text.pdf', 3, 'cannot be read as a PDF'],
  ['absent.pdf', 3, 'no such file'],
  ['--root text.pdf deed.pdf', 3, 'holds no PEM certificate'],
])('notary verify %s exits with %i', async (words, exitCode, text) => {
  expect(await verify(words)).toEqual({ exitCode, output: expect.stringContaining(text) });
});

it('prints JSON that lists document timestamps apart', async () => {
  const { verdict, signatures, timestamps } = JSON.parse((await verify('--json deed.pdf')).output);
  expect([verdict, signatures.length, timestamps.length]).toEqual(['indeterminate', 4, 1]);
  expect(signatures[0]).toMatchObject({ signer: SELLER, intact: true, trusted: false });
});
