import type { Figures, StatsRange } from '@notary/core/contract/statistics';
import { CaseStatus, CaseType } from '@notary/core/model';
import { HOUR, formatDay } from '@notary/core/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Column, Divider, Row, Text } from '@/components';
import { useT } from '@/lang';
import { Breakdown } from './Breakdown';
import { Trend } from './Trend';
import { useDuration } from './use-duration';

/** A draft is its creator's alone, so an office has none to count. */
const STATUSES = CaseStatus.options.filter(status => status !== 'draft');

export function FiguresView({
  figures,
  range,
}: {
  figures: Figures;
  range: StatsRange;
}): ReactNode {
  const t = useT();
  const duration = useDuration();
  const steps = figures.series.map(step => ({
    ...step,
    label: range === '12m' ? formatDay(step.from).slice(3) : formatDay(step.from).slice(0, 5),
  }));

  return (
    <>
      <Card>
        <Row>
          <Column grow>
            <Headline label={t('statistics.notarized')} value={String(figures.notarized)} />
          </Column>
          <Column grow>
            <Headline label={t('statistics.warnings')} value={String(figures.warningCount)} />
          </Column>
        </Row>
        <Divider />
        <Headline label={t('statistics.turnaround')} value={duration(figures.meanTurnaroundMs)} />
      </Card>
      {figures.notarized === 0 ? (
        <Text muted center>
          {t('statistics.nothingNotarized')}
        </Text>
      ) : (
        <>
          <Trend
            kind="bar"
            icon="bar-chart-outline"
            title={t('statistics.notarizedOverTime')}
            points={steps.map(({ label, notarized }) => ({
              label,
              value: notarized,
              text: String(notarized),
            }))}
          />
          <Trend
            kind="line"
            icon="timer-outline"
            title={t('statistics.turnaroundOverTime')}
            points={steps.map(({ label, meanTurnaroundMs: mean }) => ({
              label,
              value: mean === null ? null : mean / HOUR,
              text: duration(mean),
            }))}
          />
        </>
      )}
      <Breakdown
        icon="git-commit-outline"
        title={t('statistics.byStatus')}
        shares={STATUSES.map(key => ({
          key,
          label: t(`model.status.${key}`),
          count: figures.byStatus[key],
        }))}
      />
      <Breakdown
        icon="documents-outline"
        title={t('statistics.byType')}
        shares={CaseType.options.map(key => ({
          key,
          label: t(`model.caseType.${key}`),
          count: figures.byType[key],
        }))}
      />
    </>
  );
}

function Headline({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="label" muted>
        {label}
      </Text>
      <Text variant="title">{value}</Text>
    </View>
  );
}
