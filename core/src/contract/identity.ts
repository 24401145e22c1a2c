import { z } from 'zod';
import { endpoint } from './endpoint';
import { Day, Done, Id, IdNumberInput, lineInput } from './shapes';

export const EKYC_CONSENT_VERSION = 1;

export const giveConsent = endpoint({
  method: 'POST',
  path: '/consents',
  summary: 'Record consent to one purpose, in one version of its text',
  access: 'any_device',
  body: z.object({ purpose: z.enum(['ekyc']), version: z.int() }),
  reply: Done,
});

export const readCard = endpoint({
  method: 'POST',
  path: '/ekyc/card',
  summary: 'Read both sides of an ID card',
  access: 'any_device',
  body: z.object({ frontRef: Id, backRef: Id }),
  reply: z.object({
    idNumber: z.string().nullable(),
    fullName: z.string().nullable(),
    dateOfBirth: Day.nullable(),
  }),
});

export const verifyIdentity = endpoint({
  method: 'POST',
  path: '/ekyc/verify',
  summary: 'Check a person and their selfie against the population database',
  access: 'any_device',
  body: z.object({
    idNumber: IdNumberInput,
    fullName: lineInput(100),
    dateOfBirth: Day,
    selfieRef: Id,
  }),
  reply: z.object({
    result: z.enum(['match', 'mismatch', 'unavailable']),
    reason: z.string().optional(),
  }),
});
