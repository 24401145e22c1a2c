import { deadlineRuns } from '@notary/core/cases/progress';
import type { CaseSummary } from '@notary/core/contract/case-view';
import { formatDay, formatInstant } from '@notary/core/time';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { CaseStatusChip, ListRow, StatusPill } from '@/components';
import { useT } from '@/lang';
import { TYPE_ICONS, caseTitle } from './case-title';

interface Props {
  item: CaseSummary;
  index: number;
  busy: boolean;
  onPress: () => void;
}

export function QueueRow({ item, index, busy, onPress }: Props): ReactNode {
  const t = useT();
  const { status, dueOn, overdue } = item;
  const due = dueOn && deadlineRuns(status) && formatDay(dueOn);
  return (
    <ListRow
      index={index}
      icon={TYPE_ICONS[item.type]}
      tone={overdue ? 'bad' : undefined}
      title={item.creatorName}
      subtitle={t(caseTitle(item))}
      meta={
        due
          ? t('cases.queue.due', { day: due })
          : (item.registryNumber ?? formatInstant(new Date(item.createdAt)))
      }
      trailing={busy ? <ActivityIndicator aria-label={t('common.loading')} /> : undefined}
      onPress={onPress}
      status={
        <>
          <CaseStatusChip status={status} />
          {overdue && (
            <StatusPill small tone="bad" icon="alarm-outline" label={t('cases.queue.overdue')} />
          )}
        </>
      }
    />
  );
}
