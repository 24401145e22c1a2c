import type { CaseSummary } from '@notary/core/contract/case-view';
import { listCases } from '@notary/core/contract/cases';
import { SECOND, formatInstant } from '@notary/core/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsDemo, useOutbox, usePagedEndpoint } from '@/api';
import {
  CaseStatusChip,
  ListRow,
  ListScreen,
  Notice,
  OutboxList,
  RoundButton,
  StatusPill,
} from '@/components';
import { useT } from '@/lang';
import { InboxButton } from '../alerts/InboxButton';
import { TYPE_ICONS, caseTitle } from './case-title';

const startRequest = (): void => router.push('/new-request');

export function RequestsScreen(): ReactNode {
  const t = useT();
  const list = usePagedEndpoint(
    listCases,
    { query: { scope: 'own' } },
    { refetchInterval: 15 * SECOND },
  );
  const sending = useOutbox().length > 0;
  const guided = useIsDemo() && list.items.length === 1;
  return (
    <ListScreen
      title={t('cases.home.title')}
      actions={
        <>
          <InboxButton />
          <RoundButton primary icon="add" label={t('cases.request.title')} onPress={startRequest} />
        </>
      }
      header={
        <>
          <OutboxList />
          {guided && <Notice tone="neutral" icon="flask-outline" message={t('demo.openRequest')} />}
        </>
      }
      list={list}
      keyOf={(item: CaseSummary) => item.id}
      renderItem={(item, index) => <RequestRow item={item} index={index} />}
      empty={
        sending
          ? null
          : {
              icon: 'document-text-outline',
              title: t('cases.home.empty'),
              message: t('cases.home.emptyHint'),
              action: { label: t('cases.home.start'), onPress: startRequest },
            }
      }
    />
  );
}

function RequestRow({ item, index }: { item: CaseSummary; index: number }): ReactNode {
  const t = useT();
  return (
    <ListRow
      index={index}
      icon={item.invited ? 'mail-unread-outline' : TYPE_ICONS[item.type]}
      tone={item.invited ? 'caution' : undefined}
      title={t(caseTitle(item))}
      subtitle={
        item.invited ? t('cases.home.invitedBy', { name: item.creatorName }) : item.officeName
      }
      meta={item.registryNumber ?? formatInstant(new Date(item.createdAt))}
      onPress={() => router.push(`/cases/${item.id}`)}

      status={
        item.invited ? (
          <StatusPill small tone="caution" icon="mail-outline" label={t('cases.home.invitation')} />
        ) : (
          <CaseStatusChip status={item.status} />
        )
      }
    />
  );
}
