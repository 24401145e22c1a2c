import type { SignatureReceipt } from '@notary/core/contract/signing';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import type { Context } from '../platform/context';
import type { CertifiedSigner } from '../signing/issue-credential';
import { openTurn, receiptOf } from '../signing/open-turn';
import { signAsParty } from '../signing/sign-as-party';
import { unlockSigner } from '../signing/unlock-signer';
import { sealCase } from './seal-case';

/** A refusal that does not depend on the PIN costs no try. A repeat gets the first receipt. */
export async function signDocument(
  ctx: Context,
  actor: Actor,
  documentId: string,
  { pin, contentSha256 }: { pin: string; contentSha256?: string },
): Promise<SignatureReceipt> {
  const turn = await openTurn(ctx, actor, documentId);
  if (contentSha256 && contentSha256 !== turn.document.contentSha256) {
    throw new Problem('content_changed');
  }
  const unlock = (): Promise<CertifiedSigner> => unlockSigner(ctx, actor.id, pin);
  if (turn.own.role === 'party') return signAsParty(ctx, turn, unlock);
  const notary = await unlock();
  return receiptOf(turn.own) ?? sealCase(ctx, actor, turn, notary);
}
