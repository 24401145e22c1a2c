import { z } from 'zod';
import { CASE_ACTIONS } from '../cases/actions';
import { EventKind } from '../cases/events';
import {
  Capacity,
  CaseStatus,
  CaseType,
  DocumentState,
  Invitation,
  OfficeType,
  SignatureStatus,
  SignerRole,
  Transaction,
  Verification,
} from '../model';
import { Wording } from '../wording';
import { endpoint } from './endpoint';
import { ById, Day, Id, Instant, Sha256 } from './shapes';

export const Office = z.object({
  id: Id,
  name: z.string(),
  unitCode: z.string(),
  type: OfficeType,
  provinceCode: z.string(),
  address: z.string(),
});
export type Office = z.infer<typeof Office>;

/** A case as a row of a list. */
export const CaseSummary = z.object({
  id: Id,
  officeId: Id,
  officeName: z.string(),
  type: CaseType,
  transaction: Transaction.nullable(),
  status: CaseStatus,
  createdBy: Id,
  creatorName: z.string(),
  assignedClerk: Id.nullable(),
  assignedNotary: Id.nullable(),
  registryNumber: z.string().nullable(),
  dueOn: Day.nullable(),
  overdue: z.boolean(),
  /** The caller is invited and has not answered, and so sees only inviter, office and type. */
  invited: z.boolean(),
  createdAt: Instant,
  notarizedAt: Instant.nullable(),
});
export type CaseSummary = z.infer<typeof CaseSummary>;

export const PartyPhoto = z.enum(['card', 'selfie']);
export type PartyPhoto = z.infer<typeof PartyPhoto>;

export const Party = z.object({
  id: Id,
  caseId: Id,
  userId: Id.nullable(),
  idNumber: z.string(),
  phone: z.string(),
  fullName: z.string().nullable(),
  capacity: Capacity.nullable(),
  invitation: Invitation,
  verification: Verification,
  verifiedAt: Instant.nullable(),
  /** The notary who compared face and card at the counter, in place of a selfie. */
  verifiedByName: z.string().nullable(),
  /** The photos of this party that the caller may fetch. */
  photos: z.array(PartyPhoto),
});
export type Party = z.infer<typeof Party>;

export const Page = z.object({ id: Id, caseId: Id, order: z.int(), fileRef: Id, sha256: Sha256 });
export type Page = z.infer<typeof Page>;

/** A rectangle on the stored page, as shares of its width and height. */
export const Region = z.object({
  left: z.number(),
  top: z.number(),
  width: z.number(),
  height: z.number(),
});
export type Region = z.infer<typeof Region>;

export const ExtractedField = z.object({
  id: Id,
  caseId: Id,
  key: z.string(),
  value: z.string(),
  confidence: z.number().min(0).max(1),
  /** Who typed or confirmed the value. Null while it is only the recognizer's reading. */
  editedBy: Id.nullable(),
  editorName: z.string().nullable(),
  pageId: Id.nullable(),
  region: Region.nullable(),
});
export type ExtractedField = z.infer<typeof ExtractedField>;

export const TimelineStep = z.object({
  kind: EventKind,
  at: Instant,
  actorName: z.string().nullable(),
  note: z.string().nullable(),
});
export type TimelineStep = z.infer<typeof TimelineStep>;

export const Document = z.object({
  id: Id,
  caseId: Id,
  version: z.int(),
  state: DocumentState,
  final: z.boolean(),
  fileRef: Id,
  /** Of the file as it stands, with the signatures so far. */
  sha256: Sha256,
  /** Of the file's first `contentLength` bytes: the frozen content, which signing never changes. */
  contentSha256: Sha256,
  contentLength: z.int(),
  pageCount: z.int(),
});
export type Document = z.infer<typeof Document>;

export const Signature = z.object({
  id: Id,
  documentId: Id,
  signerId: Id,
  signerName: z.string(),
  role: SignerRole,
  status: SignatureStatus,
  certSerial: z.string().nullable(),
  signedAt: Instant.nullable(),
});
export type Signature = z.infer<typeof Signature>;

/** An action that is the caller's to take in this status. `closed` says why it must wait. */
export const OfferedAction = z.object({
  action: z.enum(CASE_ACTIONS),
  closed: z.object({ code: z.string(), reason: Wording }).nullable(),
});
export type OfferedAction = z.infer<typeof OfferedAction>;

export const CaseView = CaseSummary.extend({
  office: Office,
  /** Grows with each change. Send it back with an edit, and a stale edit is refused. */
  revision: z.int(),
  viewer: z.enum(['party', 'invitee', 'staff']),
  nextActor: z.enum(['creator', 'parties', 'clerk', 'notary', 'authority']).nullable(),
  /** The caller's last population check is too old to count for this case. */
  selfieNeeded: z.boolean(),
  clerkName: z.string().nullable(),
  notaryName: z.string().nullable(),
  returnNote: z.string().nullable(),
  riskJustification: z.string().nullable(),
  bookNumber: z.string().nullable(),
  feeVnd: z.number().nullable(),
  correctsCaseId: Id.nullable(),
  corrections: z.array(z.object({ caseId: Id, registryNumber: z.string(), notarizedAt: Instant })),
  parties: z.array(Party),
  pages: z.array(Page),
  fields: z.array(ExtractedField),
  timeline: z.array(TimelineStep),
  /** The newest version that is not void. */
  document: Document.nullable(),
  signatures: z.array(Signature),
  actions: z.array(OfferedAction),
});
export type CaseView = z.infer<typeof CaseView>;

export const getCase = endpoint({
  method: 'GET',
  path: '/cases/:id',
  summary: 'Read a case, with the actions open to the caller',
  access: 'verified',
  params: ById,
  reply: CaseView,
});
