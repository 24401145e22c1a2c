import { and, eq } from 'drizzle-orm';
import { documents } from '../drafting/tables';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { reviseCase } from './move-case';

/** Follows any change to a locked case's parties, pages or fields: the draft no longer holds. */
export async function noteContentChange(ctx: Context, tx: Tx, caseId: string): Promise<void> {
  await reviseCase(tx, caseId);
  await tx
    .update(documents)
    .set({ state: 'void' })
    .where(and(eq(documents.caseId, caseId), eq(documents.state, 'draft')));
}
