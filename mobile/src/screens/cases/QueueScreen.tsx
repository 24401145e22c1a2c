import type { CaseSummary } from '@notary/core/contract/case-view';
import { openCase, searchCases, type CaseSearch } from '@notary/core/contract/cases';
import { CaseStatus } from '@notary/core/model';
import { SECOND } from '@notary/core/time';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useCommand, useOnline, usePagedEndpoint } from '@/api';
import { Column, FilterChips, ListScreen, Row, SearchField, Select } from '@/components';
import { useDebounced } from '@/hooks/use-debounced';
import { useT } from '@/lang';
import { useUser } from '@/stores/session';
import { InboxButton } from '../alerts/InboxButton';
import { QueueRow } from './QueueRow';
import { TypeFilter, type TypeChoice } from './TypeFilter';

interface Filters {
  text: string;
  status: NonNullable<CaseSearch['status']> | 'all';
  type: TypeChoice;
  /** A member of staff's id, or `all`. */
  assignee: string;
}

const UNFILTERED: Filters = { text: '', status: 'all', type: 'all', assignee: 'all' };
const chosen = <T,>(value: T | 'all'): T | undefined => (value === 'all' ? undefined : value);

/** The Staff screen passes `assignedTo`, to show the open cases of one person. */
export function QueueScreen(): ReactNode {
  const t = useT();
  const { assignedTo } = useLocalSearchParams<{ assignedTo?: string }>();
  const [filters, setFilters] = useState<Filters>(
    assignedTo ? { ...UNFILTERED, status: 'open', assignee: assignedTo } : UNFILTERED,
  );
  const text = useDebounced(filters.text.trim());
  const body = {
    scope: 'office' as const,
    text,
    status: chosen(filters.status),
    type: chosen(filters.type),
    assignedTo: chosen(filters.assignee),
  };
  const list = usePagedEndpoint(
    searchCases,
    { body },
    { keepPrevious: true, persist: text === '', refetchInterval: 10 * SECOND },
  );
  const renderRow = useRowRenderer();
  const filtered = Boolean(text || body.status || body.type || body.assignedTo);

  return (
    <ListScreen
      title={t('cases.queue.title')}
      actions={<InboxButton />}
      header={
        <QueueFilters
          filters={filters}
          assignedTo={assignedTo}
          onChange={change => setFilters({ ...filters, ...change })}
        />
      }
      list={list}
      keyOf={(item: CaseSummary) => item.id}
      renderItem={renderRow}
      recycle
      empty={
        filtered
          ? {
              icon: 'search-outline',
              title: t('cases.noMatch'),
              message: text ? t('cases.noMatchHint') : undefined,
              action: { label: t('cases.clearFilters'), onPress: () => setFilters(UNFILTERED) },
            }
          : {
              icon: 'file-tray-outline',
              title: t('cases.queue.empty'),
              message: t('cases.queue.emptyHint'),
            }
      }
    />
  );
}

/** A clerk's tap takes a submitted case into review. A case that is not theirs to work on is shown. */
function useRowRenderer(): (item: CaseSummary, index: number) => ReactNode {
  const reviews = useUser()?.role !== 'manager';
  const online = useOnline();
  const command = useCommand(openCase, {
    onSuccess: (_, { params }) => router.push(`/cases/${params.id}/workspace`),
  });
  const { mutate } = command;
  const openingId = command.isPending ? command.variables.params.id : null;
  return function renderRow(item, index) {
    const { id, status } = item;
    const open = (): void => {
      if (openingId) return;
      if (reviews && online && status === 'submitted') mutate({ params: { id } });
      else
        router.push(reviews && status === 'in_review' ? `/cases/${id}/workspace` : `/cases/${id}`);
    };
    return <QueueRow item={item} index={index} busy={id === openingId} onPress={open} />;
  };
}

interface FiltersProps {
  filters: Filters;
  assignedTo: string | undefined;
  onChange: (change: Partial<Filters>) => void;
}

function QueueFilters({ filters, assignedTo, onChange }: FiltersProps): ReactNode {
  const t = useT();
  const user = useUser();
  const statuses: { value: Filters['status']; label: string }[] = [
    { value: 'all', label: t('cases.queue.allStatuses') },
    { value: 'open', label: t('cases.queue.open') },
    { value: 'overdue', label: t('cases.queue.overdue') },
    ...CaseStatus.exclude(['draft']).options.map(value => ({
      value,
      label: t(`model.status.${value}`),
    })),
  ];
  const assignees = [
    { value: 'all', label: t('cases.queue.everyone') },
    assignedTo
      ? { value: assignedTo, label: t('cases.queue.onePerson') }
      : { value: user?.id ?? '', label: t('cases.queue.mine') },
  ];
  return (
    <Column>
      <SearchField
        label={t('cases.queue.search')}
        value={filters.text}
        onChange={text => onChange({ text })}
      />
      <FilterChips
        label={t('cases.status')}
        options={statuses}
        value={filters.status}
        onChange={status => onChange({ status })}
      />
      <Row wrap>
        <TypeFilter value={filters.type} onChange={type => onChange({ type })} />
        {(assignedTo !== undefined || user?.role !== 'manager') && (
          <Select
            compact
            label={t('cases.queue.assignee')}
            options={assignees}
            value={filters.assignee}
            onChange={assignee => onChange({ assignee })}
          />
        )}
      </Row>
    </Column>
  );
}
