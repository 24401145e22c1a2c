import { listSyncJobs, type SyncJob } from '@notary/core/contract/sync';
import { SyncStatus } from '@notary/core/model';
import { SECOND } from '@notary/core/time';
import { useState, type ReactNode } from 'react';
import { useIsDemo, usePagedEndpoint } from '@/api';
import { FilterChips, ListScreen } from '@/components';
import { useT } from '@/lang';
import { InboxButton } from '../alerts/InboxButton';
import { AuthorityControl } from './AuthorityControl';
import { SyncRow } from './SyncRow';

const underWay = ({ status }: SyncJob): boolean => status === 'queued' || status === 'sending';

export function SyncScreen(): ReactNode {
  const t = useT();
  const demo = useIsDemo();
  const [filter, setFilter] = useState('all');
  const status = SyncStatus.safeParse(filter).data;
  const list = usePagedEndpoint(
    listSyncJobs,
    { query: { status } },
    { keepPrevious: true, refetchInterval: jobs => (jobs?.some(underWay) ? 2 : 20) * SECOND },
  );
  const filters = (['failed', 'rejected', 'queued', 'sending', 'accepted'] as const).map(value => ({
    value,
    label: t(`model.syncStatus.${value}`),
  }));

  return (
    <ListScreen
      title={t('sync.title')}
      actions={<InboxButton />}
      header={
        <>
          {demo && <AuthorityControl />}
          <FilterChips
            label={t('sync.filter')}
            options={[{ value: 'all', label: t('common.all') }, ...filters]}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      list={list}
      keyOf={job => job.id}
      renderItem={(job, index) => <SyncRow job={job} index={index} />}
      empty={{
        icon: 'cloud-upload-outline',
        title: t(status ? 'sync.noMatch' : 'sync.empty'),
        message: status ? undefined : t('sync.emptyHint'),
      }}
    />
  );
}
