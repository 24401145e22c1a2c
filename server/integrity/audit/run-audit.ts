import { offices } from '../../offices/tables';
import type { Context } from '../../platform/context';
import { files } from '../../platform/tables';
import { caseEvents, cases } from '../../cases/tables';
import { ledgerEntries, lostCases, tombstones } from '../tables';
import { auditCases } from './audit-cases';
import { auditFiles } from './audit-files';
import { auditLedger } from './audit-ledger';
import { auditBooks, auditRegistry } from './audit-numbering';
import type { AuditFault } from './fault';

export interface AuditReport {
  /** Empty when all is well. */
  faults: AuditFault[];
  counts: Record<'offices' | 'cases' | 'erasures' | 'lost' | 'events' | 'deeds' | 'files', number>;
}

/** Checks files, event chains, deeds, numbers and ledgers against each other, in one snapshot. */
export function runAudit(ctx: Context): Promise<AuditReport> {
  return ctx.db.transaction(
    async tx => {
      const allOffices = await tx.select().from(offices);
      const checks = [
        auditFiles(ctx, tx),
        auditCases(ctx, tx),
        ...allOffices.flatMap(({ id, unitCode }) => [
          auditRegistry(tx, { id, unitCode }),
          auditBooks(ctx, tx, { id, unitCode }),
          auditLedger(ctx, tx, { id, unitCode }),
        ]),
      ];
      const faults: AuditFault[] = [];
      for (const check of checks) for await (const fault of check) faults.push(fault);
      const counts = {
        offices: allOffices.length,
        cases: await tx.$count(cases),
        erasures: await tx.$count(tombstones),
        lost: await tx.$count(lostCases),
        events: await tx.$count(caseEvents),
        deeds: await tx.$count(ledgerEntries),
        files: await tx.$count(files),
      };
      return { faults, counts };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
