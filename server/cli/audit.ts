import { Command } from 'commander';
import type { AuditReport } from '../integrity/audit/run-audit';
import {
  demoDataOption,
  demoFolderOf,
  settingsOption,
  type RecordsOptions,
} from './settings-option';
import { withSetUpRecords } from './with-records';

export const auditCommand = new Command('audit')
  .description('check files, hashes, numbering, event chains and the ledger against each other')
  .addOption(settingsOption())
  .addOption(demoDataOption())
  .option('--json', 'print the report as JSON')
  .addHelpText('after', '\nExits with 0 when clean.')
  .action(async ({ json, ...options }: RecordsOptions & { json?: boolean }) => {
    const report = await audit(options);
    console.log(json ? JSON.stringify(report) : summarize(report));
    process.exitCode = report.faults.length > 0 ? 1 : 0;
  });

async function audit(options: RecordsOptions): Promise<AuditReport> {
  const { runAudit } = await import('../integrity/audit/run-audit');
  const folder = demoFolderOf(options);
  if (!folder) return withSetUpRecords(options.settings, runAudit);
  const { openIdleDemo } = await import('../demo/open-idle-demo');
  const server = await openIdleDemo(folder);
  return runAudit(server.ctx).finally(() => server.close());
}

function summarize({ faults, counts }: AuditReport): string {
  const checked = Object.entries(counts).map(([name, total]) => `${name}: ${total}`);
  return [
    `Checked ${checked.join(', ')}.`,
    ...faults.map(({ check, subject, problem }) => `[${check}] ${subject} ${problem}`),
    faults.length > 0 ? `Faults found: ${faults.length}.` : 'No fault found.',
  ].join('\n');
}
