import type { SignatureReceipt } from '@notary/core/contract/signing';
import { isProblem } from '@notary/core/problem';
import { unsignedParties } from '@notary/core/signing/round';
import { raiseAlerts } from '../alerts/raise-alerts';
import { reviseCase } from '../cases/move-case';
import { recordEvent } from '../cases/record-event';
import { appendSignature } from '../pades/append-signature';
import type { Context } from '../platform/context';
import { sha256 } from '../platform/sha256';
import { timestampService } from './authority';
import { toSignature } from './describe-signing';
import type { CertifiedSigner } from './issue-credential';
import { commitWith, keepSignature } from './keep-signature';
import { receiptOf, refreshTurn, type Turn } from './open-turn';
import { readRound } from './read-document';
import { holdCertificates } from './signer-credential';

/**
 * A signature covers all those before it, so one that loses a race is made again on top of the
 * winner's. Each loss is another's win, which bounds the repeats by the number of parties.
 */
export async function signAsParty(
  ctx: Context,
  turn: Turn,
  signer: CertifiedSigner,
): Promise<SignatureReceipt> {
  try {
    return receiptOf(turn.own) ?? (await append(ctx, turn, signer));
  } catch (error) {
    if (!isProblem(error, 'stale')) throw error;
    return signAsParty(ctx, await refreshTurn(ctx, turn), signer);
  }
}

async function append(
  ctx: Context,
  turn: Turn,
  signer: CertifiedSigner,
): Promise<SignatureReceipt> {
  const { document, theCase, own } = turn;
  const [pdf, timestamps] = await Promise.all([
    readRound(ctx, ctx.db, turn),
    timestampService(ctx, ctx.db),
  ]);
  const signedAt = ctx.clock.now();
  const added = await appendSignature(pdf, document.layout, {
    slot: own.slot,
    signer,
    timestamps,
    signedAt,
    appearance: { kind: 'person', name: toSignature(theCase.key, own).signerName },
  });
  const file = await ctx.files.stage(added);
  const whole = sha256(Buffer.concat([pdf, added]));
  const made = { file, sha256: whole, certSerial: signer.serial, signedAt };

  return commitWith(ctx, file, async tx => {
    await holdCertificates(tx, [signer.serial]);
    // This takes the case's lock, and makes a clerk's view from before the signature stale.
    await reviseCase(tx, theCase.id);
    const receipt = await keepSignature(ctx, tx, turn, made);
    await recordEvent(ctx, tx, theCase, { kind: 'signed', actorId: own.signerId, at: signedAt });
    if (unsignedParties(turn.signatures).length === 1) {
      const alert = { kind: 'turn_to_sign', caseId: theCase.id } as const;
      await raiseAlerts(ctx, tx, [theCase.assignedNotary], alert);
    }
    return receipt;
  });
}
