import type { Done } from '@notary/core/contract/shapes';
import { Problem } from '@notary/core/problem';
import type { Context } from '../platform/context';
import { checkPin } from './check-pin';
import { keyHolder } from './key-holder';
import { issueSignerCredential, replaceCredential, requireStrongPin } from './signer-credential';
import { certificates, signers } from './tables';

/** The first PIN, with which the person's key and certificate are made. */
export async function setPin(ctx: Context, userId: string, pin: string): Promise<Done> {
  await requireStrongPin(ctx, userId, pin);
  const { record, columns } = await issueSignerCredential(ctx, userId, pin);
  return ctx.commit(async tx => {
    await tx.insert(certificates).values(record);
    const added = await tx.insert(signers).values(columns).onConflictDoNothing().returning();
    if (added.length === 0) throw new Problem('pin_already_set');
    return {};
  });
}

/** The key and the certificate stay the same. */
export async function changePin(
  ctx: Context,
  userId: string,
  { currentPin, pin }: { currentPin: string; pin: string },
): Promise<Done> {
  await requireStrongPin(ctx, userId, pin);
  return checkPin(
    ctx,
    userId,
    ({ credential }) => keyHolder(ctx).changePin(credential.keyHandle, currentPin, pin),
    (keyHandle, { row, key, credential: stored }) =>
      ctx.commit(async tx => {
        const credential = key.encrypt(signers.credential, userId, { ...stored, keyHandle });
        await replaceCredential(tx, { userId, certSerial: row.certSerial, credential }, row);
        return {};
      }),
  );
}
