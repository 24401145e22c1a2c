import type { CaseAction } from '@notary/core/cases/actions';
import type { CaseView, OfferedAction } from '@notary/core/contract/case-view';

/** The server's offer of this action to the reader, if it makes one. */
export function offerOf(view: CaseView, action: CaseAction): OfferedAction | undefined {
  return view.actions.find(offer => offer.action === action);
}
