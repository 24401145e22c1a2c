import type { Done } from '@notary/core/contract/shapes';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { checkCode } from '../accounts/check-code';
import { issueCode } from '../accounts/issue-code';
import { readPerson } from '../accounts/people';
import { heldPhone, textPerson } from '../accounts/send-sms';
import { checkSelfie } from '../identity/check-selfie';
import type { Context } from '../platform/context';
import { loadSigner } from './load-signer';
import { issueSignerCredential, replaceCredential, requireStrongPin } from './signer-credential';
import { certificates } from './tables';

const RESET_NOTICE =
  'Ma PIN ky Cong chung dien tu cua ban vua duoc dat lai. Neu khong phai ban, hay lien he ngay to chuc cong chung.';

export async function requestPinReset(
  ctx: Context,
  userId: string,
  address: string,
): Promise<{ resendAt: string }> {
  await loadSigner(ctx, ctx.db, userId);
  const phone = heldPhone(await readPerson(ctx, ctx.db, userId));
  return issueCode(ctx, { phone, purpose: 'pin_reset', address });
}

/**
 * The old key is destroyed and its certificate is not revoked, so what it signed stands. The count
 * of tries and any lock stay as they are.
 */
export async function resetPin(
  ctx: Context,
  actor: Actor,
  { code, selfieRef, pin }: { code: string; selfieRef: string; pin: string },
): Promise<Done> {
  await requireStrongPin(ctx, actor.id, pin);
  const person = await readPerson(ctx, ctx.db, actor.id);
  await checkCode(ctx, { phone: heldPhone(person), purpose: 'pin_reset', code });
  const { result } = await checkSelfie(ctx, actor, selfieRef);
  if (result !== 'match') throw new Problem(`pin_reset_${result}`);

  const { record, columns } = await issueSignerCredential(ctx, actor.id, pin);
  return ctx.commit(async tx => {
    await tx.insert(certificates).values(record);
    await replaceCredential(tx, columns);
    await textPerson(ctx, tx, person, RESET_NOTICE);
    return {};
  });
}
