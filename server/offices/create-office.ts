import { randomUUID } from 'node:crypto';
import type { Office } from '@notary/core/contract/case-view';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { offices } from './tables';

export async function createOffice(
  ctx: Context,
  tx: Tx,
  details: Omit<Office, 'id'>,
): Promise<Office> {
  const office = { id: randomUUID(), ...details };
  await tx.insert(offices).values(office);
  await ctx.keys.create(tx, office.id);
  return office;
}
