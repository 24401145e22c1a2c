import { and, eq, getTableColumns, ne, type SQL } from 'drizzle-orm';
import { documents } from '../drafting/tables';
import { type SlotLayout } from '../pades/layout';
import { found, type Db } from '../platform/database/database';
import { prepared, type Query, type Slots } from '../platform/database/prepared';
import { signatures } from './tables';

export type DocumentRow = Omit<typeof documents.$inferSelect, 'layout'>;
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

/** It is large, and only signing needs it. */
export async function loadLayout(db: Db, documentId: string): Promise<SlotLayout> {
  return found(await selectLayout(db, { documentId })).layout;
}

export async function findRounds(db: Db, condition: SQL | undefined): Promise<Round[]> {
  return toRounds(await selectRounds(db, condition));
}

const { layout, ...documentColumns } = getTableColumns(documents);

interface Joined {
  document: DocumentRow;
  signature: SignatureRow | null;
}

/** One statement reads both tables, so a document's hash always matches its signatures. */
function selectRounds(db: Db, condition: SQL | undefined): Promise<Joined[]> & Query<Joined[]> {
  return db
    .select({ document: documentColumns, signature: signatures })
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

const selectLayout = prepared((db, { documentId }: Slots<{ documentId: string }>) =>
  db.select({ layout }).from(documents).where(eq(documents.id, documentId)),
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
