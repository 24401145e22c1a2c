import { deadlineRuns } from '@notary/core/cases/progress';
import type { CaseView } from '@notary/core/contract/case-view';
import { formatMoney } from '@notary/core/formats/numbers';
import { formatDay, formatInstant } from '@notary/core/time';
import type { ReactNode } from 'react';
import { Card, Fact, Section } from '@/components';
import { useT, type TextKey } from '@/lang';

export function OverviewSection({ view }: { view: CaseView }): ReactNode {
  const t = useT();
  const { office, dueOn, notarizedAt, feeVnd } = view;
  const facts: [TextKey, string | null][] = [
    ['cases.detail.registryNumber', view.registryNumber],
    ['cases.detail.bookNumber', view.bookNumber],
    ['cases.detail.notarizedAt', notarizedAt && formatInstant(new Date(notarizedAt))],
    [
      'cases.detail.fee',
      feeVnd === null || view.status === 'cancelled' ? null : formatMoney(feeVnd),
    ],
    ['cases.detail.dueOn', dueOn && deadlineRuns(view.status) ? formatDay(dueOn) : null],
    ['cases.office', office.name],
    ['cases.address', office.address],
    ['cases.detail.clerk', view.clerkName],
    ['cases.detail.notary', view.notaryName],
    ['cases.detail.createdBy', view.creatorName],
    ['cases.detail.createdAt', formatInstant(new Date(view.createdAt))],
    ['cases.detail.justification', view.riskJustification],
  ];
  return (
    <Section icon="information-circle-outline" title={t('cases.detail.overview')}>
      <Card>
        {facts.map(
          ([label, value]) => value !== null && <Fact key={label} label={t(label)} value={value} />,
        )}
      </Card>
    </Section>
  );
}
