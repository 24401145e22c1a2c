import { z } from 'zod';
import { endpoint } from './endpoint';
import { ById, Done, Id, Instant, Sha256 } from './shapes';

export const setPin = endpoint({
  method: 'POST',
  path: '/users/me/pin',
  summary: 'Choose the first signing PIN, which makes a key and a certificate',
  access: 'verified',
  body: z.object({ pin: z.string() }),
  secrets: ['pin'],
  reply: Done,
});

export const startWitnessing = endpoint({
  method: 'POST',
  path: '/cases/:id/witnessings',
  summary: 'Record who is before the notary. They can then sign for an hour',
  access: 'notary',
  params: ById,
  body: z.object({
    presentPartyIds: z.array(Id).min(1).max(50),
    originalsCompared: z.literal(true),
    noConflict: z.literal(true),
    photoRef: Id.optional(),
  }),
  reply: Done,
});

export const signDocument = endpoint({
  method: 'POST',
  path: '/documents/:id/sign',
  summary: "Sign with the PIN. The notary's signature also seals the deed",
  access: 'verified',
  params: ById,
  body: z.object({ pin: z.string(), contentSha256: Sha256.optional() }),
  secrets: ['pin'],
  reply: z.object({ certSerial: z.string(), signedAt: Instant }),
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
