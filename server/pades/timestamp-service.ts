import { randomBytes } from 'node:crypto';
import type { Clock } from '@notary/core/time';
import { SHA256, signTimestampInfo } from './cms';
import { generalizedTime, integer, octets, oid, sequence } from './der';
import { OID } from './oids';
import type { Signer } from './signing-key';

export interface TimestampService {
  /** An RFC 3161 token over a SHA-256 digest, with the service's certificate inside. */
  stamp(digest: Buffer): Promise<Buffer>;
  /** The roots of an outside service, which the platform's own checks must trust too. */
  roots?: Buffer[];
}

/** The signer's certificate must have the `timestamp` profile. */
export function builtInTimestampService(signer: Signer, clock: Clock): TimestampService {
  return {
    stamp(digest) {
      const info = sequence(
        integer(1),
        oid(OID.timestampPolicy),
        sequence(SHA256, octets(digest)),
        integer(BigInt(`0x${randomBytes(16).toString('hex')}`)),
        generalizedTime(clock.now()),
      );
      return signTimestampInfo(signer, info);
    },
  };
}
