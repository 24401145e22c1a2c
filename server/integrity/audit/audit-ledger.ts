import { appendLeaf, rootOf, type Subtree } from '@notary/core/proofs/merkle';
import { entryHash } from '@notary/core/proofs/receipt';
import { and, between, eq, gt } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/database';
import { signedCheckpoint } from '../checkpoints';
import { entryOf } from '../prove-entry';
import { ledgerEntries, ledgerSubtrees } from '../tables';
import { attempt } from './attempt';
import { inPages, those, type Faults } from './fault';

type EntryRow = typeof ledgerEntries.$inferSelect;

/** Builds the tree again from its entries, and holds it against what is stored and signed. */
export async function* auditLedger(
  ctx: Context,
  db: Db,
  office: { id: string; unitCode: string },
): Faults {
  const entries = inPages<EntryRow>((last, limit) =>
    db
      .select()
      .from(ledgerEntries)
      .where(
        and(
          eq(ledgerEntries.officeId, office.id),
          last && gt(ledgerEntries.position, last.position),
        ),
      )
      .orderBy(ledgerEntries.position)
      .limit(limit),
  );
  let edge: Subtree[] = [];
  let size = 0;
  let firstStray: number | null = null;
  for await (const page of entries) {
    const stored = await storedHashes(db, office.id, size + 1, size + page.length);
    for (const row of page) {
      const grown = appendLeaf(edge, entryHash(entryOf(row)));
      const isAsStored = grown.added.every(
        ({ start, end, hash }) => stored.get(`${start} ${end}`) === hash,
      );
      if (row.position !== size || !isAsStored) firstStray ??= size;
      edge = grown.edge;
      size += 1;
    }
  }

  const head = await attempt(() => signedCheckpoint(ctx, db, office.id));
  const leftOver = and(eq(ledgerSubtrees.officeId, office.id), gt(ledgerSubtrees.end, size));
  const problems = those([
    [firstStray !== null, `departs from its stored tree at entry ${firstStray}`],
    [(await db.$count(ledgerSubtrees, leftOver)) > 0, 'has lost entries that its tree still holds'],
    [head === null, 'has a checkpoint that this server did not sign'],
    [head !== null && head.size !== size, `has ${size} entries, but ${head?.size} were signed`],
    [head !== null && head.rootHash !== rootOf(edge), 'does not match its signed checkpoint'],
  ]);
  for (const problem of problems) {
    yield { check: 'ledger', subject: `the ledger of ${office.unitCode}`, problem };
  }
}

async function storedHashes(
  db: Db,
  officeId: string,
  firstEnd: number,
  lastEnd: number,
): Promise<Map<string, string>> {
  const rows = await db
    .select()
    .from(ledgerSubtrees)
    .where(
      and(eq(ledgerSubtrees.officeId, officeId), between(ledgerSubtrees.end, firstEnd, lastEnd)),
    );
  return new Map(rows.map(({ start, end, hash }) => [`${start} ${end}`, hash]));
}
