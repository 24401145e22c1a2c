import type { CheckOutcome } from '@notary/core/contract/identity';
import { MISMATCH_WORDING } from '@notary/core/identity/mismatch';
import { useT, useWording } from '@/lang';

/** Says why a check did not pass. */
export function useExplainOutcome(): (outcome: CheckOutcome) => string {
  const t = useT();
  const say = useWording();
  return ({ reason }) =>
    reason ? say(MISMATCH_WORDING[reason]) : t('identity.outcome.unavailableHint');
}
