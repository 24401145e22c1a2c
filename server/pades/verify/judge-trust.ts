import type { FindingCode } from '@notary/core/proofs/findings';
import type { CheckedClaim } from './check-claim';
import type { CheckedCms, CheckedToken } from './check-cms';
import { trustFindings, type Evidence, type Use } from './trust';

/**
 * For each claim, the reasons not to trust it. A certificate is judged at the earliest time at which
 * a trusted timestamp shows that its signature existed, so a deed outlives its certificates.
 */
export function judgeTrust(
  claims: CheckedClaim[],
  embedded: Evidence,
  { now, isDeed }: { now: Date; isDeed: boolean },
): FindingCode[][] {
  const evidence = withEnclosed(embedded, claims);
  const judge = (cms: CheckedCms, use: Use): FindingCode[] => {
    try {
      const findings = trustFindings(cms.signer, use, evidence);
      return cms.isWeak ? [...findings, 'algorithm_weak'] : findings;
    } catch {
      // A certificate or a revocation list has a key or an algorithm that cannot be read.
      return ['format_unsupported'];
    }
  };
  const judgeToken = (token: CheckedToken): FindingCode[] =>
    judge(token, {
      purpose: 'timestamp',
      at: token.time,
      isProven: true,
      needsRevocationList: false,
    });
  const provenTimes = claims.map(({ token, fault }) =>
    token && !fault && judgeToken(token).length === 0 ? token.time : null,
  );

  return claims.map(({ cms, token, isTimestamp }, index) => {
    if (!cms) return [];
    if (isTimestamp && token) return judgeToken(token);
    const proven = provenTimes.slice(index).find(time => time !== null);
    const findings = judge(cms, {
      purpose: 'signature',
      at: proven ?? now,
      isProven: proven !== undefined,
      needsRevocationList: isDeed,
    });
    const lacksOwnTime = isDeed && findings.length === 0 && !provenTimes[index];
    return lacksOwnTime ? ['time_unproven'] : findings;
  });
}

function withEnclosed(evidence: Evidence, claims: CheckedClaim[]): Evidence {
  const containers = claims.flatMap(({ cms, token }) => [cms, token]).filter(cms => cms !== null);
  const certificates = [...evidence.certificates, ...containers.flatMap(cms => cms.certificates)];
  return {
    roots: evidence.roots,
    certificates: [...new Map(certificates.map(one => [one.x509.fingerprint256, one])).values()],
    revocationLists: [
      ...evidence.revocationLists,
      ...containers.flatMap(cms => cms.revocationLists),
    ],
  };
}
