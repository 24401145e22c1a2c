import { z } from 'zod';
import { MAX_PARTIES } from '../cases/parties';
import { Capacity, CaseType, Transaction } from '../model';
import { MAX_PAGES } from '../photos';
import { PartyPhoto } from './case-view';
import { endpoint } from './endpoint';
import { CheckOutcome } from './identity';
import { ById, Done, Id, IdNumberInput, PhoneInput, textInput } from './shapes';

export * from './cases-lists';

const ByPart = z.object({ id: Id, partId: Id });

/** The revision that the editor saw. If the case has changed since, the edit is refused as stale. */
const revision = z.int().optional();

export const createCase = endpoint({
  method: 'POST',
  path: '/cases',
  summary: 'Start a request as a draft, with the caller as its first party',
  access: 'verified',
  body: z.object({
    /** A client that works offline chooses the id, so that it can queue what follows. */
    id: Id.optional(),
    type: CaseType,
    officeId: Id,
  }),
  reply: ById,
  perMinute: 120,
});

export const editRequest = endpoint({
  method: 'PATCH',
  path: '/cases/:id',
  summary: "Change a request's type or, before its first submission, its office",
  access: 'verified',
  params: ById,
  body: z.object({ revision, type: CaseType.optional(), officeId: Id.optional() }),
  reply: Done,
});

export const PartyInput = z.object({
  idNumber: IdNumberInput,
  phone: PhoneInput,
  capacity: Capacity.optional(),
});
export type PartyInput = z.infer<typeof PartyInput>;

export const addParty = endpoint({
  method: 'POST',
  path: '/cases/:id/parties',
  summary: 'Invite a party. The reply is the same whether or not they have an account',
  access: 'verified',
  params: ById,
  body: PartyInput,
  reply: ById,
});

export const changeParty = endpoint({
  method: 'PUT',
  path: '/cases/:id/parties/:partId',
  summary: 'Correct a party or invite them again. They must accept and be verified anew',
  access: 'verified',
  params: ByPart,
  body: PartyInput.extend({ revision }),
  reply: Done,
});

export const removeParty = endpoint({
  method: 'DELETE',
  path: '/cases/:id/parties/:partId',
  summary: 'Remove a party, who loses all access to the case',
  access: 'verified',
  params: ByPart,
  reply: Done,
});

export const acceptInvitation = endpoint({
  method: 'POST',
  path: '/cases/:id/accept',
  summary: 'Join a case as a party',
  access: 'verified',
  params: ById,
  reply: Done,
});

export const declineInvitation = endpoint({
  method: 'POST',
  path: '/cases/:id/decline',
  summary: 'Decline to be a party',
  access: 'verified',
  params: ById,
  reply: Done,
});

export const verifySelf = endpoint({
  method: 'POST',
  path: '/cases/:id/verify',
  summary: 'Be verified for a case, by a selfie or by a check passed in the last 24 hours',
  access: 'verified',
  params: ById,
  body: z.object({ selfieRef: Id.optional() }),
  reply: CheckOutcome,
});

export const verifyPartyAtCounter = endpoint({
  method: 'POST',
  path: '/cases/:id/parties/:partId/verify',
  summary: "Verify a party in person: the notary's comparison replaces the selfie",
  access: 'notary',
  params: ByPart,
  body: z.object({ faceMatchesCard: z.literal(true) }),
  reply: CheckOutcome,
});

export const getPartyPhoto = endpoint({
  method: 'GET',
  path: '/cases/:id/parties/:partId/photos/:photo',
  summary: "Download the front of a party's ID card, or their selfie",
  access: 'notary',
  params: ByPart.extend({ photo: PartyPhoto }),
  reply: { file: 'image/jpeg' },
});

export const addPage = endpoint({
  method: 'POST',
  path: '/cases/:id/pages',
  summary: 'Add an uploaded photo as the last page',
  access: 'verified',
  params: ById,
  body: z.object({ fileRef: Id }),
  reply: ById,
});

export const retakePage = endpoint({
  method: 'PUT',
  path: '/cases/:id/pages/:partId',
  summary: "Put an uploaded photo in a page's place, as a page with a new id",
  access: 'verified',
  params: ByPart,
  body: z.object({ fileRef: Id }),
  reply: ById,
});

export const removePage = endpoint({
  method: 'DELETE',
  path: '/cases/:id/pages/:partId',
  summary: 'Remove a page and destroy its photo',
  access: 'verified',
  params: ByPart,
  reply: Done,
});

export const reorderPages = endpoint({
  method: 'PUT',
  path: '/cases/:id/page-order',
  summary: 'Put all the pages in a new order',
  access: 'verified',
  params: ById,
  body: z.object({ pageIds: z.array(Id).max(MAX_PAGES) }),
  reply: Done,
});

export const getPageImage = endpoint({
  method: 'GET',
  path: '/cases/:id/pages/:partId/image',
  summary: "Download a page's photo, or a thumbnail of it",
  access: 'verified',
  params: ByPart,
  query: z.object({ size: z.enum(['full', 'thumbnail']).default('full') }),
  reply: { file: 'image/jpeg' },
});

export const submitCase = endpoint({
  method: 'POST',
  path: '/cases/:id/submit',
  summary: 'Send a draft or a returned case to the office',
  access: 'verified',
  params: ById,
  reply: Done,
});

export const openCase = endpoint({
  method: 'POST',
  path: '/cases/:id/open',
  summary: 'Take a submitted case into review',
  access: 'clerk',
  params: ById,
  reply: Done,
});

export const Particulars = z.object({
  revision,
  transaction: Transaction,
  capacities: z.array(z.object({ partyId: Id, capacity: Capacity })).max(MAX_PARTIES),
});
export type Particulars = z.infer<typeof Particulars>;

export const setParticulars = endpoint({
  method: 'PUT',
  path: '/cases/:id/particulars',
  summary: "Set the kind of transaction and each party's capacity",
  access: 'clerk',
  params: ById,
  body: Particulars,
  reply: Done,
});

export const returnCase = endpoint({
  method: 'POST',
  path: '/cases/:id/return',
  summary: 'Send a case back to the citizen with a note',
  access: 'clerk',
  params: ById,
  body: z.object({ revision, note: textInput() }),
  reply: Done,
});

export const cancelCase = endpoint({
  method: 'POST',
  path: '/cases/:id/cancel',
  summary: 'Withdraw a request. Once it has been submitted, this needs a reason',
  access: 'verified',
  params: ById,
  body: z.object({ reason: textInput().optional() }),
  reply: Done,
});

export const refuseCase = endpoint({
  method: 'POST',
  path: '/cases/:id/refuse',
  summary: 'Refuse a request, with a reason that goes in the request book',
  access: 'clerk',
  params: ById,
  body: z.object({ revision, reason: textInput() }),
  reply: Done,
});

export const Reassignment = z.object({
  revision,
  clerkId: Id,
  /** Also takes the case from its notary: the signing round is voided and review resumes. */
  recall: z.boolean().default(false),
});
export type Reassignment = z.infer<typeof Reassignment>;

export const reassignCase = endpoint({
  method: 'POST',
  path: '/cases/:id/reassign',
  summary: 'Hand a case to another clerk',
  access: 'manager',
  params: ById,
  body: Reassignment,
  reply: Done,
});
