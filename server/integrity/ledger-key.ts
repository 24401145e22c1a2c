import {
  createPrivateKey,
  createPublicKey,
  sign,
  timingSafeEqual,
  type KeyObject,
} from 'node:crypto';
import type { Checkpoint, SignedCheckpoint } from '@notary/core/contract/integrity';
import { checkpointBytes } from '@notary/core/proofs/receipt';
import type { Context } from '../platform/context';

/** RFC 8410: what comes before the 32 bytes of an Ed25519 key in PKCS #8. */
const PKCS8_PREFIX = Buffer.from('302e020100300506032b657004220420', 'hex');

export function ledgerPublicKey(ctx: Context): string {
  const encoded = createPublicKey(privateKey(ctx)).export({ format: 'der', type: 'spki' });
  return encoded.subarray(-32).toString('hex');
}

export function signCheckpoint(ctx: Context, checkpoint: Checkpoint): SignedCheckpoint {
  const signature = sign(null, checkpointBytes(checkpoint), privateKey(ctx)).toString('hex');
  return { ...checkpoint, signature };
}

/** Ed25519 is deterministic, so the key's holder checks a signature by making it again. */
export function isOwnCheckpoint(ctx: Context, checkpoint: SignedCheckpoint): boolean {
  const expected = Buffer.from(signCheckpoint(ctx, checkpoint).signature);
  const stored = Buffer.from(checkpoint.signature);
  return stored.length === expected.length && timingSafeEqual(stored, expected);
}

/** Reading a key costs far more than signing with it. */
const parsed = new WeakMap<Context['keys'], KeyObject>();

/** Derived under the master key, so the database alone cannot sign, and rotation keeps it. */
function privateKey({ keys }: Context): KeyObject {
  const key = Buffer.concat([PKCS8_PREFIX, keys.secret('ledger checkpoints')]);
  const object = parsed.get(keys) ?? createPrivateKey({ key, format: 'der', type: 'pkcs8' });
  parsed.set(keys, object);
  return object;
}
