import { z } from 'zod';
import { cleanLine } from '../formats/text';
import { CaseType, Role } from '../model';
import { Office } from './case-view';
import { endpoint } from './endpoint';
import { ById, Done, Id, IdNumberInput, Instant, Paging, PhoneInput, paged } from './shapes';

export const listOffices = endpoint({
  method: 'GET',
  path: '/offices',
  summary: 'List offices by name. `search` matches name, address and code, without accents',
  access: 'known_device',
  query: z.object({
    search: z.string().max(200, 'too_long').optional(),
    /** Only the offices that may take this type of request. */
    takes: CaseType.optional(),
  }),
  reply: z.array(Office),
});

export const listNotaries = endpoint({
  method: 'GET',
  path: '/offices/:id/notaries',
  summary: "List the notaries of the caller's own office",
  access: 'staff',
  params: ById,
  reply: z.array(z.object({ id: Id, fullName: z.string() })),
});

export const StaffRole = Role.exclude(['citizen']);
export type StaffRole = z.infer<typeof StaffRole>;

export const StaffMember = z.object({
  id: Id,
  fullName: z.string(),
  phone: z.string(),
  role: StaffRole,
  unit: z.string().nullable(),
  openCases: z.int(),
});
export type StaffMember = z.infer<typeof StaffMember>;

export const listStaff = endpoint({
  method: 'GET',
  path: '/staff',
  summary: "List the office's staff",
  access: 'manager',
  reply: z.array(StaffMember),
});

/** Empty for none. */
const Unit = z.string().overwrite(cleanLine).max(60, 'too_long').optional();

export const NewStaff = z.object({
  idNumber: IdNumberInput,
  phone: PhoneInput,
  role: StaffRole.exclude(['manager']),
  unit: Unit,
});
export type NewStaff = z.infer<typeof NewStaff>;

export const addStaff = endpoint({
  method: 'POST',
  path: '/staff',
  summary: 'Add a verified person as a clerk or notary',
  access: 'manager',
  body: NewStaff,
  reply: ById,
  perMinute: 20,
});

export const StaffChange = z.object({ role: StaffRole.optional(), unit: Unit });
export type StaffChange = z.infer<typeof StaffChange>;

export const changeStaff = endpoint({
  method: 'PATCH',
  path: '/staff/:id',
  summary: 'Change a role or unit. Cases that the new role may not hold are freed',
  access: 'manager',
  params: ById,
  body: StaffChange,
  reply: Done,
});

export const deactivateStaff = endpoint({
  method: 'POST',
  path: '/staff/:id/deactivate',
  summary: "End a person's work at the office, free their cases and void their signing rounds",
  access: 'manager',
  params: ById,
  reply: Done,
});

export const PaperKind = z.enum(['case', 'pages', 'identity', 'document', 'witness_photo']);
export type PaperKind = z.infer<typeof PaperKind>;

export const PaperView = z.object({
  id: Id,
  /** Null once the viewer's own account is erased. */
  viewerName: z.string().nullable(),
  viewerRole: Role,
  officeName: z.string(),
  caseId: Id.nullable(),
  kind: PaperKind,
  at: Instant,
});
export type PaperView = z.infer<typeof PaperView>;

export const listPaperViews = endpoint({
  method: 'GET',
  path: '/users/me/paper-views',
  summary: "List who on an office's staff looked at the caller's papers, and when",
  access: 'known_device',
  query: Paging,
  reply: paged(PaperView),
});
