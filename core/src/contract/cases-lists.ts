import { z } from 'zod';
import { CaseStatus, CaseType } from '../model';
import { CaseSummary } from './case-view';
import { endpoint } from './endpoint';
import { Id, Paging, paged } from './shapes';

const SearchText = z.string().trim().max(200, 'too_long').optional();

export const CaseFilter = Paging.extend({
  scope: z.enum(['own', 'office']).optional(),
  /** Besides a status: `open` for every case under way, `overdue` for those past their due date. */
  status: z.enum([...CaseStatus.options, 'open', 'overdue']).optional(),
  type: CaseType.optional(),
});

export const listCases = endpoint({
  method: 'GET',
  path: '/cases',
  summary: "List the caller's own cases or, for staff, the office's queue",
  access: 'verified',
  query: CaseFilter,
  reply: paged(CaseSummary),
});

export const CaseSearch = CaseFilter.extend({
  text: SearchText,
  /** Only the open cases that this member of staff holds. */
  assignedTo: Id.optional(),
});
export type CaseSearch = z.infer<typeof CaseSearch>;

export const searchCases = endpoint({
  method: 'POST',
  path: '/cases/search',
  summary: 'List cases that match a number, name, ID number, asset or words',
  access: 'verified',
  body: CaseSearch,
  reply: paged(CaseSummary),
});

export const ArchiveEntry = CaseSummary.extend({
  documentId: Id,
  bookNumber: z.string().nullable(),
});
export type ArchiveEntry = z.infer<typeof ArchiveEntry>;

export const ArchiveSearch = CaseFilter.omit({ status: true }).extend({
  text: SearchText,
  year: z.int().min(2000).max(2999).optional(),
});
export type ArchiveSearch = z.infer<typeof ArchiveSearch>;

export const searchArchive = endpoint({
  method: 'POST',
  path: '/archive/search',
  summary: "List final documents: the caller's own or, for staff, the office's",
  access: 'verified',
  body: ArchiveSearch,
  reply: paged(ArchiveEntry),
});
