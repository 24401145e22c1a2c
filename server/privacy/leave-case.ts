import { eq } from 'drizzle-orm';
import type { Person } from '../accounts/people';
import { raiseAlerts } from '../alerts/raise-alerts';
import { photoRefsOf } from '../cases/edit-parties';
import type { LoadedCase } from '../cases/load-case';
import { noteContentChange } from '../cases/note-change';
import { recordEvent } from '../cases/record-event';
import { parties } from '../cases/tables';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';

/** Takes a person who never joined out of someone else's locked case, which goes on. */
export async function dropInvitation(
  ctx: Context,
  tx: Tx,
  theCase: LoadedCase,
  { idToken }: Person,
): Promise<void> {
  const place = theCase.parties.find(party => party.idToken === idToken && party.userId === null);
  if (!place) return;
  const { id: caseId, status, submittedAt, createdBy, assignedClerk } = theCase;
  await tx.delete(parties).where(eq(parties.id, place.id));
  await noteContentChange(ctx, tx, caseId);
  if (submittedAt === null || status === 'cancelled') return;
  await recordEvent(ctx, tx, theCase, { kind: 'party_removed', actorId: null });
  await raiseAlerts(ctx, tx, [createdBy, assignedClerk], {
    kind: 'status_changed',
    caseId,
    status,
  });
}

/** For a locked case that stays for others' sake. The person's card and face are no part of its deed. */
export async function dropPartyPhotos(
  ctx: Context,
  tx: Tx,
  theCase: LoadedCase,
  userId: string,
): Promise<void> {
  const place = theCase.parties.find(party => party.userId === userId);
  if (!place) return;
  await tx.update(parties).set({ cardRef: null, selfieRef: null }).where(eq(parties.id, place.id));
  await ctx.files.destroy(tx, photoRefsOf(place));
}
