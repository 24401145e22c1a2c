import { z } from 'zod';
import { Capacity, CaseStatus, CaseType, Transaction } from '../model';
import { CaseSummary } from './case-view';
import { endpoint } from './endpoint';
import { ById, Done, Id, IdNumberInput, Paging, PhoneInput, paged } from './shapes';

export const createCase = endpoint({
  method: 'POST',
  path: '/cases',
  summary: 'Start a request as a draft, with the caller as its first party',
  access: 'verified',
  body: z.object({ type: CaseType, officeId: Id }),
  reply: ById,
});

export const listCases = endpoint({
  method: 'GET',
  path: '/cases',
  summary: "List the caller's own cases or, for staff, the office's queue",
  access: 'verified',
  query: Paging.extend({
    scope: z.enum(['own', 'office']).optional(),
    status: CaseStatus.optional(),
    type: CaseType.optional(),
  }),
  reply: paged(CaseSummary),
});

export const addParty = endpoint({
  method: 'POST',
  path: '/cases/:id/parties',
  summary: 'Invite a party',
  access: 'verified',
  params: ById,
  body: z.object({ idNumber: IdNumberInput, phone: PhoneInput, capacity: Capacity.optional() }),
  reply: ById,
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

export const submitCase = endpoint({
  method: 'POST',
  path: '/cases/:id/submit',
  summary: 'Send a draft or a returned case to the office',
  access: 'verified',
  params: ById,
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

export const openCase = endpoint({
  method: 'POST',
  path: '/cases/:id/open',
  summary: 'Take a submitted case into review',
  access: 'clerk',
  params: ById,
  reply: Done,
});

export const setParticulars = endpoint({
  method: 'PUT',
  path: '/cases/:id/particulars',
  summary: "Set the kind of transaction and each party's capacity",
  access: 'clerk',
  params: ById,
  body: z.object({
    revision: z.int().optional(),
    transaction: Transaction,
    capacities: z.array(z.object({ partyId: Id, capacity: Capacity })).max(50),
  }),
  reply: Done,
});
