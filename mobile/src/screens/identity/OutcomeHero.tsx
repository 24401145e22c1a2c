import type { CheckOutcome } from '@notary/core/contract/identity';
import type { ReactNode } from 'react';
import { Hero, StatusPill } from '@/components';
import { useT } from '@/lang';

const LOOKS = {
  match: { icon: 'shield-checkmark-outline', tone: 'good', status: 'verified' },
  mismatch: { icon: 'shield-outline', tone: 'bad', status: 'failed' },
  unavailable: { icon: 'hourglass-outline', tone: 'caution', status: 'pending' },
} as const;

export function OutcomeHero({
  result,
  subtitle,
}: Pick<CheckOutcome, 'result'> & { subtitle?: string }): ReactNode {
  const t = useT();
  const { icon, tone, status } = LOOKS[result];
  return (
    <Hero icon={icon} tone={tone} title={t(`identity.outcome.${result}`)} subtitle={subtitle}>
      <StatusPill tone={tone} label={t(`model.ekycStatus.${status}`)} />
    </Hero>
  );
}
