import type { CheckOutcome } from '@notary/core/contract/identity';
import type { ReactNode } from 'react';
import { Notice } from '@/components';
import { useT } from '@/lang';
import { useExplainOutcome } from './use-explain-outcome';

/** Nothing for a check that passed. */
export function OutcomeNotice({
  outcome,
}: {
  outcome: CheckOutcome | null | undefined;
}): ReactNode {
  const t = useT();
  const explain = useExplainOutcome();
  if (!outcome || outcome.result === 'match') return null;
  const tone = outcome.result === 'mismatch' ? 'bad' : 'caution';
  return (
    <Notice
      tone={tone}
      title={t(`identity.outcome.${outcome.result}`)}
      message={explain(outcome)}
    />
  );
}
