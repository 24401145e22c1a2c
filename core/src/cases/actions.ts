import type { ErrorCode } from '../errors/codes';
import type { CaseStatus, Invitation } from '../model';
import type { Actor } from '../policy';
import { OPEN_STATUSES, SEALED_STATUSES } from './status';

/** How a person stands to one case. A notary also stands as a clerk. */
export type Standing =
  'creator' | 'party' | 'invitee' | 'staff' | 'clerk' | 'notary' | 'assigned_notary' | 'manager';

interface CaseParticulars {
  officeId: string;
  status: CaseStatus;
  createdBy: string;
  assignedNotary: string | null;
  submitted: boolean;
}

/**
 * Empty when the actor may not know that the case exists. `invitation` is that of the actor's own
 * place among the parties: staff who have one get a party's rights and no more.
 */
export function standingsOn(
  theCase: CaseParticulars,
  actor: Actor,
  invitation: Invitation | null,
): Standing[] {
  if (theCase.createdBy === actor.id) return ['creator', 'party'];
  if (!theCase.submitted) return [];
  if (invitation === 'accepted') return ['party'];
  if (invitation === 'invited') return ['invitee'];
  if (invitation === 'declined' || actor.officeId !== theCase.officeId) return [];
  switch (actor.role) {
    case 'citizen':
      return [];
    case 'clerk':
    case 'manager':
      return ['staff', actor.role];
    case 'notary':
      return theCase.assignedNotary === actor.id
        ? ['staff', 'clerk', 'notary', 'assigned_notary']
        : ['staff', 'clerk', 'notary'];
  }
}

type Permit = Partial<Record<Standing, readonly CaseStatus[]>>;

const WITH_CITIZEN = ['draft', 'returned'] as const;
const BEFORE_SIGNING = ['submitted', 'in_review', 'returned'] as const;
const REVIEW = ['in_review'] as const;
const SIGNING = ['awaiting_signatures'] as const;

/** Who may do what, and in which statuses. Gates, such as unjustified warnings, come on top. */
const PERMITS = {
  editRequest: { creator: WITH_CITIZEN },
  editPages: { creator: WITH_CITIZEN, clerk: REVIEW },
  editParties: { creator: WITH_CITIZEN, clerk: REVIEW },
  submit: { creator: WITH_CITIZEN },
  answerInvitation: { invitee: BEFORE_SIGNING },
  verifySelf: { party: BEFORE_SIGNING },
  verifyAtCounter: { notary: BEFORE_SIGNING },
  open: { clerk: ['submitted'] },
  recognize: { clerk: REVIEW },
  editFields: { clerk: REVIEW },
  generateDraft: { clerk: REVIEW },
  checkRisk: { clerk: REVIEW, assigned_notary: SIGNING },
  justify: { clerk: REVIEW, assigned_notary: SIGNING },
  return: { clerk: REVIEW },
  forward: { clerk: REVIEW },
  changeNotary: { clerk: SIGNING },
  witness: { assigned_notary: SIGNING },
  sign: { party: SIGNING },
  seal: { assigned_notary: SIGNING },
  reject: { party: SIGNING, assigned_notary: SIGNING },
  cancel: { creator: ['draft', ...OPEN_STATUSES] },
  refuse: { clerk: OPEN_STATUSES },
  reassign: { manager: OPEN_STATUSES },
  correct: { party: SEALED_STATUSES },
} satisfies Record<string, Permit>;

export type CaseAction = keyof typeof PERMITS;
export const CASE_ACTIONS = Object.keys(PERMITS) as [CaseAction, ...CaseAction[]];

/** Why someone of these standings may not take the action now, or null. */
export function actionRefusal(
  action: CaseAction,
  status: CaseStatus,
  standings: readonly Standing[],
): ErrorCode | null {
  const permit: Permit = PERMITS[action];
  const statuses = standings.flatMap(standing => permit[standing] ?? []);
  if (statuses.length === 0) return 'role_forbidden';
  return statuses.includes(status) ? null : 'wrong_status';
}
