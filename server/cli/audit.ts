import { Command } from 'commander';
import type { AuditReport } from '../integrity/audit/run-audit';

export const auditCommand = new Command('audit')
  .description('check files, hashes, numbering, event chains and the ledger against each other')
  .option('--data <folder>', 'where the demo keeps its data', '.demo')
  .option('--json', 'print the report as JSON')
  .addHelpText('after', '\nExits with 0 when clean.')
  .action(async ({ data, json }: { data: string; json?: boolean }) => {
    const { runAudit } = await import('../integrity/audit/run-audit');
    const { openIdleDemo } = await import('../demo/open-idle-demo');
    const server = await openIdleDemo(data);
    const report = await runAudit(server.ctx).finally(() => server.close());
    console.log(json ? JSON.stringify(report) : summarize(report));
    process.exitCode = report.faults.length > 0 ? 1 : 0;
  });

function summarize({ faults, counts }: AuditReport): string {
  const checked = Object.entries(counts).map(([name, total]) => `${name}: ${total}`);
  return [
    `Checked ${checked.join(', ')}.`,
    ...faults.map(({ check, subject, problem }) => `[${check}] ${subject} ${problem}`),
    faults.length > 0 ? `Faults found: ${faults.length}.` : 'No fault found.',
  ].join('\n');
}
