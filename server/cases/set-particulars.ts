import { TRANSACTIONS, capacitiesFor } from '@notary/core/cases/transactions';
import type { Particulars } from '@notary/core/contract/cases';
import type { Done } from '@notary/core/contract/shapes';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { findParty } from './edit-parties';
import { lockCaseFor, requireRevision } from './load-case';
import { reviseCase } from './move-case';
import { noteContentChange } from './note-change';
import { recordEvent } from './record-event';
import { parties } from './tables';

/** A party who is not listed keeps their capacity, if the transaction has such a one. */
export function setParticulars(
  ctx: Context,
  actor: Actor,
  id: string,
  { revision, transaction, capacities }: Particulars,
): Promise<Done> {
  return ctx.commit(async tx => {
    const theCase = await lockCaseFor(ctx, tx, actor, id, 'editFields');
    requireRevision(theCase, revision);
    if (TRANSACTIONS[transaction].type !== theCase.type) {
      throw new Problem('transaction_not_of_type');
    }
    const fitting = capacitiesFor(theCase.type, transaction);
    if (capacities.some(({ capacity }) => !fitting.includes(capacity))) {
      throw new Problem('capacity_not_of_transaction');
    }
    const chosen = new Map(capacities.map(one => [findParty(theCase, one.partyId), one.capacity]));
    const changes = theCase.parties.flatMap(party => {
      const capacity = chosen.get(party) ?? fitting.find(fit => fit === party.capacity) ?? null;
      return capacity === party.capacity ? [] : { partyId: party.id, capacity };
    });
    if (changes.length === 0 && transaction === theCase.transaction) return {};

    for (const { partyId, capacity } of changes) {
      await tx.update(parties).set({ capacity }).where(eq(parties.id, partyId));
    }
    await reviseCase(tx, id, { transaction });
    await noteContentChange(ctx, tx, id);
    await recordEvent(ctx, tx, theCase, { kind: 'particulars_set', actorId: actor.id });
    return {};
  });
}
