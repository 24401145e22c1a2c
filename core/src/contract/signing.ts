import { z } from 'zod';
import { CertificateState } from '../signing/certificates';
import { parsePin } from '../signing/pin';
import { CodeInput } from './accounts';
import { Document, Signature } from './case-view';
import { endpoint } from './endpoint';
import { ById, Done, Id, Instant, Sha256, textInput, typed } from './shapes';

export const PinInput = typed(parsePin, 'pin_invalid');

export const PinState = z.object({
  triesLeft: z.int(),
  lockedUntil: Instant.nullable(),
  /** Null until a PIN is chosen. */
  certificate: z
    .object({ serial: z.string(), expiresAt: Instant, state: CertificateState })
    .nullable(),
});
export type PinState = z.infer<typeof PinState>;

export const getPinState = endpoint({
  method: 'GET',
  path: '/users/me/pin',
  summary: "Read the caller's tries left, lock and certificate",
  access: 'verified',
  reply: PinState,
});

export const setPin = endpoint({
  method: 'POST',
  path: '/users/me/pin',
  summary: 'Choose the first signing PIN, which makes a key and a certificate',
  access: 'verified',
  body: z.object({ pin: PinInput }),
  secrets: ['pin'],
  reply: Done,
});

export const changePin = endpoint({
  method: 'PUT',
  path: '/users/me/pin',
  summary: 'Change the signing PIN. A wrong current PIN counts towards the lock',
  access: 'verified',
  body: z.object({ currentPin: PinInput, pin: PinInput }),
  secrets: ['currentPin', 'pin'],
  reply: Done,
});

export const requestPinReset = endpoint({
  method: 'POST',
  path: '/users/me/pin/reset-code',
  summary: "Send a one-time code for resetting the PIN to the caller's phone",
  access: 'verified',
  reply: z.object({ resendAt: Instant }),
});

export const resetPin = endpoint({
  method: 'POST',
  path: '/users/me/pin/reset',
  summary: 'Replace a forgotten PIN, its key and its certificate, with a code and a selfie',
  access: 'verified',
  body: z.object({ code: CodeInput, selfieRef: Id, pin: PinInput }),
  secrets: ['code', 'pin'],
  reply: Done,
});

export const renewCertificate = endpoint({
  method: 'POST',
  path: '/users/me/certificate/renew',
  summary: 'Replace a certificate that has expired or soon will, and its key',
  access: 'verified',
  body: z.object({ pin: PinInput }),
  secrets: ['pin'],
  reply: Done,
});

export const reportCompromise = endpoint({
  method: 'POST',
  path: '/users/me/certificate/revoke',
  summary:
    'Report that someone else knows the PIN: revoke, and void the open rounds signed with it',
  access: 'verified',
  reply: Done,
});

export const WitnessingInput = z.object({
  presentPartyIds: z.array(Id).min(1, 'nobody_present').max(50),
  originalsCompared: z.literal(true, 'required'),
  noConflict: z.literal(true, 'required'),
  photoRef: Id.optional(),
});
export type WitnessingInput = z.infer<typeof WitnessingInput>;

export const startWitnessing = endpoint({
  method: 'POST',
  path: '/cases/:id/witnessings',
  summary: 'Record who is before the notary. They can then sign for an hour',
  access: 'notary',
  params: ById,
  body: WitnessingInput,
  reply: Done,
});

export const Witnessing = z.object({
  id: Id,
  documentId: Id,
  presentSignerIds: z.array(Id),
  hasPhoto: z.boolean(),
  startedAt: Instant,
  endsAt: Instant,
});
export type Witnessing = z.infer<typeof Witnessing>;

export const listWitnessings = endpoint({
  method: 'GET',
  path: '/cases/:id/witnessings',
  summary: "List a case's witnessed signings, newest first",
  access: 'verified',
  params: ById,
  reply: z.array(Witnessing),
});

export const getWitnessPhoto = endpoint({
  method: 'GET',
  path: '/witnessings/:id/photo',
  summary: "Download the photo of a witnessed signing. For the office's notaries only",
  access: 'notary',
  params: ById,
  reply: { file: 'image/jpeg' },
});

export const SignatureReceipt = z.object({ certSerial: z.string(), signedAt: Instant });
export type SignatureReceipt = z.infer<typeof SignatureReceipt>;

export const signDocument = endpoint({
  method: 'POST',
  path: '/documents/:id/sign',
  summary: "Sign with the PIN. The notary's signature also seals the deed",
  access: 'verified',
  params: ById,
  body: z.object({ pin: PinInput, contentSha256: Sha256.optional() }),
  secrets: ['pin'],
  reply: SignatureReceipt,
});

export const RejectionInput = z.object({ reason: textInput(1000) });

export const rejectDocument = endpoint({
  method: 'POST',
  path: '/documents/:id/reject',
  summary: 'Decline to sign, or withdraw a signature before sealing. The case returns to review',
  access: 'verified',
  params: ById,
  body: RejectionInput,
  reply: Done,
});

export const getDocument = endpoint({
  method: 'GET',
  path: '/documents/:id',
  summary: "Read a document's state and hashes",
  access: 'verified',
  params: ById,
  reply: Document,
});

export const listSignatures = endpoint({
  method: 'GET',
  path: '/documents/:id/signatures',
  summary: "List a document's signatures, those of a void round too",
  access: 'verified',
  params: ById,
  reply: z.array(Signature),
});

export const downloadDocument = endpoint({
  method: 'GET',
  path: '/documents/:id/file',
  summary: 'Download the PDF with its signatures so far, after checking its integrity',
  access: 'verified',
  params: ById,
  reply: { file: 'application/pdf' },
});

export const getRootCertificate = endpoint({
  method: 'GET',
  path: '/ca/root.pem',
  summary: 'Download the certificate that anchors all signatures',
  access: 'public',
  reply: { file: 'application/x-pem-file' },
});

export const getRevocationList = endpoint({
  method: 'GET',
  path: '/ca/:generation/revoked.crl',
  summary: "Download an issuing authority's revocation list. The first authority is 1",
  access: 'public',
  params: z.object({ generation: z.coerce.number<number>().int().min(1).max(10_000) }),
  reply: { file: 'application/pkix-crl' },
  perMinute: 60,
});
