import { randomUUID } from 'node:crypto';
import { TRANSACTIONS } from '@notary/core/cases/transactions';
import { cases } from '../../cases/tables';
import { indexCase } from '../index-case';

let serial = 0;

/** A case written straight into the database and indexed, far quicker than through the API. */
export async function plantCase(ctx, tx, office, details) {
  const { transaction = 'land_sale', people = [], fields = {}, ...columns } = details;
  const id = randomUUID();
  const key = await ctx.keys.create(tx, id);
  const { type, sides } = TRANSACTIONS[transaction];
  const createdAt = columns.createdAt ?? ctx.clock.now();
  const status = columns.status ?? 'archived';
  const sealed = status === 'notarized' || status === 'archived';
  const row = {
    id,
    officeId: office.id,
    type,
    transaction,
    status,
    createdBy: randomUUID(),
    notes: key.encrypt(cases.notes, id, { creatorName: 'MẪU', returnNote: null }),
    createdAt,
    submittedAt: status === 'draft' ? null : createdAt,
    notarizedAt: sealed ? createdAt : null,
    registryNumber: sealed ? `${office.unitCode}/2020/${String(++serial).padStart(6, '0')}` : null,
    ...columns,
  };
  await tx.insert(cases).values(row);
  const facts = {
    id,
    type,
    transaction,
    office,
    pageCount: 0,
    pageHashes: [],
    parties: people.map(({ idNumber, fullName }, index) => ({
      idNumber,
      capacity: sides[Math.min(index, sides.length - 1)],
      identity: { fullName, dateOfBirth: '1980-05-17' },
    })),
    fields: Object.entries(fields).map(([key, value]) => ({ key, value, confirmed: true })),
  };
  await indexCase(ctx, tx, { id, officeId: office.id, key }, facts);
  return { ...row, facts };
}
