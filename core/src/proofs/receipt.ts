import { ed25519 } from '@noble/curves/ed25519.js';
import { hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Checkpoint, LedgerEntry, Receipt, SignedCheckpoint } from '../contract/integrity';
import { leafHash, provesInclusion } from './merkle';

export type ReceiptFault = 'other_document' | 'not_in_ledger' | 'checkpoint_forged';

/** Needs no connection: only the hash of the file in hand and the platform's public key. */
export function receiptFault(
  { entry, position, proof, checkpoint }: Receipt,
  documentSha256: string,
  publicKey: string,
): ReceiptFault | null {
  if (entry.documentSha256 !== documentSha256) return 'other_document';
  const leaf = { position, hash: entryHash(entry) };
  if (!provesInclusion(leaf, proof, checkpoint)) return 'not_in_ledger';
  return isSignedBy(publicKey, checkpoint) ? null : 'checkpoint_forged';
}

export function entryHash(entry: LedgerEntry): string {
  const { documentId, documentSha256, registryNumber, chainHash, sealedAt } = entry;
  const lines = ['notary-entry/1', documentId, documentSha256, registryNumber, chainHash, sealedAt];
  return leafHash(lines.join('\n'));
}

export function checkpointBytes({ officeId, size, rootHash, issuedAt }: Checkpoint): Uint8Array {
  return utf8ToBytes(['notary-checkpoint/1', officeId, size, rootHash, issuedAt].join('\n'));
}

export function isSignedBy(publicKey: string, checkpoint: SignedCheckpoint): boolean {
  const signature = hexToBytes(checkpoint.signature);
  const strict = { zip215: false };
  return ed25519.verify(signature, checkpointBytes(checkpoint), hexToBytes(publicKey), strict);
}
