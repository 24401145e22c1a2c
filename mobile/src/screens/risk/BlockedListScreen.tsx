import { listBlockedEntries } from '@notary/core/contract/risk-blocks';
import { formatDay } from '@notary/core/time';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { usePagedEndpoint } from '@/api';
import { ListRow, ListScreen, RoundButton, SearchField } from '@/components';
import { useDebounced } from '@/hooks/use-debounced';
import { useT } from '@/lang';
import { useUser } from '@/stores/session';
import { EntryState, lookOf, titleOf } from './EntryState';

export function BlockedListScreen(): ReactNode {
  const t = useT();
  const [typed, setTyped] = useState('');
  const text = useDebounced(typed).trim() || undefined;
  const list = usePagedEndpoint(
    listBlockedEntries,
    { body: { text } },
    { keepPrevious: true, persist: !text },
  );
  const add =
    useUser()?.role === 'manager'
      ? { label: t('risk.list.add'), onPress: () => router.push('/blocked-list/new') }
      : undefined;

  return (
    <ListScreen
      title={t('risk.list.title')}
      actions={add && <RoundButton primary icon="add" {...add} />}
      header={<SearchField label={t('risk.list.search')} value={typed} onChange={setTyped} />}
      list={list}
      keyOf={entry => entry.id}
      renderItem={(entry, index) => (
        <ListRow
          index={index}
          {...lookOf(entry)}
          title={titleOf(entry)}
          subtitle={`${t(`risk.list.kind.${entry.kind}`)} · ${entry.issuer}`}
          meta={`${entry.reference} · ${formatDay(entry.issuedOn)}`}
          onPress={() => router.push(`/blocked-list/${entry.id}`)}

          status={<EntryState small entry={entry} />}
        />
      )}
      empty={
        text
          ? { icon: 'search-outline', title: t('risk.list.noMatch') }
          : { icon: 'ban-outline', title: t('risk.list.empty'), message: t('risk.list.emptyHint') }
      }
    />
  );
}
