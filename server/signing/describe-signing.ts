import type { CaseAction } from '@notary/core/cases/actions';
import type { Document, Signature } from '@notary/core/contract/case-view';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { turnRefusal, unsignedParties } from '@notary/core/signing/round';
import type { LoadedCase } from '../cases/load-case';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/database';
import type { DataKey } from '../platform/keys/data-key';
import { loadStandingRound, type DocumentRow, type Round, type SignatureRow } from './load-round';
import { signatures } from './tables';

type Gates = Partial<Record<CaseAction, Problem | null>>;

export interface SigningView {
  document: Document | null;
  signatures: Signature[];
  gates: Gates;
}

/** The case's newest document that is not void, who has signed it, and what must wait. */
export async function describeSigning(
  ctx: Context,
  db: Db,
  theCase: LoadedCase,
  actor: Actor,
): Promise<SigningView> {
  const round = await loadStandingRound(db, theCase.id);
  if (!round) return { document: null, signatures: [], gates: {} };
  return {
    document: toDocument(round.document),
    signatures: round.signatures.map(signature => toSignature(theCase.key, signature)),
    gates: gatesOf(round, actor, ctx.clock.now()),
  };
}

export function toDocument(row: DocumentRow): Document {
  const { id, caseId, version, state, fileRef, pageCount } = row;
  const { sha256, contentSha256, contentLength } = row;
  const hashes = { sha256, contentSha256, contentLength };
  return { id, caseId, version, state, final: state === 'final', fileRef, pageCount, ...hashes };
}

export function toSignature(key: DataKey, row: SignatureRow): Signature {
  const { id, documentId, signerId, role, status, certSerial } = row;
  const { signerName } = key.decrypt(signatures.details, id, row.details);
  const signedAt = row.signedAt?.toISOString() ?? null;
  return { id, documentId, signerId, signerName, role, status, certSerial, signedAt };
}

function gatesOf(round: Round, actor: Actor, now: Date): Gates {
  const own = round.signatures.find(({ signerId }) => signerId === actor.id);
  const refusal = own && turnRefusal(own, round.signatures, now);
  const turn = refusal ? new Problem(refusal) : null;
  const allSigned = unsignedParties(round.signatures).length === 0;
  return { sign: turn, seal: turn, witness: allSigned ? new Problem('parties_all_signed') : null };
}
