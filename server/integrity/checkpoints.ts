import type { SignedCheckpoint } from '@notary/core/contract/integrity';
import { Problem } from '@notary/core/problem';
import { EMPTY_ROOT } from '@notary/core/proofs/merkle';
import { eq } from 'drizzle-orm';
import { offices } from '../offices/tables';
import type { Context } from '../platform/context';
import { found, type Db } from '../platform/database/database';
import { prepared, type Slots } from '../platform/database/prepared';
import { isOwnCheckpoint, signCheckpoint } from './ledger-key';
import { ledgers } from './tables';

/** The head of an office's ledger. Throws `integrity_failed` if the stored one was edited. */
export async function signedCheckpoint(
  ctx: Context,
  db: Db,
  officeId: string,
): Promise<SignedCheckpoint> {
  const { ledger } = found(await selectLedger(db, { officeId }));
  if (!ledger) return emptyCheckpoint(ctx, officeId);
  const checkpoint = { ...ledger, issuedAt: ledger.issuedAt.toISOString() };
  if (!isOwnCheckpoint(ctx, checkpoint)) throw new Problem('integrity_failed');
  return checkpoint;
}

/** Dated at the epoch, so that it can never stand in for a later state. */
export function emptyCheckpoint(ctx: Context, officeId: string): SignedCheckpoint {
  const issuedAt = new Date(0).toISOString();
  return signCheckpoint(ctx, { officeId, size: 0, rootHash: EMPTY_ROOT, issuedAt });
}

const selectLedger = prepared((db, { officeId }: Slots<{ officeId: string }>) =>
  db
    .select({ id: offices.id, ledger: ledgers })
    .from(offices)
    .leftJoin(ledgers, eq(ledgers.officeId, offices.id))
    .where(eq(offices.id, officeId)),
);
