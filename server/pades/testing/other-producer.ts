import type { Signer as LibpdfSigner, TimestampAuthority } from '@libpdf/core';
import type { Signer } from '../signing-key';
import type { TimestampService } from '../timestamp-service';

/** The same key, for @libpdf/core to sign with. */
export function libpdfSigner({ key, certificate, chain }: Signer): LibpdfSigner {
  return {
    certificate: new Uint8Array(certificate),
    certificateChain: chain.map(link => new Uint8Array(link)),
    keyType: 'EC',
    signatureAlgorithm: 'ECDSA',
    sign: async data => new Uint8Array(await key.sign(data)),
  };
}

export function libpdfTimestamps(service: TimestampService): TimestampAuthority {
  return { timestamp: async digest => new Uint8Array(await service.stamp(Buffer.from(digest))) };
}
