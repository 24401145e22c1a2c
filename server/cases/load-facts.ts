import { isConfirmed, type CaseFacts } from '@notary/core/cases/facts';
import { eq, sql } from 'drizzle-orm';
import { found, type Db } from '../platform/database/database';
import { prepared, type Slots } from '../platform/database/prepared';
import type { LoadedCase } from './load-case';
import { cases, extractedFields, pages } from './tables';

export type LoadedField = Omit<typeof extractedFields.$inferSelect, 'value'> & { value: string };

/** With the removed ones, whose value is empty. */
export async function loadFields(db: Db, theCase: LoadedCase): Promise<LoadedField[]> {
  const rows = await selectFields(db, { id: theCase.id });
  return rows.map(row => openField(theCase, row));
}

export function loadPages(db: Db, caseId: string): Promise<(typeof pages.$inferSelect)[]> {
  return selectPages(db, { caseId });
}

export interface StoredFacts extends CaseFacts {
  /** In the pages' order. */
  pageHashes: string[];
}

export async function loadFacts(db: Db, theCase: LoadedCase): Promise<StoredFacts> {
  const rows = await selectContent(db, { id: theCase.id });
  const { pageHashes } = found(rows);
  const fields = rows.flatMap(({ field }) => (field ? openField(theCase, field) : []));
  return { ...toFacts(theCase, fields, pageHashes.length), pageHashes };
}

function openField({ key }: LoadedCase, row: typeof extractedFields.$inferSelect): LoadedField {
  return { ...row, value: key.decrypt(extractedFields.value, row.id, row.value) };
}

export function toFacts(theCase: LoadedCase, fields: LoadedField[], pageCount: number): CaseFacts {
  const { id, type, transaction, corrects, office, parties } = theCase;
  const present = fields
    .filter(field => field.value !== '')
    .map(({ key, value, confidence, editedBy }) => ({
      key,
      value,
      confidence,
      confirmed: isConfirmed({ confidence, editedBy }),
    }));
  return { id, type, transaction, corrects, office, parties, fields: present, pageCount };
}

const selectFields = prepared((db, { id }: Slots<{ id: string }>) =>
  db
    .select()
    .from(extractedFields)
    .where(eq(extractedFields.caseId, id))
    .orderBy(extractedFields.key),
);

const selectPages = prepared((db, { caseId }: Slots<{ caseId: string }>) =>
  db.select().from(pages).where(eq(pages.caseId, caseId)).orderBy(pages.order),
);

const selectContent = prepared((db, { id }: Slots<{ id: string }>) => {
  const hashes = db
    .select({ sha256: pages.sha256 })
    .from(pages)
    .where(eq(pages.caseId, id))
    .orderBy(pages.order);
  return db
    .select({ field: extractedFields, pageHashes: sql<string[]>`array${hashes}` })
    .from(cases)
    .leftJoin(extractedFields, eq(extractedFields.caseId, cases.id))
    .where(eq(cases.id, id))
    .orderBy(extractedFields.key);
});
