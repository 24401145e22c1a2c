import { z } from 'zod';
import { endpoint } from './endpoint';
import { AssetInput } from './risk';
import {
  ById,
  Day,
  Done,
  Id,
  IdNumberInput,
  Instant,
  Paging,
  lineInput,
  paged,
  textInput,
} from './shapes';

/** An official block is a bar. A caution is a high warning, which a justification answers. */
export const EntryKind = z.enum(['block', 'caution']);
export type EntryKind = z.infer<typeof EntryKind>;

export const BlockedEntry = z.object({
  id: Id,
  kind: EntryKind,
  state: z.enum(['in_force', 'expired', 'released']),
  issuer: z.string(),
  reference: z.string(),
  issuedOn: Day,
  /** The last day in force. Null for an entry that holds until it is released. */
  endsOn: Day.nullable(),
  assetIds: z.array(z.string()),
  idNumber: z.string().nullable(),
  fullName: z.string().nullable(),
  note: z.string().nullable(),
  addedBy: z.string(),
  createdAt: Instant,
  release: z.object({ reason: z.string(), by: z.string(), at: Instant }).nullable(),
});
export type BlockedEntry = z.infer<typeof BlockedEntry>;

export const NewEntry = z
  .object({
    kind: EntryKind,
    issuer: lineInput(),
    reference: lineInput(),
    issuedOn: z.iso.date('required'),
    endsOn: Day.optional(),
    assetIds: z.array(AssetInput).max(20).default([]),
    idNumber: IdNumberInput.optional(),
    fullName: lineInput().optional(),
    note: textInput().optional(),
  })
  .superRefine(({ kind, issuedOn, endsOn, assetIds, idNumber, fullName }, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (endsOn && endsOn < issuedOn) refuse('endsOn', 'entry_ends_before_start');
    if (assetIds.length > 0 || idNumber) return;
    if (kind === 'block') refuse('assetIds', 'block_without_identifier');
    else if (!fullName) refuse('assetIds', 'entry_without_subject');
  });
export type NewEntry = z.infer<typeof NewEntry>;

export const listBlockedEntries = endpoint({
  method: 'POST',
  path: '/blocked-entries/search',
  summary: "List the office's blocked list, newest first, or search it",
  access: 'staff',
  body: Paging.extend({ text: lineInput().optional() }),
  reply: paged(BlockedEntry),
});

export const getBlockedEntry = endpoint({
  method: 'GET',
  path: '/blocked-entries/:id',
  summary: 'Read one entry of the blocked list',
  access: 'staff',
  params: ById,
  reply: BlockedEntry,
});

export const addBlockedEntry = endpoint({
  method: 'POST',
  path: '/blocked-entries',
  summary: 'Add an official block or a caution',
  access: 'manager',
  body: NewEntry,
  reply: ById,
});

export const releaseBlockedEntry = endpoint({
  method: 'POST',
  path: '/blocked-entries/:id/release',
  summary: 'Release an entry. It stays on the list as history',
  access: 'manager',
  params: ById,
  body: z.object({ reason: textInput() }),
  reply: Done,
});
