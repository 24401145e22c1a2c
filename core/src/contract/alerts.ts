import { z } from 'zod';
import { CaseStatus, CaseType } from '../model';
import { endpoint } from './endpoint';
import { Done, Id, Instant, Paging, paged } from './shapes';

export const AlertKind = z.enum(['invited', 'status_changed', 'turn_to_sign']);
export type AlertKind = z.infer<typeof AlertKind>;

/** It tells no more of a case than an invitation does. */
export const Alert = z.object({
  id: Id,
  kind: AlertKind,
  caseId: Id,
  /** Both are null once the case is erased. */
  caseType: CaseType.nullable(),
  officeName: z.string().nullable(),
  status: CaseStatus.nullable(),
  read: z.boolean(),
  createdAt: Instant,
});
export type Alert = z.infer<typeof Alert>;

export const listAlerts = endpoint({
  method: 'GET',
  path: '/alerts',
  summary: "List the caller's inbox, newest first",
  access: 'verified',
  query: Paging,
  reply: paged(Alert),
});

export const getUnreadAlerts = endpoint({
  method: 'GET',
  path: '/alerts/unread',
  summary: 'Count the unread alerts, and list the newest of them',
  access: 'verified',
  reply: z.object({ count: z.int(), newest: z.array(Alert) }),
});

export const markAlertsRead = endpoint({
  method: 'POST',
  path: '/alerts/read',
  summary: 'Mark the alerts of one case as read, or all of them',
  access: 'verified',
  body: z.object({ caseId: Id.optional() }),
  reply: Done,
});
