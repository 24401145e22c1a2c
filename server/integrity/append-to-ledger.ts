import { Problem } from '@notary/core/problem';
import { appendLeaf, rootOf, subtreeSpans } from '@notary/core/proofs/merkle';
import { entryHash } from '@notary/core/proofs/receipt';
import { desc, eq } from 'drizzle-orm';
import { caseEvents } from '../cases/tables';
import type { Context } from '../platform/context';
import { only, type Tx } from '../platform/database/database';
import { emptyCheckpoint, signedCheckpoint } from './checkpoints';
import { signCheckpoint } from './ledger-key';
import { readSubtrees } from './read-tree';
import { ledgerEntries, ledgerSubtrees, ledgers } from './tables';

export interface SealedDeed {
  officeId: string;
  caseId: string;
  documentId: string;
  documentSha256: string;
  registryNumber: string;
  sealedAt: Date;
  /** The case's last event, unless given. */
  chainHead?: { hash: string };
}

/** Call this in the sealing transaction, after the case's `notarized` event. */
export async function appendToLedger(ctx: Context, tx: Tx, deed: SealedDeed): Promise<void> {
  const { chainHead, ...columns } = deed;
  const { officeId, caseId, sealedAt } = deed;
  await lockLedger(ctx, tx, officeId);
  const head = await signedCheckpoint(ctx, tx, officeId);
  const oldEdge = await readSubtrees(tx, officeId, subtreeSpans({ start: 0, end: head.size }));
  // A new signature must never vouch for a tree that was edited under the old one.
  if (rootOf(oldEdge) !== head.rootHash) throw new Problem('integrity_failed');

  const chainHash = chainHead?.hash ?? (await lastEventHash(tx, caseId));
  const issuedAt = sealedAt.toISOString();
  const { edge, added } = appendLeaf(
    oldEdge,
    entryHash({ ...deed, chainHash, sealedAt: issuedAt }),
  );
  const next = { officeId, size: head.size + 1, rootHash: rootOf(edge), issuedAt };
  await tx.insert(ledgerEntries).values({ ...columns, chainHash, position: head.size });
  await tx.insert(ledgerSubtrees).values(added.map(subtree => ({ ...subtree, officeId })));
  await tx
    .update(ledgers)
    .set({ ...signCheckpoint(ctx, next), issuedAt: sealedAt })
    .where(eq(ledgers.officeId, officeId));
}

async function lockLedger(ctx: Context, tx: Tx, officeId: string): Promise<void> {
  const empty = emptyCheckpoint(ctx, officeId);
  await tx
    .insert(ledgers)
    .values({ ...empty, issuedAt: new Date(empty.issuedAt) })
    .onConflictDoUpdate({ target: ledgers.officeId, set: { officeId } });
}

async function lastEventHash(tx: Tx, caseId: string): Promise<string> {
  const rows = await tx
    .select({ hash: caseEvents.hash })
    .from(caseEvents)
    .where(eq(caseEvents.caseId, caseId))
    .orderBy(desc(caseEvents.sequence))
    .limit(1);
  return only(rows).hash;
}
