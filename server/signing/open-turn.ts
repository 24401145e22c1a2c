import { actionRefusal } from '@notary/core/cases/actions';
import type { SignatureReceipt } from '@notary/core/contract/signing';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { turnRefusal } from '@notary/core/signing/round';
import { accessCase, type AccessedCase } from '../cases/load-case';
import type { Context } from '../platform/context';
import { loadRound, type Round, type SignatureRow } from './load-round';

/** One signer's place in a round, as it was when it was read. */
export interface Turn extends Round {
  theCase: AccessedCase;
  own: SignatureRow;
}

/** Refuses unless the actor may sign this document now, or has already signed it. */
export async function openTurn(ctx: Context, actor: Actor, documentId: string): Promise<Turn> {
  const round = await loadRound(ctx.db, documentId);
  const theCase = await accessCase(ctx, ctx.db, actor, round.document.caseId);
  if (round.document.state === 'draft') throw new Problem('wrong_status');
  return turnIn(ctx, round, theCase, actor.id);
}

/** The same turn after others may have signed, rejected or sealed. */
export async function refreshTurn(ctx: Context, { document, theCase, own }: Turn): Promise<Turn> {
  return turnIn(ctx, await loadRound(ctx.db, document.id), theCase, own.signerId);
}

/** Null until the signer has signed. */
export function receiptOf({ certSerial, signedAt }: SignatureRow): SignatureReceipt | null {
  return certSerial && signedAt ? { certSerial, signedAt: signedAt.toISOString() } : null;
}

function turnIn(ctx: Context, round: Round, theCase: AccessedCase, signerId: string): Turn {
  const own = round.signatures.find(signature => signature.signerId === signerId);
  if (!own) throw new Problem('role_forbidden');
  if (round.document.state === 'void') throw new Problem('document_withdrawn');
  if (own.status === 'signed') return { ...round, theCase, own };
  // The round was read first and is open. A twin request may have sealed the case since.
  const action = own.role === 'notary' ? 'seal' : 'sign';
  const refusal =
    actionRefusal(action, 'awaiting_signatures', theCase.standings) ??
    turnRefusal(own, round.signatures, ctx.clock.now());
  if (refusal) throw new Problem(refusal);
  return { ...round, theCase, own };
}
