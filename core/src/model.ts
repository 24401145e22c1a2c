import { z } from 'zod';

export const Role = z.enum(['citizen', 'clerk', 'notary', 'manager']);
export type Role = z.infer<typeof Role>;

export const EkycStatus = z.enum(['unverified', 'pending', 'verified', 'failed']);
export type EkycStatus = z.infer<typeof EkycStatus>;

export const OfficeType = z.enum(['notary_office', 'certification_unit']);
export type OfficeType = z.infer<typeof OfficeType>;

export const CaseType = z.enum([
  'contract',
  'declaration',
  'copy_certification',
  'signature_certification',
]);
export type CaseType = z.infer<typeof CaseType>;

export const CaseStatus = z.enum([
  'draft',
  'submitted',
  'in_review',
  'returned',
  'awaiting_signatures',
  'notarized',
  'archived',
  'cancelled',
]);
export type CaseStatus = z.infer<typeof CaseStatus>;

/** What a case does in law. Each kind has one template. */
export const Transaction = z.enum([
  'land_sale',
  'gift',
  'vehicle_sale',
  'mortgage',
  'lease',
  'power_of_attorney',
  'declaration',
  'certified_copy',
  'certified_signature',
]);
export type Transaction = z.infer<typeof Transaction>;

export const Capacity = z.enum([
  'seller',
  'buyer',
  'donor',
  'donee',
  'mortgagor',
  'mortgagee',
  'lessor',
  'lessee',
  'principal',
  'attorney',
  'declarant',
  'requester',
  'witness',
  'interpreter',
]);
export type Capacity = z.infer<typeof Capacity>;

export const Invitation = z.enum(['invited', 'accepted', 'declined']);
export type Invitation = z.infer<typeof Invitation>;

export const Verification = z.enum(['pending', 'verified', 'failed']);
export type Verification = z.infer<typeof Verification>;

/** A draft is frozen by forwarding, then becomes final by sealing or void by a change or rejection. */
export const DocumentState = z.enum(['draft', 'frozen', 'void', 'final']);
export type DocumentState = z.infer<typeof DocumentState>;

export const SignerRole = z.enum(['party', 'notary']);
export type SignerRole = z.infer<typeof SignerRole>;

export const SignatureStatus = z.enum(['requested', 'signed', 'rejected']);
export type SignatureStatus = z.infer<typeof SignatureStatus>;

export const Severity = z.enum(['low', 'medium', 'high']);
export type Severity = z.infer<typeof Severity>;

export const SyncStatus = z.enum(['queued', 'sending', 'accepted', 'rejected', 'failed']);
export type SyncStatus = z.infer<typeof SyncStatus>;

export const DeletionStatus = z.enum(['open', 'done', 'refused']);
export type DeletionStatus = z.infer<typeof DeletionStatus>;

export const Sex = z.enum(['male', 'female']);
export type Sex = z.infer<typeof Sex>;
