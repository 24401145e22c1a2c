import { randomUUID } from 'node:crypto';
import type {
  DeletionReceipt,
  DeletionRequest,
  OwnDeletionRequest,
} from '@notary/core/contract/privacy';
import type { Done } from '@notary/core/contract/shapes';
import type { Actor } from '@notary/core/policy';
import { refusalOf } from '@notary/core/privacy/erasure';
import { DELETION_WAIT } from '@notary/core/privacy/schedule';
import { Problem } from '@notary/core/problem';
import { encodeCheckCode, formatCheckCode } from '@notary/core/proofs/check-code';
import { later } from '@notary/core/time';
import { and, desc, eq } from 'drizzle-orm';
import { lockCaller } from '../accounts/lock-caller';
import type { Context } from '../platform/context';
import { found, only } from '../platform/database/database';
import { isLastManager } from './plan-erasure';
import { journalRequest, type RequestRow } from './request-journal';
import { deletionRequests as requests } from './tables';

export function requestDeletion(ctx: Context, actor: Actor): Promise<DeletionRequest> {
  return ctx.commit(async tx => {
    const { person } = await lockCaller(ctx, tx, actor);
    const ownOpen = and(eq(requests.userId, person.id), eq(requests.status, 'open'));
    const [open] = await tx.select().from(requests).where(ownOpen);
    if (open) return describeRequest(open);
    if (await isLastManager(tx, person)) throw new Problem('last_manager');

    const id = randomUUID();
    const createdAt = ctx.clock.now();
    const values = {
      id,
      userId: person.id,
      status: 'open' as const,
      receiptToken: receiptToken(ctx, receiptCode(ctx, id)),
      createdAt,
      dueAt: later(createdAt, DELETION_WAIT[ctx.mode]),
    };
    const request = only(await tx.insert(requests).values(values).returning());
    await journalRequest(ctx, tx, id, request);
    return describeRequest(request);
  });
}

export function withdrawDeletion(ctx: Context, userId: string, id: string): Promise<Done> {
  return ctx.commit(async tx => {
    const own = and(eq(requests.id, id), eq(requests.userId, userId));
    const { startedAt, dueAt } = found(await tx.select().from(requests).where(own).for('update'));
    if (startedAt || dueAt <= ctx.clock.now()) throw new Problem('deletion_begun');
    await tx.delete(requests).where(own);
    await journalRequest(ctx, tx, id, null);
    return {};
  });
}

export async function listDeletionRequests(
  ctx: Context,
  userId: string,
): Promise<OwnDeletionRequest[]> {
  const rows = await ctx.db
    .select()
    .from(requests)
    .where(eq(requests.userId, userId))
    .orderBy(desc(requests.createdAt));
  return rows.map(row => ({
    ...describeRequest(row),
    receiptCode: formatCheckCode(receiptCode(ctx, row.id)),
  }));
}

export async function checkReceipt(ctx: Context, code: string): Promise<DeletionReceipt> {
  const [row] = await ctx.db
    .select()
    .from(requests)
    .where(eq(requests.receiptToken, receiptToken(ctx, code)));
  if (!row) throw new Problem('receipt_code_unknown');
  return describeReceipt(row);
}

/** Derived from a server secret, so that it is stored nowhere and can still be shown again. */
function receiptCode({ keys }: Context, id: string): string {
  return encodeCheckCode(keys.secret(`deletion receipt ${id}`).subarray(0, 16));
}

const receiptToken = ({ keys }: Context, code: string): string => keys.token('receipt', code);

function describeRequest(row: RequestRow): DeletionRequest {
  return { id: row.id, userId: row.userId, ...describeReceipt(row) };
}

function describeReceipt(row: RequestRow): DeletionReceipt {
  const { status, retainedUntil, sharedDeeds } = row;
  const refusal = refusalOf(row);
  return {
    ...{ status, refusal, reason: refusal?.en ?? null, retainedUntil, sharedDeeds },
    createdAt: row.createdAt.toISOString(),
    dueAt: row.dueAt.toISOString(),
    endedAt: row.endedAt?.toISOString() ?? null,
  };
}
