import type { PaperKind, PaperView } from '@notary/core/contract/offices';
import type { Paged } from '@notary/core/contract/shapes';
import type { Actor } from '@notary/core/policy';
import { MINUTE } from '@notary/core/time';
import { and, eq, sql } from 'drizzle-orm';
import { readPeople } from '../accounts/people';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/database';
import { newestFirst, toPage } from '../platform/database/paging';
import { prepared, rowsOf, type Slots } from '../platform/database/prepared';
import { offices, paperViews } from './tables';

/** An open screen rereads its case every few seconds, which would bury every other entry. */
const SPAN = 10 * MINUTE;

export interface Look {
  kind: PaperKind;
  /** The people whose papers these are. */
  userIds: (string | null)[];
  caseId?: string;
}

/** Records that a member of staff saw people's papers. Call it before the papers are sent. */
export async function logPaperView(ctx: Context, db: Db, viewer: Actor, look: Look): Promise<void> {
  const { id: viewerId, role: viewerRole, officeId } = viewer;
  if (officeId === null) return;
  const { kind, caseId = null } = look;
  const at = ctx.clock.now();
  const span = Math.floor(at.getTime() / SPAN);
  const userIds = look.userIds
    .filter(userId => userId !== null)
    .filter(userId => userId !== viewerId);
  if (userIds.length === 0) return;
  await insertViews(db, { userIds, viewerId, viewerRole, officeId, caseId, kind, at, span });
}

type Views = Omit<typeof paperViews.$inferSelect, 'id' | 'userId'> & { userIds: string[] };

const insertViews = prepared((db, views: Slots<Views>) =>
  db
    .insert(paperViews)
    .select(
      rowsOf(paperViews, views, {
        id: sql`gen_random_uuid()`,
        userId: sql`unnest(${views.userIds}::uuid[])`,
      }),
    )
    .onConflictDoNothing(),
);

export async function listPaperViews(
  ctx: Context,
  userId: string,
  cursor: string | undefined,
): Promise<Paged<PaperView>> {
  const paging = newestFirst(paperViews.at, paperViews.id, cursor);
  const rows = await ctx.db
    .select({ view: paperViews, officeName: offices.name })
    .from(paperViews)
    .innerJoin(offices, eq(offices.id, paperViews.officeId))
    .where(and(eq(paperViews.userId, userId), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  const { items, nextCursor } = toPage(rows, ({ view }) => [view.at, view.id]);
  const viewerIds = items.map(({ view }) => view.viewerId);
  const viewers = await readPeople(ctx, ctx.db, viewerIds);
  return {
    nextCursor,
    items: items.map(({ view: { id, viewerId, viewerRole, caseId, kind, at }, officeName }) => {
      const viewerName = viewers.get(viewerId)?.identity?.fullName ?? null;
      return { id, viewerName, viewerRole, officeName, caseId, kind, at: at.toISOString() };
    }),
  };
}
