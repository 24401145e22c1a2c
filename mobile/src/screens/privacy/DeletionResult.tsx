import type { DeletionReceipt, DeletionStatus } from '@notary/core/contract/privacy';
import { formatInstant } from '@notary/core/time';
import type { ReactNode } from 'react';
import { Card, Fact, Hero, Notice, StatusPill } from '@/components';
import { useT, useWording } from '@/lang';

const LOOKS = {
  open: { tone: 'caution', icon: 'hourglass-outline' },
  done: { tone: 'good', icon: 'checkmark-done-outline' },
  refused: { tone: 'info', icon: 'archive-outline' },
} as const;

const shown = (instant: string): string => formatInstant(new Date(instant));

export function DeletionPill({
  status,
  small,
}: {
  status: DeletionStatus;
  small?: boolean;
}): ReactNode {
  const t = useT();
  const label = t(`privacy.deletion.status.${status}`);
  return <StatusPill tone={LOOKS[status].tone} small={small} label={label} />;
}

/** `children` are further facts. */
export function DeletionResult({
  receipt: { status, refusal, sharedDeeds, createdAt, dueAt, endedAt },
  children,
}: {
  receipt: DeletionReceipt;
  children?: ReactNode;
}): ReactNode {
  const t = useT();
  const say = useWording();
  return (
    <>
      <Hero
        {...LOOKS[status]}
        title={t(`privacy.deletion.headline.${status}`)}
        subtitle={t(`privacy.deletion.${status}Note`, { time: shown(dueAt) })}
      >
        <DeletionPill status={status} />
      </Hero>
      {refusal && <Notice tone="info" title={t('common.reason')} message={say(refusal)} />}
      {sharedDeeds > 0 && (
        <Notice tone="info" message={t('privacy.deletion.sharedNote', { count: sharedDeeds })} />
      )}
      <Card>
        <Fact label={t('privacy.deletion.requestedAt')} value={shown(createdAt)} />
        {endedAt && <Fact label={t('privacy.deletion.endedAt')} value={shown(endedAt)} />}
        {children}
      </Card>
    </>
  );
}
