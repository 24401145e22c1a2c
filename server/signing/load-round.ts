import { eq, type SQL } from 'drizzle-orm';
import { documents } from '../drafting/tables';
import { found, type Db } from '../platform/database/database';
import { signatures } from './tables';

export type DocumentRow = typeof documents.$inferSelect;
export type SignatureRow = typeof signatures.$inferSelect;

/** A document with its signatures, parties first. A draft has none. */
export interface Round {
  document: DocumentRow;
  signatures: SignatureRow[];
}

export async function loadRound(db: Db, documentId: string): Promise<Round> {
  return found(await findRounds(db, eq(documents.id, documentId)));
}

/** One statement reads both tables, so a document's hash always matches its signatures. */
export async function findRounds(db: Db, condition: SQL | undefined): Promise<Round[]> {
  const rows = await db
    .select({ document: documents, signature: signatures })
    .from(documents)
    .leftJoin(signatures, eq(signatures.documentId, documents.id))
    .where(condition)
    .orderBy(documents.version, signatures.position);
  const rounds = new Map<string, Round>();
  for (const { document, signature } of rows) {
    const round = rounds.get(document.id) ?? { document, signatures: [] };
    if (signature) round.signatures.push(signature);
    rounds.set(document.id, round);
  }
  return [...rounds.values()];
}
