import { STAFF_ONLY_EVENTS } from '@notary/core/cases/events';
import type { CaseView, Party, PartyPhoto, TimelineStep } from '@notary/core/contract/case-view';
import { and, eq, isNotNull } from 'drizzle-orm';
import { readPeople } from '../accounts/people';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/database';
import { prepared, type Slots } from '../platform/database/prepared';
import type { AccessedCase, LoadedParty } from './load-case';
import { loadFields, loadPages } from './load-facts';
import { caseEvents, cases } from './tables';

export type CaseContent = Pick<
  CaseView,
  'parties' | 'pages' | 'fields' | 'timeline' | 'corrections' | 'clerkName' | 'notaryName'
>;

/** What a case holds, as far as this reader may see it. */
export async function describeContent(
  ctx: Context,
  db: Db,
  theCase: AccessedCase,
): Promise<CaseContent> {
  const { id, assignedClerk, assignedNotary } = theCase;
  const [pages, fields, timeline, corrections] = await Promise.all([
    loadPages(db, id),
    loadFields(db, theCase),
    readTimeline(db, theCase),
    theCase.notarizedAt ? readCorrections(db, id) : [],
  ]);
  const staffIds = [assignedClerk, assignedNotary, ...fields.map(field => field.editedBy)];
  const staff = await readPeople(ctx, db, [...new Set(staffIds.filter(one => one !== null))]);
  const nameOf = (userId: string | null): string | null =>
    (userId && staff.get(userId)?.identity?.fullName) ?? null;
  return {
    parties: theCase.parties.map(party => describeParty(theCase, party)),
    pages,
    fields: fields
      .filter(field => field.value !== '')
      .map(field => ({ ...field, editorName: nameOf(field.editedBy) })),
    timeline,
    corrections,
    clerkName: nameOf(assignedClerk),
    notaryName: nameOf(assignedNotary),
  };
}

function describeParty(theCase: AccessedCase, party: LoadedParty): Party {
  const { standings, ownParty, correctsCaseId } = theCase;
  const { id, caseId, userId, idNumber, capacity, invitation, verification } = party;
  // The deed names each party's ID number, but nobody's phone. A correction's are copied.
  const typedThem = standings.includes('creator') && correctsCaseId === null;
  const knowsPhone = party.id === ownParty?.id || standings.includes('staff') || typedThem;
  const refs: [PartyPhoto, string | null][] = [
    ['card', party.cardRef],
    ['selfie', party.selfieRef],
  ];
  return {
    ...{ id, caseId, userId, idNumber, capacity, invitation, verification },
    phone: knowsPhone ? party.phone : party.phone.slice(-3).padStart(party.phone.length, '•'),
    fullName: party.identity?.fullName ?? null,
    verifiedAt: party.verifiedAt?.toISOString() ?? null,
    verifiedByName: party.verifiedByName ?? null,
    photos: standings.includes('notary') ? refs.flatMap(([photo, ref]) => (ref ? photo : [])) : [],
  };
}

async function readTimeline(db: Db, { id, key, standings }: AccessedCase): Promise<TimelineStep[]> {
  const rows = await selectEvents(db, { id });
  return rows
    .filter(({ kind }) => standings.includes('staff') || !STAFF_ONLY_EVENTS.includes(kind))
    .map(({ kind, at, sequence, details }) => ({
      kind,
      at: at.toISOString(),
      ...key.decrypt(caseEvents.details, `${id}/${sequence}`, details),
    }));
}

const selectEvents = prepared((db, { id }: Slots<{ id: string }>) =>
  db.select().from(caseEvents).where(eq(caseEvents.caseId, id)).orderBy(caseEvents.sequence),
);

/** A correction shows whenever the original is looked up (Decree 104/2025, article 47). */
export async function readCorrections(db: Db, id: string): Promise<CaseView['corrections']> {
  const rows = await db
    .select({ caseId: cases.id, registryNumber: cases.registryNumber, at: cases.notarizedAt })
    .from(cases)
    .where(and(eq(cases.correctsCaseId, id), isNotNull(cases.notarizedAt)))
    .orderBy(cases.notarizedAt);
  return rows.flatMap(({ caseId, registryNumber, at }) =>
    registryNumber && at ? { caseId, registryNumber, notarizedAt: at.toISOString() } : [],
  );
}
