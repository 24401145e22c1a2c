import type { CaseView } from '@notary/core/contract/case-view';
import { offerOf } from '../cases/offers';

/** Whether the reader is a party who has signed the open round. */
export function hasSigned(view: CaseView): boolean {
  return offerOf(view, 'sign')?.closed?.code === 'already_signed';
}
