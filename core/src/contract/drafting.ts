import { z } from 'zod';
import { Capacity } from '../model';
import { Wording } from '../wording';
import { endpoint } from './endpoint';
import { ById, Day, Done, Id, lineInput, textInput } from './shapes';

export const generateDraft = endpoint({
  method: 'POST',
  path: '/cases/:id/draft',
  summary: "Fill the transaction's template, as a new version of the document",
  access: 'clerk',
  params: ById,
  reply: ById,
});

export const CheckItem = z.object({
  rule: z.string(),
  state: z.enum(['met', 'open', 'barred']),
  /** What the law asks. */
  title: Wording,
  /** How this case stands to it. */
  finding: Wording,
  article: Wording,
  /** The case cannot be forwarded or sealed like this. True of every bar. */
  blocking: z.boolean(),
});
export type CheckItem = z.infer<typeof CheckItem>;

export const Checklist = z.object({
  items: z.array(CheckItem),
  feeVnd: z.number().nullable(),
  dueOn: Day.nullable(),
  complex: z.boolean(),
  retentionYears: z.int().nullable(),
});
export type Checklist = z.infer<typeof Checklist>;

export const getChecklist = endpoint({
  method: 'GET',
  path: '/cases/:id/checklist',
  summary: 'Show each legal rule as met, open or barred, with its article',
  access: 'staff',
  params: ById,
  reply: Checklist,
});

export const setComplexity = endpoint({
  method: 'PUT',
  path: '/cases/:id/complexity',
  summary: 'Mark a notarization as complex, which gives it the longer deadline',
  access: 'clerk',
  params: ById,
  body: z.object({ complex: z.boolean() }),
  reply: Done,
});

/** Signing away from the office needs both (Law on Notarization, article 46). */
export const OffSite = z.object({ address: lineInput(300), reason: lineInput(300) });
export type OffSite = z.infer<typeof OffSite>;

export const Forwarding = z.object({
  /** The revision that the clerk saw. If the case has changed since, this is refused as stale. */
  revision: z.int().optional(),
  notaryId: z.uuid('forward_notary_unknown').toLowerCase(),
  offSite: OffSite.nullable().default(null),
});
export type Forwarding = z.infer<typeof Forwarding>;

export const forwardCase = endpoint({
  method: 'POST',
  path: '/cases/:id/forward',
  summary: 'Freeze the document and hand the case to a notary for signing',
  access: 'clerk',
  params: ById,
  body: Forwarding,
  reply: Done,
});

export const changeArrangement = endpoint({
  method: 'PUT',
  path: '/cases/:id/arrangement',
  summary: 'Change the notary or the place before anyone signs, as a new version of the document',
  access: 'clerk',
  params: ById,
  body: Forwarding,
  reply: Done,
});

export const Arrangement = z.object({
  notaryId: Id,
  notaryName: z.string(),
  offSite: z.object({ address: z.string(), reason: z.string() }).nullable(),
  assistants: z.array(z.object({ fullName: z.string(), capacity: Capacity })),
  checkCode: z.string(),
});
export type Arrangement = z.infer<typeof Arrangement>;

export const getArrangement = endpoint({
  method: 'GET',
  path: '/cases/:id/arrangement',
  summary: 'Read the notary, the place and the witnesses that forwarding recorded',
  access: 'verified',
  params: ById,
  reply: z.object({ arrangement: Arrangement.nullable() }),
});

export const correctCase = endpoint({
  method: 'POST',
  path: '/cases/:id/corrections',
  summary: 'Start the correction of a final document, as a draft case linked to it',
  access: 'verified',
  params: ById,
  body: z.object({ reason: textInput() }),
  reply: ById,
});
