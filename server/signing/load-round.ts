import { and, eq, ne, type SQL } from 'drizzle-orm';
import { documents } from '../drafting/tables';
import { found, type Db } from '../platform/database/database';
import { prepared, type Query, type Slots } from '../platform/database/prepared';
import { signatures } from './tables';

export type DocumentRow = typeof documents.$inferSelect;
export type SignatureRow = typeof signatures.$inferSelect;

/** A document with its signatures, parties first. A draft has none. */
export interface Round {
  document: DocumentRow;
  signatures: SignatureRow[];
}

export async function loadRound(db: Db, documentId: string): Promise<Round> {
  return found(toRounds(await selectById(db, { documentId })));
}

/** The case's newest document that is not void. */
export async function loadStandingRound(db: Db, caseId: string): Promise<Round | undefined> {
  return toRounds(await selectStanding(db, { caseId })).at(-1);
}

export async function findRounds(db: Db, condition: SQL | undefined): Promise<Round[]> {
  return toRounds(await selectRounds(db, condition));
}

interface Joined {
  document: DocumentRow;
  signature: SignatureRow | null;
}

/** One statement reads both tables, so a document's hash always matches its signatures. */
function selectRounds(db: Db, condition: SQL | undefined): Promise<Joined[]> & Query<Joined[]> {
  return db
    .select({ document: documents, signature: signatures })
    .from(documents)
    .leftJoin(signatures, eq(signatures.documentId, documents.id))
    .where(condition)
    .orderBy(documents.version, signatures.position);
}

const selectById = prepared((db, { documentId }: Slots<{ documentId: string }>) =>
  selectRounds(db, eq(documents.id, documentId)),
);

const selectStanding = prepared((db, { caseId }: Slots<{ caseId: string }>) =>
  selectRounds(db, and(eq(documents.caseId, caseId), ne(documents.state, 'void'))),
);

function toRounds(rows: Joined[]): Round[] {
  const rounds = new Map<string, Round>();
  for (const { document, signature } of rows) {
    const round = rounds.get(document.id) ?? { document, signatures: [] };
    if (signature) round.signatures.push(signature);
    rounds.set(document.id, round);
  }
  return [...rounds.values()];
}
