import {
  listAlerts,
  markAlertsRead,
  type Alert,
  type AlertKind,
} from '@notary/core/contract/alerts';
import { formatInstant } from '@notary/core/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCommand, usePagedEndpoint } from '@/api';
import {
  CaseStatusChip,
  ListRow,
  ListScreen,
  RoundButton,
  StatusPill,
  type IconName,
} from '@/components';
import { useT } from '@/lang';

const ICONS: Record<AlertKind, IconName> = {
  invited: 'mail-outline',
  status_changed: 'document-text-outline',
  turn_to_sign: 'create-outline',
};

export function InboxScreen(): ReactNode {
  const t = useT();
  const list = usePagedEndpoint(listAlerts, { query: {} });
  const markAll = useCommand(markAlertsRead);
  // Offline the case still opens, and its alerts simply stay unread.
  const markCase = useCommand(markAlertsRead, { quiet: true });
  const open = ({ caseId, read }: Alert): void => {
    if (!read) markCase.mutate({ body: { caseId } });
    router.push(`/cases/${caseId}`);
  };

  return (
    <ListScreen
      title={t('alerts.title')}
      actions={
        list.items.some(alert => !alert.read) && (
          <RoundButton
            icon="checkmark-done-outline"
            label={t('alerts.markAll')}
            onPress={() => markAll.mutate({ body: {} })}
          />
        )
      }
      list={list}
      keyOf={alert => alert.id}
      renderItem={(alert, index) => (
        <ListRow
          index={index}
          icon={ICONS[alert.kind]}
          tone={alert.read ? 'neutral' : 'info'}
          title={t(`alerts.kind.${alert.kind}`)}
          subtitle={
            alert.caseType && `${t(`model.caseType.${alert.caseType}`)} · ${alert.officeName}`
          }
          meta={formatInstant(new Date(alert.createdAt))}
          onPress={() => open(alert)}
          status={
            <>
              {!alert.read && <StatusPill small tone="info" label={t('alerts.unread')} />}
              {alert.status && <CaseStatusChip status={alert.status} />}
            </>
          }
        />
      )}
      empty={{
        icon: 'notifications-outline',
        title: t('alerts.empty'),
        message: t('alerts.emptyHint'),
      }}
    />
  );
}
