import { isConfirmed, type CaseFacts } from '@notary/core/cases/facts';
import { eq } from 'drizzle-orm';
import type { Db } from '../platform/database/database';
import { prepared, type Slots } from '../platform/database/prepared';
import type { LoadedCase } from './load-case';
import { extractedFields, pages } from './tables';

export type LoadedField = Omit<typeof extractedFields.$inferSelect, 'value'> & { value: string };

/** With the removed ones, whose value is empty. */
export async function loadFields(db: Db, { id, key }: LoadedCase): Promise<LoadedField[]> {
  const rows = await selectFields(db, { id });
  return rows.map(row => ({
    ...row,
    value: key.decrypt(extractedFields.value, row.id, row.value),
  }));
}

export function loadPages(db: Db, caseId: string): Promise<(typeof pages.$inferSelect)[]> {
  return selectPages(db, { caseId });
}

export async function loadFacts(db: Db, theCase: LoadedCase): Promise<CaseFacts> {
  const pageCount = (await loadPages(db, theCase.id)).length;
  return toFacts(theCase, await loadFields(db, theCase), pageCount);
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
