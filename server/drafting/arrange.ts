import { randomBytes } from 'node:crypto';
import type { Forwarding } from '@notary/core/contract/drafting';
import { Problem } from '@notary/core/problem';
import { encodeCheckCode } from '@notary/core/proofs/check-code';
import { readPeople } from '../accounts/people';
import type { LoadedCase } from '../cases/load-case';
import { lockStaff } from '../offices/lock-staff';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { printRefusal } from './draft-gate';
import type { Arrangement } from './tables';

const unknownNotary = (): Problem =>
  new Problem('forward_notary_unknown', {
    fields: [{ path: 'notaryId', code: 'forward_notary_unknown' }],
  });

/** Settles the notary and the place for a new frozen version, which gets a check code of its own. */
export async function arrange(
  ctx: Context,
  { officeId }: LoadedCase,
  { notaryId, offSite }: Forwarding,
): Promise<Arrangement> {
  const notary = (await readPeople(ctx, ctx.db, [notaryId])).get(notaryId);
  if (notary?.role !== 'notary' || notary.officeId !== officeId || !notary.identity) {
    throw unknownNotary();
  }
  const notaryName = notary.identity.fullName;
  const refusal = printRefusal([
    [{ vi: 'họ tên công chứng viên', en: "the notary's name" }, notaryName],
    [{ vi: 'địa điểm ký', en: 'the place of signing' }, offSite?.address ?? ''],
    [{ vi: 'lý do ký ngoài trụ sở', en: 'the reason for signing off site' }, offSite?.reason ?? ''],
  ]);
  if (refusal) throw refusal;
  return { notaryId, notaryName, offSite, checkCode: encodeCheckCode(randomBytes(16)) };
}

/** Keeps the notary in office until the transaction ends. It comes before the case's lock. */
export async function holdNotary(tx: Tx, officeId: string, notaryId: string): Promise<void> {
  if ((await lockStaff(tx, officeId, notaryId))?.role !== 'notary') throw unknownNotary();
}
