import { z } from 'zod';
import { parseCheckCode } from '../proofs/check-code';
import { Wording } from '../wording';
import { endpoint } from './endpoint';
import { ById, Day, Done, Id, Instant, typed } from './shapes';

export const Consent = z.object({
  id: Id,
  purpose: z.enum(['ekyc']),
  version: z.int(),
  deviceMark: z.string(),
  givenAt: Instant,
  withdrawnAt: Instant.nullable(),
});
export type Consent = z.infer<typeof Consent>;

export const Consents = z.object({
  consents: z.array(Consent),
  /** The photos that are kept with the account. */
  photos: z.array(
    z.object({ kind: z.enum(['id_front', 'id_back', 'selfie']), keptUntil: Instant }),
  ),
});
export type Consents = z.infer<typeof Consents>;

export const listConsents = endpoint({
  method: 'GET',
  path: '/consents',
  summary: "The caller's consents, newest first, and the photos kept under them",
  access: 'known_device',
  reply: Consents,
});

export const withdrawConsent = endpoint({
  method: 'POST',
  path: '/consents/withdraw',
  summary: 'Withdraws a consent on every device, and destroys the photos kept under it',
  access: 'known_device',
  body: z.object({ purpose: Consent.shape.purpose }),
  reply: Done,
  perMinute: 10,
});

export const exportData = endpoint({
  method: 'GET',
  path: '/users/me/export',
  summary: "All of the caller's data: data.json, with their photos, pages and documents",
  access: 'known_device',
  reply: { file: 'application/zip' },
  perMinute: 3,
});

export const ErasurePlan = z.object({
  /** How many of the caller's cases meet each fate. */
  cases: z.record(z.enum(['erase', 'cancel', 'shared']), z.int()),
  /** The deeds that the law keeps. */
  retained: z.array(z.object({ caseId: Id, registryNumber: z.string(), until: Day })),
  /** Why the account itself would stay. */
  refusal: Wording.nullable(),
});
export type ErasurePlan = z.infer<typeof ErasurePlan>;

export const getErasurePlan = endpoint({
  method: 'GET',
  path: '/users/me/erasure-plan',
  summary: 'What a deletion request would do today',
  access: 'known_device',
  reply: ErasurePlan,
  perMinute: 60,
});

export const DeletionStatus = z.enum(['open', 'done', 'refused']);
export type DeletionStatus = z.infer<typeof DeletionStatus>;

/** All that the holder of a receipt code learns. It names nobody. */
export const DeletionReceipt = z.object({
  status: DeletionStatus,
  /** The English of `refusal`. */
  reason: z.string().nullable(),
  refusal: Wording.nullable(),
  retainedUntil: Day.nullable(),
  /** Deeds past their retention that stay because others rely on them. */
  sharedDeeds: z.int(),
  createdAt: Instant,
  /** It can be withdrawn until then. */
  dueAt: Instant,
  endedAt: Instant.nullable(),
});
export type DeletionReceipt = z.infer<typeof DeletionReceipt>;

export const DeletionRequest = DeletionReceipt.extend({ id: Id, userId: Id });
export type DeletionRequest = z.infer<typeof DeletionRequest>;

export const OwnDeletionRequest = DeletionRequest.extend({ receiptCode: z.string() });
export type OwnDeletionRequest = z.infer<typeof OwnDeletionRequest>;

export const requestDeletion = endpoint({
  method: 'POST',
  path: '/deletion-requests',
  summary: "Asks for the caller's data to be erased. While a request is open, it is the reply",
  access: 'known_device',
  reply: DeletionRequest,
  perMinute: 5,
});

export const listDeletionRequests = endpoint({
  method: 'GET',
  path: '/deletion-requests',
  summary: "The caller's requests with their receipt codes, newest first",
  access: 'known_device',
  reply: z.array(OwnDeletionRequest),
});

export const withdrawDeletion = endpoint({
  method: 'DELETE',
  path: '/deletion-requests/:id',
  summary: 'Withdraws a request that is not yet due',
  access: 'known_device',
  params: ById,
  reply: Done,
});

export const checkDeletionReceipt = endpoint({
  method: 'POST',
  path: '/deletion-receipts',
  summary: 'How a deletion request stands, for whoever holds its receipt code',
  access: 'public',
  body: z.object({ code: typed(parseCheckCode, 'receipt_code_invalid') }),
  secrets: ['code'],
  reply: DeletionReceipt,
  perMinute: 30,
});
