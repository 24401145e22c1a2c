import { randomBytes } from 'node:crypto';
import { SECOND } from '@notary/core/time';
import { Sequence, fromBER } from 'asn1js';
import { SHA256 } from '../pades/cms';
import { TRUE, integer, octets, sequence } from '../pades/der';
import type { TimestampService } from '../pades/timestamp-service';
import { openToken } from '../pades/verify/check-cms';

const TIMEOUT = 10 * SECOND;

/** The operator's RFC 3161 service. A token is used only if it answers this very request. */
export function httpTimestampService(
  url: string,
  roots: Buffer[],
  timeoutMs = TIMEOUT,
): TimestampService {
  return {
    roots,
    async stamp(digest) {
      const nonce = randomBytes(8).readBigUInt64BE();
      const wantsCertificate = TRUE;
      const imprint = sequence(SHA256, octets(digest));
      const response = await fetch(url, {
        method: 'POST',
        headers: { 'content-type': 'application/timestamp-query' },
        body: new Uint8Array(sequence(integer(1), imprint, integer(nonce), wantsCertificate)),
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) throw new Error(`The timestamp service answered ${response.status}`);

      const reply = fromBER(await response.arrayBuffer()).result;
      const granted = reply instanceof Sequence ? reply.valueBlock.value[1] : undefined;
      if (!granted) throw new Error('The timestamp service refused the request');
      const token = Buffer.from(granted.valueBeforeDecodeView);
      const { info, matches } = openToken(token);
      const isAnswer =
        digest.equals(info.messageImprint.hashedMessage.valueBlock.valueHexView) &&
        info.nonce?.toBigInt() === nonce;
      if (!matches || !isAnswer) throw new Error('The timestamp service sent a wrong token');
      return token;
    },
  };
}
