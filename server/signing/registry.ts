import type { Office } from '@notary/core/contract/case-view';
import { registryNumber } from '@notary/core/signing/registry-number';
import { vietnamYear } from '@notary/core/time';
import { and, eq, max } from 'drizzle-orm';
import { only, type Db, type Tx } from '../platform/database/database';
import type { DocumentRow } from './load-round';
import { seals } from './tables';

export interface RegistryEntry {
  officeId: string;
  year: number;
  sequence: number;
  number: string;
  sealedAt: Date;
}

/** Only reads: a number is used when its row commits, so a failure leaves no gap. */
export async function nextRegistryEntry(
  db: Db,
  { id: officeId, unitCode }: Office,
  sealedAt: Date,
): Promise<RegistryEntry> {
  const year = vietnamYear(sealedAt);
  const { last } = only(
    await db
      .select({ last: max(seals.sequence) })
      .from(seals)
      .where(and(eq(seals.officeId, officeId), eq(seals.year, year))),
  );
  const sequence = (last ?? 0) + 1;
  return { officeId, year, sequence, number: registryNumber(unitCode, year, sequence), sealedAt };
}

export async function recordInRegistry(
  tx: Tx,
  { officeId, year, sequence, sealedAt }: RegistryEntry,
  { id: documentId, caseId }: DocumentRow,
  certSerial: string,
): Promise<void> {
  await tx
    .insert(seals)
    .values({ documentId, caseId, officeId, year, sequence, certSerial, sealedAt });
}
