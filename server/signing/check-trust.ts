import { Problem } from '@notary/core/problem';
import type { FindingCode } from '@notary/core/proofs/findings';
import { MINUTE } from '@notary/core/time';
import type { Signer } from '../pades/signing-key';
import { openToken } from '../pades/verify/check-cms';
import { parseCertificate } from '../pades/verify/parsed-certificate';
import { trustFindings, type Use } from '../pades/verify/trust';
import type { Context } from '../platform/context';
import type { RevocationList } from '../providers/http-revocation-lists';

/** A deed shows this server's time, and its timestamps must bear that out. */
const CLOCK_TOLERANCE = 5 * MINUTE;

/** A signature cannot be taken back, so a token that would not verify later is refused now. */
export async function checkOutsideToken(
  ctx: Context,
  token: Buffer,
  roots: Buffer[],
): Promise<void> {
  const { signer, certificates, info, isWeak } = openToken(token);
  if (Math.abs(info.genTime.getTime() - ctx.clock.now().getTime()) > CLOCK_TOLERANCE) {
    throw new Error("The timestamp service's clock differs from this server's");
  }
  const revocationLists = (await outsideLists(ctx)).map(list => list.fields);
  const evidence = { roots: roots.map(parseCertificate), certificates, revocationLists };
  const findings = trustFindings(signer, useAt('timestamp', info.genTime), evidence);
  if (isWeak) findings.push('algorithm_weak');
  if (findings.length > 0) throw new Error(`The timestamp is not trusted: ${findings.join(', ')}`);
}

/** False once an authority of the chain has expired, or was revoked by the issuer above it. */
export async function isSoundNow(
  ctx: Context,
  signer: Omit<Signer, 'key'>,
  purpose: Use['purpose'] = 'signature',
): Promise<boolean> {
  return chainFindings(signer, purpose, ctx.clock.now(), await outsideLists(ctx)).length === 0;
}

/** What a verifier would hold against the chain of one of this platform's certificates. */
export function chainFindings(
  { certificate, chain }: Omit<Signer, 'key'>,
  purpose: Use['purpose'],
  at: Date,
  lists: RevocationList[] = [],
): FindingCode[] {
  const certificates = chain.map(parseCertificate);
  const revocationLists = lists.map(list => list.fields);
  const evidence = { roots: certificates.slice(-1), certificates, revocationLists };
  const findings = trustFindings(parseCertificate(certificate), useAt(purpose, at), evidence);
  // The list for the certificate itself is this platform's, and is made when it is embedded.
  return findings.filter(code => code !== 'revocation_unknown');
}

export async function outsideLists(ctx: Context): Promise<RevocationList[]> {
  try {
    return (await ctx.outsideLists?.()) ?? [];
  } catch (cause) {
    throw new Problem('revocation_lists_failed', {}, { cause });
  }
}

function useAt(purpose: Use['purpose'], at: Date): Use {
  return { purpose, at, isProven: true, needsRevocationList: false };
}
