import { capacitiesFor, impliedTransaction } from '@notary/core/cases/transactions';
import type { Done } from '@notary/core/contract/shapes';
import type { CaseType } from '@notary/core/model';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { requireOfficeFor, soleCapacity } from './create-case';
import { lockCaseFor, requireRevision, type LoadedCase } from './load-case';
import { reviseCase } from './move-case';
import { noteContentChange } from './note-change';
import { recordEvent } from './record-event';
import { parties } from './tables';

interface RequestEdit {
  revision?: number;
  type?: CaseType;
  officeId?: string;
}

export function editRequest(
  ctx: Context,
  actor: Actor,
  id: string,
  edit: RequestEdit,
): Promise<Done> {
  return ctx.commit(async tx => {
    const theCase = await lockCaseFor(ctx, tx, actor, id, 'editRequest');
    requireRevision(theCase, edit.revision);
    const { type = theCase.type, officeId = theCase.officeId } = edit;
    // An office keeps a case that it has booked, and a correction stays with the original's.
    const fixed = theCase.submittedAt !== null || theCase.correctsCaseId !== null;
    if (fixed && officeId !== theCase.officeId) throw new Problem('office_fixed');
    if (theCase.correctsCaseId !== null && type !== theCase.type) throw new Problem('type_fixed');
    if (type === theCase.type && officeId === theCase.officeId) return {};
    await requireOfficeFor(tx, officeId, type);
    if (type !== theCase.type) await changeType(tx, theCase, type);
    await reviseCase(tx, id, { officeId });
    await noteContentChange(ctx, tx, id);
    if (theCase.submittedAt !== null) {
      await recordEvent(ctx, tx, theCase, { kind: 'type_changed', actorId: actor.id });
    }
    return {};
  });
}

async function changeType(tx: Tx, theCase: LoadedCase, type: CaseType): Promise<void> {
  const transaction = impliedTransaction(type);
  const fitting = capacitiesFor(type, transaction);
  await reviseCase(tx, theCase.id, { type, transaction });
  for (const { id, capacity } of theCase.parties) {
    if (capacity && fitting.includes(capacity)) continue;
    await tx
      .update(parties)
      .set({ capacity: soleCapacity(transaction) })
      .where(eq(parties.id, id));
  }
}
