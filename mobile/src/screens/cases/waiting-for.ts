import type { CaseView } from '@notary/core/contract/case-view';
import { unsignedParties } from '@notary/core/signing/round';
import type { TextKey } from '@/lang';

/** The line that says who must act next. */
export function waitingFor(view: CaseView, userId: string | undefined): TextKey | null {
  switch (view.nextActor) {
    case null:
      return null;
    case 'creator':
      return view.createdBy === userId ? 'cases.next.you' : 'cases.next.creator';
    case 'parties':
      return view.status === 'in_review' ? 'cases.next.verification' : 'cases.next.parties';
    case 'notary':
      return unsignedParties(view.signatures).length > 0
        ? 'cases.next.witnessing'
        : 'cases.next.notary';
    case 'clerk':
    case 'authority':
      return `cases.next.${view.nextActor}`;
  }
}
