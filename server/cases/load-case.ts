import {
  actionRefusal,
  standingsOn,
  type CaseAction,
  type Standing,
} from '@notary/core/cases/actions';
import type { Office } from '@notary/core/contract/case-view';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { offices } from '../offices/tables';
import type { Context } from '../platform/context';
import { found, type Db, type Tx } from '../platform/database/database';
import { prepared, type Slots } from '../platform/database/prepared';
import type { DataKey } from '../platform/keys/data-key';
import { dataKeys } from '../platform/tables';
import { logCaseView } from './log-view';
import { cases, parties, type CaseNotes, type PartyDetails } from './tables';

export type LoadedParty = Omit<typeof parties.$inferSelect, 'details'> & PartyDetails;

/** A case as it was when it was read, decrypted. */
export interface LoadedCase extends Omit<typeof cases.$inferSelect, 'notes'>, CaseNotes {
  key: DataKey;
  office: Office;
  parties: LoadedParty[];
}

export interface AccessedCase extends LoadedCase {
  standings: Standing[];
  /** The actor's own place among the parties. */
  ownParty: LoadedParty | null;
}

/** Checks no access: for jobs and for reading other cases on the server's own behalf. */
export async function loadCase(ctx: Context, db: Db, id: string): Promise<LoadedCase> {
  return toCase(ctx, await selectCase(db, { id, readerId: null }));
}

function toCase(ctx: Context, rows: Awaited<ReturnType<typeof selectCase>>): LoadedCase {
  const { row, office, wrapped } = found(rows);
  const key = ctx.keys.unwrap(wrapped);
  const { notes, ...columns } = row;
  const partyRows = rows.flatMap(({ party }) => party ?? []);
  return {
    ...columns,
    ...key.decrypt(cases.notes, row.id, notes),
    key,
    office,
    parties: partyRows.map(({ details, ...party }) => ({
      ...party,
      ...key.decrypt(parties.details, party.id, details),
    })),
  };
}

/** Every change to a case, or to what belongs to it, holds this lock. */
export async function lockCase(ctx: Context, tx: Tx, id: string): Promise<LoadedCase> {
  found(await lockRow(tx, { id }));
  return loadCase(ctx, tx, id);
}

/**
 * The case for someone who may read its content or, if `action` is given, take that action now.
 * A foreign case and an unknown one get the same refusal. Staff who are let in are logged here, so
 * that no route can forget to.
 */
export async function accessCase(
  ctx: Context,
  db: Db,
  actor: Actor,
  id: string,
  action?: CaseAction,
): Promise<AccessedCase> {
  const theCase = permit(await admit(ctx, db, actor, id), action);
  await logCaseView(ctx, db, actor, theCase, 'case');
  return theCase;
}

/** For what only the office may read. Staff who are parties have a party's rights and no more. */
export async function accessCaseAsStaff(
  ctx: Context,
  db: Db,
  actor: Actor,
  id: string,
): Promise<AccessedCase> {
  const theCase = await accessCase(ctx, db, actor, id);
  if (!theCase.standings.includes('staff')) throw new Problem('role_forbidden');
  return theCase;
}

/** Locks the case for an action that the actor may take now. */
export async function lockCaseFor(
  ctx: Context,
  tx: Tx,
  actor: Actor,
  id: string,
  action: CaseAction,
): Promise<AccessedCase> {
  found(await lockRow(tx, { id }));
  return accessCase(ctx, tx, actor, id, action);
}

/** For an action that only a party or an invitee may take. */
export function ownPartyOf({ ownParty }: AccessedCase): LoadedParty {
  if (!ownParty) throw new Problem('role_forbidden');
  return ownParty;
}

/** Refuses an edit that was made against an older revision. */
export function requireRevision(theCase: LoadedCase, revision: number | undefined): void {
  if (revision !== undefined && revision !== theCase.revision) throw new Problem('stale');
}

/** Lets invitees in too, who may know of the case but not read its content. */
export async function admit(ctx: Context, db: Db, actor: Actor, id: string): Promise<AccessedCase> {
  const rows = await selectCase(db, { id, readerId: actor.id });
  const [theCase, self] = [toCase(ctx, rows), rows[0]?.reader];
  const named = theCase.parties.find(party => party.idToken === self?.idToken);
  const isOwn = named?.userId ? named.userId === actor.id : named?.phoneToken === self?.phoneToken;
  const ownParty = named && isOwn ? named : null;
  // Staff named with a wrong phone cannot join, and must not work on their own case either.
  const invitation = ownParty?.invitation ?? (named ? 'declined' : null);
  const submitted = theCase.submittedAt !== null;
  const standings = standingsOn({ ...theCase, submitted }, actor, invitation);
  if (standings.length === 0) throw new Problem('not_found');
  return { ...theCase, standings, ownParty };
}

function permit(theCase: AccessedCase, action: CaseAction | undefined): AccessedCase {
  const { status, standings } = theCase;
  if (!action && standings.includes('invitee')) throw new Problem('role_forbidden');
  const refusal = action && actionRefusal(action, status, standings);
  if (refusal) throw new Problem(refusal);
  return theCase;
}

const selectCase = prepared(
  (db, { id, readerId }: Slots<{ id: string; readerId: string | null }>) =>
    db
      .select({
        row: cases,
        office: offices,
        wrapped: dataKeys,
        party: parties,
        reader: { id: users.id, idToken: users.idToken, phoneToken: users.phoneToken },
      })
      .from(cases)
      .innerJoin(offices, eq(offices.id, cases.officeId))
      .innerJoin(dataKeys, eq(dataKeys.ownerId, cases.id))
      .leftJoin(parties, eq(parties.caseId, cases.id))
      .leftJoin(users, eq(users.id, readerId))
      .where(eq(cases.id, id))
      .orderBy(parties.position),
);

const lockRow = prepared((db, { id }: Slots<{ id: string }>) =>
  db.select({ id: cases.id }).from(cases).where(eq(cases.id, id)).for('no key update'),
);
