import { readFile, stat } from 'node:fs/promises';
import type { SignatureReport, VerificationReport } from '@notary/core/contract/integrity';
import { isProblem } from '@notary/core/problem';
import { MAX_CHECKED_FILE_BYTES } from '@notary/core/proofs/check-code';
import { FINDINGS } from '@notary/core/proofs/findings';
import { formatInstant } from '@notary/core/time';
import { Command } from 'commander';

const EXIT_CODES = { valid: 0, invalid: 1, indeterminate: 2, unreadable: 3 };

export const verifyCommand = new Command('verify')
  .description('check the signatures of any PDF, offline')
  .argument('<file>', 'the PDF')
  .option('--json', 'print the report as JSON')
  .option(
    '--root <pem>',
    'trust the certificates in this file; may be repeated',
    (path: string, earlier: string[] = []) => [...earlier, path],
  )
  .addHelpText('after', '\nExit codes: 0 valid, 1 invalid, 2 indeterminate, 3 unreadable file.')
  // A mistyped option must not exit with 1, which is a verdict.
  .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? 0 : EXIT_CODES.unreadable))
  .action(async (file: string, { json, root = [] }: { json?: boolean; root?: string[] }) => {
    try {
      const { verifyPdf } = await import('../pades/verify/verify-pdf');
      const roots = (await Promise.all(root.map(readRoots))).flat();
      const report = await verifyPdf(await readLimited(file), { roots, now: new Date() });
      console.log(json ? JSON.stringify(report) : summarize(report, roots.length > 0));
      process.exitCode = EXIT_CODES[report.verdict];
    } catch (error) {
      console.error(isProblem(error) ? error.wording.en : (error as Error).message);
      process.exitCode = EXIT_CODES.unreadable;
    }
  });

async function readLimited(path: string): Promise<Buffer> {
  const { size } = await stat(path);
  if (size > MAX_CHECKED_FILE_BYTES) {
    throw new Error(`${path} is larger than ${MAX_CHECKED_FILE_BYTES / 2 ** 20} MB.`);
  }
  return readFile(path);
}

async function readRoots(path: string): Promise<Buffer[]> {
  const { fromPem } = await import('../pades/certificates');
  const roots = fromPem((await readLimited(path)).toString());
  if (roots.length === 0) throw new Error(`${path} holds no PEM certificate.`);
  return roots;
}

function summarize(report: VerificationReport, hasRoots: boolean): string {
  const { verdict, signatures, timestamps, findings } = report;
  const lines = [
    `Verdict: ${verdict}`,
    ...section('Signatures', signatures.map(describe)),
    ...section('Document timestamps', timestamps.map(describe)),
    ...section(
      'Findings',
      [...new Set(findings.map(({ code }) => code))].map(code => {
        const slots = findings.flatMap(finding => (finding.code === code && finding.slot) || []);
        return `${FINDINGS[code].en}${slots.length > 0 ? ` (${slots.join(', ')})` : ''}`;
      }),
    ),
  ];
  if (!hasRoots && verdict === 'indeterminate') {
    lines.push('', 'No issuer is trusted unless you name its certificate with --root.');
  }
  // Names come from the file, and must not steer the terminal.
  return lines.map(line => line.replace(/[\p{Cc}\p{Cf}]/gu, '?')).join('\n');
}

function section(title: string, lines: string[]): string[] {
  return lines.length > 0 ? ['', `${title}:`, ...lines.map(line => `  ${line}`)] : [];
}

function describe({ slot, signer, signedAt, intact, trusted }: SignatureReport): string {
  const time = signedAt ? `${formatInstant(new Date(signedAt))} UTC+7` : 'no time';
  const standing = `${intact ? 'intact' : 'NOT intact'}, ${trusted ? 'trusted' : 'not trusted'}`;
  return `${slot}: ${signer ?? 'unknown signer'}, ${time}, ${standing}`;
}
