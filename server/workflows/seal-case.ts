import type { SignatureReceipt } from '@notary/core/contract/signing';
import type { Actor } from '@notary/core/policy';
import { lockCaseFor, type LoadedCase } from '../cases/load-case';
import { moveCase } from '../cases/move-case';
import { legalRefusal } from '../drafting/checklist';
import { sealingBlanks } from '../drafting/in-words';
import { nextBookNumber, recordInBook, type NextBookNumber } from '../drafting/record-in-book';
import { appendToLedger } from '../integrity/append-to-ledger';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { sha256 } from '../platform/sha256';
import { checkRisk, keepingWarnings } from '../risk/check-risk';
import { lockAssets } from '../risk/lock-assets';
import { riskRefusal } from '../risk/risk-standing';
import type { CertifiedSigner } from '../signing/issue-credential';
import { commitWith, keepSignature, type MadeSignature } from '../signing/keep-signature';
import { openOfficeSeal } from '../signing/office-seal';
import { receiptOf, refreshTurn, type Turn } from '../signing/open-turn';
import { readRound } from '../signing/read-document';
import { nextRegistryEntry, recordInRegistry, type RegistryEntry } from '../signing/registry';
import { sealPdf } from '../signing/seal-pdf';
import { endLease, withSealingLease, type SealingLease } from '../signing/sealing-lease';
import { holdCertificates } from '../signing/signer-credential';
import { queueSync } from '../sync/queue-sync';
import { sealEntry } from './replay-seal';

interface Numbers {
  registry: RegistryEntry;
  book: NextBookNumber;
}

interface SealedDeed extends MadeSignature, Numbers {
  sealSerial: string;
}

/**
 * Decree 104/2025, article 52: the notary validates the parties' signatures and signs, then the
 * office numbers the deed, signs it and enters it in the book.
 */
export function sealCase(
  ctx: Context,
  actor: Actor,
  opened: Turn,
  notary: CertifiedSigner,
): Promise<SignatureReceipt> {
  const { id, officeId } = opened.theCase;
  return keepingWarnings(ctx, id, () =>
    withSealingLease(ctx, officeId, async lease => {
      const turn = await refreshTurn(ctx, opened);
      const earlier = receiptOf(turn.own);
      if (earlier) return endLease(ctx.db, lease).then(() => earlier);

      const deed = await makeDeed(ctx, lease, turn, notary);
      return commitWith(ctx, deed.file, async tx => {
        const theCase = await confirmNothingChanged(ctx, tx, actor, lease, turn, deed);
        return enterDeed(ctx, tx, theCase, turn, deed);
      });
    }),
  );
}

/**
 * Reading the round checks that the parties' signatures are the bytes that they made. Nothing here
 * is visible, or uses a number, unless the commit follows.
 */
async function makeDeed(
  ctx: Context,
  lease: SealingLease,
  turn: Turn,
  notary: CertifiedSigner,
): Promise<SealedDeed> {
  const [signedByParties, officeSeal] = await Promise.all([
    readRound(ctx, ctx.db, turn),
    openOfficeSeal(ctx, lease, turn.theCase.office),
  ]);
  const sealedAt = ctx.clock.now();
  const [registry, book] = await Promise.all([
    nextRegistryEntry(ctx.db, turn.theCase.office, sealedAt),
    nextBookNumber(ctx.db, turn.theCase, sealedAt),
  ]);
  const registryNumber = registry.number;
  const blanks = sealingBlanks({ sealedAt, registryNumber, bookNumber: book.number });
  const sealing = { notary, officeSeal, sealedAt, registryNumber, blanks };
  const pdf = await sealPdf(ctx, turn, signedByParties, sealing);
  return {
    file: await ctx.files.stage(pdf.subarray(signedByParties.length)),
    sha256: sha256(pdf),
    certSerial: notary.serial,
    sealSerial: officeSeal.serial,
    signedAt: sealedAt,
    registry,
    book,
  };
}

/** Each check holds a lock until the commit, so its answer is still true then. */
async function confirmNothingChanged(
  ctx: Context,
  tx: Tx,
  actor: Actor,
  lease: SealingLease,
  turn: Turn,
  { certSerial, sealSerial }: SealedDeed,
): Promise<LoadedCase> {
  await endLease(tx, lease);
  await holdCertificates(tx, [certSerial, sealSerial]);
  const theCase = await lockCaseFor(ctx, tx, actor, turn.theCase.id, 'seal');
  await lockAssets(ctx, tx, theCase);
  const refusal =
    (await legalRefusal(ctx, tx, theCase)) ?? riskRefusal(await checkRisk(ctx, tx, theCase));
  if (refusal) throw refusal;
  return theCase;
}

async function enterDeed(
  ctx: Context,
  tx: Tx,
  theCase: LoadedCase,
  turn: Turn,
  deed: SealedDeed,
): Promise<SignatureReceipt> {
  const { registry, book, signedAt: sealedAt } = deed;
  const registryNumber = registry.number;
  const receipt = await keepSignature(ctx, tx, turn, deed);
  await recordInRegistry(tx, registry, turn.document, deed.sealSerial);
  await recordInBook(ctx, tx, theCase, { book, registryNumber, sealedAt });

  const event = { kind: 'notarized', actorId: turn.own.signerId, at: sealedAt } as const;
  const numbers = { registryNumber, bookNumber: book.number, notarizedAt: sealedAt };
  const chainHead = await moveCase(ctx, tx, theCase, 'notarized', event, numbers);
  const entry = {
    officeId: theCase.officeId,
    caseId: theCase.id,
    documentId: turn.document.id,
    documentSha256: deed.sha256,
    registryNumber,
    chainHead: { hash: chainHead.hash },
  };
  await appendToLedger(ctx, tx, { ...entry, sealedAt });
  await ctx.journal.record(tx, sealEntry, {
    entry,
    year: registry.year,
    sequence: registry.sequence,
    bookNumber: book.number,
    sealSerial: deed.sealSerial,
    sealedAt: sealedAt.toISOString(),
  });
  await queueSync(ctx, tx, theCase);
  return receipt;
}
