import { Problem } from '@notary/core/problem';
import { rootOf, subtreeSpans, type Span, type Subtree } from '@notary/core/proofs/merkle';
import { and, eq, or } from 'drizzle-orm';
import type { Db } from '../platform/database/database';
import { ledgerSubtrees } from './tables';

/** The hashes of nodes of an office's tree. */
export async function readNodes(db: Db, officeId: string, nodes: Span[]): Promise<string[]> {
  const subtrees = await readSubtrees(db, officeId, nodes.flatMap(subtreeSpans));
  return nodes.map(node => rootOf(subtrees.splice(0, subtreeSpans(node).length)));
}

export async function readSubtrees(db: Db, officeId: string, spans: Span[]): Promise<Subtree[]> {
  if (spans.length === 0) return [];
  const wanted = spans.map(({ start, end }) =>
    and(eq(ledgerSubtrees.start, start), eq(ledgerSubtrees.end, end)),
  );
  const rows = await db
    .select()
    .from(ledgerSubtrees)
    .where(and(eq(ledgerSubtrees.officeId, officeId), or(...wanted)));
  return spans.map(span => {
    const row = rows.find(({ start, end }) => start === span.start && end === span.end);
    if (!row || !/^[0-9a-f]{64}$/.test(row.hash)) throw new Problem('integrity_failed');
    return { ...span, hash: row.hash };
  });
}
