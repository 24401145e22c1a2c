import { DEADLINE_STATUSES } from '@notary/core/cases/progress';
import type { CaseSummary } from '@notary/core/contract/case-view';
import type { ArchiveEntry, ArchiveSearch, CaseSearch } from '@notary/core/contract/cases';
import type { Paged } from '@notary/core/contract/shapes';
import type { Actor } from '@notary/core/policy';
import { startOfDay, vietnamDay } from '@notary/core/time';
import { and, eq, gte, inArray, isNotNull, lt, or, type SQL } from 'drizzle-orm';
import { documents } from '../drafting/tables';
import { offices } from '../offices/tables';
import type { Context } from '../platform/context';
import { newestFirst, toPage } from '../platform/database/paging';
import { dataKeys } from '../platform/tables';
import { scopeOf, type Scope } from './scope-cases';
import { summarizeCase } from './summarize-case';
import { cases, isOpen } from './tables';

/** A person's own cases go by creation, and an office's queue by arrival. */
export async function listCases(
  ctx: Context,
  actor: Actor,
  { scope: wanted, text, status, type, assignedTo, cursor }: CaseSearch,
): Promise<Paged<CaseSummary>> {
  const scope = await scopeOf(ctx, actor, wanted, text);
  const filter = and(
    statusFilter(status, ctx.clock.now()),
    type && eq(cases.type, type),
    assignedTo === undefined ? undefined : heldBy(assignedTo),
  );
  return readPage(ctx, scope, filter, scope.own ? 'createdAt' : 'submittedAt', cursor);
}

export async function listArchive(
  ctx: Context,
  actor: Actor,
  { scope: wanted, text, type, year, cursor }: ArchiveSearch,
): Promise<Paged<ArchiveEntry>> {
  const scope = await scopeOf(ctx, actor, wanted, text);
  const filter = and(
    year === undefined ? isNotNull(cases.notarizedAt) : notarizedIn(year),
    type && eq(cases.type, type),
  );
  const { items, nextCursor } = await readPage(ctx, scope, filter, 'notarizedAt', cursor);
  const caseIds = items.map(item => item.id);
  const finals = await ctx.db
    .select({ id: documents.id, caseId: documents.caseId })
    .from(documents)
    .where(and(inArray(documents.caseId, caseIds), eq(documents.state, 'final')));
  const documentIds = new Map(finals.map(({ id, caseId }) => [caseId, id]));
  return {
    nextCursor,
    items: items.flatMap(item => {
      const documentId = documentIds.get(item.id);
      return documentId ? { ...item, documentId } : [];
    }),
  };
}

function statusFilter(status: CaseSearch['status'], now: Date): SQL | undefined {
  if (status === 'open') return isOpen(cases.status);
  if (status !== 'overdue') return status && eq(cases.status, status);
  const late = lt(cases.dueOn, vietnamDay(now));
  return and(isOpen(cases.status), inArray(cases.status, DEADLINE_STATUSES), late);
}

function heldBy(userId: string): SQL | undefined {
  const assigned = or(eq(cases.assignedClerk, userId), eq(cases.assignedNotary, userId));
  return and(isOpen(cases.status), assigned);
}

function notarizedIn(year: number): SQL | undefined {
  return and(
    gte(cases.notarizedAt, startOfDay(`${year}-01-01`)),
    lt(cases.notarizedAt, startOfDay(`${year + 1}-01-01`)),
  );
}

async function readPage(
  ctx: Context,
  scope: Scope,
  filter: SQL | undefined,
  order: 'createdAt' | 'submittedAt' | 'notarizedAt',
  cursor: string | undefined,
): Promise<Paged<Omit<ArchiveEntry, 'documentId'>>> {
  const paging = newestFirst(cases[order], cases.id, cursor);
  const rows = await ctx.db
    .select({ row: cases, officeName: offices.name, wrapped: dataKeys })
    .from(cases)
    .innerJoin(offices, eq(offices.id, cases.officeId))
    .innerJoin(dataKeys, eq(dataKeys.ownerId, cases.id))
    .where(and(scope.condition, filter, paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  const { items, nextCursor } = toPage(rows, ({ row }) => [row[order] ?? row.createdAt, row.id]);
  return {
    nextCursor,
    items: items.map(({ row, officeName, wrapped }) => {
      const { creatorName } = ctx.keys.unwrap(wrapped).decrypt(cases.notes, row.id, row.notes);
      const invited = scope.invitedTo.includes(row.id);
      const summary = summarizeCase({ ...row, creatorName, officeName }, invited, ctx.clock.now());
      return { ...summary, bookNumber: row.bookNumber };
    }),
  };
}
