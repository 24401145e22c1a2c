import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { and, eq, inArray, isNotNull, notExists, or, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../platform/context';
import { found } from '../platform/database/database';
import { matchingCases } from '../search/match-cases';
import { cases, isOpen, parties } from './tables';

/** The cases that a list may show. It says in SQL what `standingsOn` says of one case. */
export interface Scope {
  own: boolean;
  condition: SQL | undefined;
  invitedTo: string[];
}

export function scopeOf(
  ctx: Context,
  actor: Actor,
  wanted: 'own' | 'office' | undefined,
  text: string | undefined,
): Promise<Scope> {
  const { officeId } = actor;
  if (wanted === 'own' || (!wanted && !officeId)) return ownScope(ctx, actor, text);
  if (!officeId) throw new Problem('role_forbidden');
  return officeScope(ctx, actor, officeId, text);
}

async function ownScope(ctx: Context, actor: Actor, text: string | undefined): Promise<Scope> {
  const joinedBy = eq(parties.userId, actor.id);
  const joined = ctx.db.select({ id: parties.caseId }).from(parties).where(joinedBy);
  if (text) {
    // Invitations stay out, since a hit would tell what their case holds.
    const theirOffices = await ctx.db
      .selectDistinct({ id: cases.officeId })
      .from(cases)
      .where(inArray(cases.id, joined));
    const officeIds = theirOffices.map(office => office.id);
    const condition = and(inArray(cases.id, joined), await matchingCases(ctx, officeIds, text));
    return { own: true, condition, invitedTo: [] };
  }
  const invitations = await ctx.db
    .select({ id: cases.id })
    .from(users)
    .innerJoin(
      parties,
      and(eq(parties.idToken, users.idToken), eq(parties.phoneToken, users.phoneToken)),
    )
    .innerJoin(cases, eq(cases.id, parties.caseId))
    .where(and(eq(users.id, actor.id), eq(parties.invitation, 'invited'), isOpen(cases.status)));
  const invitedTo = invitations.map(invitation => invitation.id);
  const named = ctx.db
    .select({ id: parties.caseId })
    .from(parties)
    .where(or(joinedBy, inArray(parties.caseId, invitedTo)));
  return { own: true, condition: inArray(cases.id, named), invitedTo };
}

/** Staff who are named on a case do not work on it, so it is missing from their office's lists. */
async function officeScope(
  ctx: Context,
  actor: Actor,
  officeId: string,
  text: string | undefined,
): Promise<Scope> {
  const { idToken } = found(
    await ctx.db.select({ idToken: users.idToken }).from(users).where(eq(users.id, actor.id)),
  );
  if (idToken === null) throw new Problem('identity_unverified');
  const named = ctx.db
    .select({ id: parties.id })
    .from(parties)
    .where(and(eq(parties.caseId, cases.id), eq(parties.idToken, idToken)));
  const condition = and(
    eq(cases.officeId, officeId),
    isNotNull(cases.submittedAt),
    notExists(named),
    text ? await matchingCases(ctx, officeId, text) : undefined,
  );
  return { own: false, condition, invitedTo: [] };
}
