import {
  StatsRange,
  getStatistics,
  type Figures,
  type Statistics,
} from '@notary/core/contract/statistics';
import { formatDay } from '@notary/core/time';
import { useState, type ReactNode } from 'react';
import { useEndpoint } from '@/api';
import { Loaded, Screen, Segmented, Select } from '@/components';
import { useT } from '@/lang';
import { InboxButton } from '../alerts/InboxButton';
import { Breakdown, type Share } from './Breakdown';
import { FiguresView } from './FiguresView';
import { useDuration } from './use-duration';

export function StatisticsScreen(): ReactNode {
  const t = useT();
  const [range, setRange] = useState<StatsRange>('30d');
  const query = useEndpoint(getStatistics, { query: { range } }, { keepPrevious: true });
  const { data } = query;
  return (
    <Screen
      title={t('statistics.title')}
      subtitle={data && `${formatDay(data.from)} – ${formatDay(data.to)}`}
      actions={<InboxButton />}
      onRefresh={query.refetch}
    >
      <Segmented
        label={t('statistics.rangeLabel')}
        options={StatsRange.options.map(value => ({
          value,
          label: t(`statistics.range.${value}`),
        }))}
        value={range}
        onChange={setRange}
      />
      <Loaded query={query}>{statistics => <Report statistics={statistics} />}</Loaded>
    </Screen>
  );
}

interface Scope {
  value: string;
  label: string;
  figures: Figures;
}

function Report({ statistics }: { statistics: Statistics }): ReactNode {
  const t = useT();
  const duration = useDuration();
  const [chosen, setChosen] = useState('office');
  const office = { value: 'office', label: t('statistics.office'), figures: statistics };
  const notaries = statistics.notaries.map(figures => ({
    value: figures.id,
    label: figures.fullName ?? t('statistics.formerStaff'),
    figures,
  }));
  const units = statistics.units.map(figures => ({
    value: `unit ${figures.unit}`,
    label: t('statistics.unit', { unit: figures.unit }),
    figures,
  }));
  const scopes: Scope[] = [office, ...notaries, ...units];
  const scope = scopes.find(({ value }) => value === chosen) ?? office;
  const toShare = ({ value, label, figures }: Scope): Share => ({
    key: value,
    label,
    count: figures.notarized,
    detail: t('statistics.detail', {
      turnaround: duration(figures.meanTurnaroundMs),
      warnings: figures.warningCount,
    }),
  });

  return (
    <>
      <Select
        label={t('statistics.scope')}
        options={scopes}
        value={scope.value}
        onChange={setChosen}
      />
      <FiguresView figures={scope.figures} range={statistics.range} />
      {scope === office && (
        <>
          <Breakdown
            icon="person-outline"
            title={t('statistics.byNotary')}
            shares={notaries.map(toShare)}
          />
          <Breakdown
            icon="people-outline"
            title={t('statistics.byUnit')}
            shares={units.map(toShare)}
          />
        </>
      )}
    </>
  );
}
