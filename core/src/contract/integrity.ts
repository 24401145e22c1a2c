import { z } from 'zod';
import { parseCheckCode } from '../proofs/check-code';
import { FINDINGS, type FindingCode } from '../proofs/findings';
import { endpoint } from './endpoint';
import { ById, Id, Instant, Sha256, typed } from './shapes';

const Count = z.number().int().nonnegative();

const SignatureReport = z.object({
  /** The PDF's field. */
  slot: z.string(),
  signer: z.string().nullable(),
  issuer: z.string().nullable(),
  certSerial: z.string().nullable(),
  /** From the timestamp or, without one, as the signer claims. */
  signedAt: Instant.nullable(),
  timestamped: z.boolean(),
  /** What it signed is what the file now shows. */
  intact: z.boolean(),
  /** Its certificate leads to a trusted root, and held when it signed. */
  trusted: z.boolean(),
});
export type SignatureReport = z.infer<typeof SignatureReport>;

export const Finding = z.object({
  code: z.enum(Object.keys(FINDINGS) as FindingCode[]),
  slot: z.string().nullable(),
});
export type Finding = z.infer<typeof Finding>;

export const VerificationReport = z.object({
  verdict: z.enum(['valid', 'invalid', 'indeterminate']),
  signatures: z.array(SignatureReport),
  timestamps: z.array(SignatureReport),
  findings: z.array(Finding),
});
export type VerificationReport = z.infer<typeof VerificationReport>;

export const LedgerEntry = z.object({
  documentId: Id,
  documentSha256: Sha256,
  registryNumber: z.string(),
  /** The head of the case's event chain at sealing. */
  chainHash: Sha256,
  sealedAt: Instant,
});
export type LedgerEntry = z.infer<typeof LedgerEntry>;

const Checkpoint = z.object({ officeId: Id, size: Count, rootHash: Sha256, issuedAt: Instant });
export type Checkpoint = z.infer<typeof Checkpoint>;

export const SignedCheckpoint = Checkpoint.extend({
  /** Ed25519. */
  signature: z.string().regex(/^[0-9a-f]{128}$/),
});
export type SignedCheckpoint = z.infer<typeof SignedCheckpoint>;

export const Receipt = z.object({
  entry: LedgerEntry,
  position: Count,
  proof: z.array(Sha256),
  checkpoint: SignedCheckpoint,
});
export type Receipt = z.infer<typeof Receipt>;

const DeedReference = z.object({
  registryNumber: z.string(),
  bookNumber: z.string().nullable(),
  notarizedAt: Instant,
});

/** What anyone who holds the code may know: no party's name, and nothing of the content. */
export const PublicDeed = DeedReference.extend({
  officeName: z.string(),
  officeAddress: z.string(),
  notaryName: z.string(),
  specimen: z.boolean(),
  corrects: DeedReference.nullable(),
  corrections: z.array(DeedReference),
  receipt: Receipt,
});
export type PublicDeed = z.infer<typeof PublicDeed>;

export const checkDeed = endpoint({
  method: 'POST',
  path: '/checks',
  summary: 'Look a deed up by the code printed on it',
  access: 'public',
  body: z.object({ code: typed(parseCheckCode, 'check_code_invalid') }),
  secrets: ['code'],
  perMinute: 30,
  reply: PublicDeed,
});

export const verifyDocument = endpoint({
  method: 'GET',
  path: '/documents/:id/verification',
  summary: "Check a sealed deed's signatures, certificates and timestamps",
  access: 'verified',
  params: ById,
  perMinute: 30,
  reply: VerificationReport,
});

export const getReceipt = endpoint({
  method: 'GET',
  path: '/documents/:id/receipt',
  summary: "Get the proof that a deed is in its office's ledger",
  access: 'verified',
  params: ById,
  reply: Receipt,
});

export const getLedgerKey = endpoint({
  method: 'GET',
  path: '/ledger/key',
  summary: 'Get the Ed25519 public key that signs checkpoints',
  access: 'public',
  reply: z.object({ publicKey: Sha256 }),
});

export const getCheckpoint = endpoint({
  method: 'GET',
  path: '/offices/:id/ledger/checkpoint',
  summary: "Get the signed head of an office's ledger",
  access: 'public',
  params: ById,
  perMinute: 60,
  reply: SignedCheckpoint,
});

const Size = z.coerce
  .number()
  .int()
  .nonnegative()
  .max(2 ** 31 - 1);

export const getConsistency = endpoint({
  method: 'GET',
  path: '/offices/:id/ledger/consistency',
  summary: "Get the proof that an office's ledger only grew between two sizes",
  access: 'public',
  params: ById,
  query: z.object({ from: Size, to: Size }),
  perMinute: 60,
  reply: z.object({ proof: z.array(Sha256) }),
});
