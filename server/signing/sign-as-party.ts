import type { SignatureReceipt } from '@notary/core/contract/signing';
import { isProblem } from '@notary/core/problem';
import { unsignedParties } from '@notary/core/signing/round';
import { raiseAlerts } from '../alerts/raise-alerts';
import { reviseCase } from '../cases/move-case';
import { recordEvent } from '../cases/record-event';
import { appendSignature } from '../pades/append-signature';
import { type SlotLayout } from '../pades/layout';
import type { TimestampService } from '../pades/timestamp-service';
import type { Context } from '../platform/context';
import { inAdvance } from '../platform/in-advance';
import { sha256 } from '../platform/sha256';
import { timestampService } from './authority';
import { toSignature } from './describe-signing';
import type { CertifiedSigner } from './issue-credential';
import { commitWith, keepSignature } from './keep-signature';
import { loadLayout } from './load-round';
import { receiptOf, refreshTurn, type Turn } from './open-turn';
import { readRound } from './read-document';
import { holdCertificates } from './signer-credential';

type Groundwork = Promise<[pdf: Buffer, layout: SlotLayout, timestamps: TimestampService]>;

/** The document is read while the PIN is checked. */
export async function signAsParty(
  ctx: Context,
  turn: Turn,
  unlock: () => Promise<CertifiedSigner>,
): Promise<SignatureReceipt> {
  const unlocking = unlock();
  const groundwork = readGroundwork(ctx, turn);
  return signInTurn(ctx, turn, await unlocking, groundwork);
}

function readGroundwork(ctx: Context, turn: Turn): Groundwork {
  return inAdvance(
    Promise.all([
      readRound(ctx, ctx.db, turn),
      loadLayout(ctx.db, turn.document.id),
      timestampService(ctx, ctx.db),
    ]),
  );
}

/**
 * A signature covers all those before it, so one that loses a race is made again on top of the
 * winner's. Each loss is another's win, which bounds the repeats by the number of parties.
 */
async function signInTurn(
  ctx: Context,
  turn: Turn,
  signer: CertifiedSigner,
  groundwork: Groundwork,
): Promise<SignatureReceipt> {
  try {
    return receiptOf(turn.own) ?? (await append(ctx, turn, signer, groundwork));
  } catch (error) {
    if (!isProblem(error, 'stale')) throw error;
    const next = await refreshTurn(ctx, turn);
    return signInTurn(ctx, next, signer, readGroundwork(ctx, next));
  }
}

async function append(
  ctx: Context,
  turn: Turn,
  signer: CertifiedSigner,
  groundwork: Groundwork,
): Promise<SignatureReceipt> {
  const { theCase, own } = turn;
  const [pdf, layout, timestamps] = await groundwork;
  const signedAt = ctx.clock.now();
  const added = await appendSignature(pdf, layout, {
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
