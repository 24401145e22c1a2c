import { DAY, later } from '@notary/core/time';
import { factsOf } from './certificate-facts';
import { certificateTime, context, integer, sequence, tagged } from './der';
import { OID } from './oids';
import { algorithmOf, type Signer } from './signing-key';
import { extension, issuerKeyExtensions, signedBy } from './x509';

const LIFETIME = 7 * DAY;

/** Nothing but a reported compromise revokes a certificate. */
const KEY_COMPROMISE = sequence(extension(OID.revocationReason, tagged(0x0a, Buffer.of(1))));

export interface Revocation {
  serial: string;
  revokedAt: Date;
}

/** An RFC 5280 list, in DER. */
export function issueRevocationList(
  issuer: Signer,
  { revoked, now }: { revoked: Revocation[]; now: Date },
): Promise<Buffer> {
  const entries = revoked.map(({ serial, revokedAt }) =>
    sequence(integer(BigInt(`0x${serial}`)), certificateTime(revokedAt), KEY_COMPROMISE),
  );
  const content = sequence(
    integer(1),
    algorithmOf(issuer.key),
    factsOf(issuer.certificate).subject,
    certificateTime(now),
    certificateTime(later(now, LIFETIME)),
    ...(entries.length > 0 ? [sequence(Buffer.concat(entries))] : []),
    context(
      0,
      sequence(
        ...issuerKeyExtensions(issuer.certificate),
        extension(OID.revocationListNumber, integer(now.getTime())),
      ),
    ),
  );
  return signedBy(issuer.key, content);
}
