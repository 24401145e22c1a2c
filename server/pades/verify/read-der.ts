import { fromBER, type AsnType } from 'asn1js';

/** The library's own limit would refuse a revocation list of about 1,200 entries. */
const LIMITS = { maxNodes: 500_000 };

/** Bytes after the value, such as a signature's padding, are ignored. */
export function readDer(bytes: Uint8Array): AsnType {
  const { offset, result } = fromBER(new Uint8Array(bytes), LIMITS);
  if (offset < 0) throw new Error('The value is not DER');
  return result;
}
