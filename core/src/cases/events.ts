import { z } from 'zod';

/** The steps that a case's timeline records. */
export const EventKind = z.enum([
  'created',
  'submitted',
  'opened',
  'returned',
  'party_added',
  'party_changed',
  'party_removed',
  'party_accepted',
  'party_declined',
  'party_verified',
  'party_failed',
  'type_changed',
  'particulars_set',
  'pages_changed',
  'recognized',
  'fields_edited',
  'drafted',
  'risk_checked',
  'warning_justified',
  'forwarded',
  'notary_changed',
  'reassigned',
  'witnessed',
  'signed',
  'rejected',
  'round_voided',
  'notarized',
  'archived',
  'corrected',
  'cancelled',
  'refused',
]);
export type EventKind = z.infer<typeof EventKind>;

/** Parties never learn of warnings or justifications, so these steps show to staff alone. */
export const STAFF_ONLY_EVENTS: readonly EventKind[] = ['risk_checked', 'warning_justified'];
