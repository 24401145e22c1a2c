import { randomUUID } from 'node:crypto';
import { isConfirmed } from '@notary/core/cases/facts';
import { and, eq, inArray } from 'drizzle-orm';
import type { LoadedCase } from '../cases/load-case';
import type { LoadedField } from '../cases/load-facts';
import { extractedFields } from '../cases/tables';
import type { Tx } from '../platform/database/database';

export type FieldToStore = Omit<LoadedField, 'id' | 'caseId'> & { id?: string };

/** Replaces the fields of these keys in a locked case, and deletes those of `dropped`. */
export async function storeFields(
  tx: Tx,
  { id: caseId, key }: LoadedCase,
  fields: FieldToStore[],
  dropped: string[] = [],
): Promise<void> {
  const keys = [...fields.map(field => field.key), ...dropped];
  await tx
    .delete(extractedFields)
    .where(and(eq(extractedFields.caseId, caseId), inArray(extractedFields.key, keys)));
  const rows = fields.map(({ id = randomUUID(), value, ...field }) => ({
    ...field,
    id,
    caseId,
    value: key.encrypt(extractedFields.value, id, value),
  }));
  if (rows.length > 0) await tx.insert(extractedFields).values(rows);
}

type FieldState = Pick<LoadedField, 'value' | 'confidence' | 'editedBy'>;

/** Confirming counts as a change: the deed and the risk check use confirmed values. */
export function differs(before: FieldState | undefined, after: FieldState): boolean {
  if (!before) return after.value !== '';
  return before.value !== after.value || isConfirmed(before) !== isConfirmed(after);
}
