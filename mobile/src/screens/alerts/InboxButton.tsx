import { getUnreadAlerts } from '@notary/core/contract/alerts';
import { SECOND } from '@notary/core/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useEndpoint } from '@/api';
import { RoundButton } from '@/components';
import { useT } from '@/lang';

export function InboxButton(): ReactNode {
  const t = useT();
  const { data } = useEndpoint(getUnreadAlerts, undefined, { refetchInterval: 30 * SECOND });
  return (
    <RoundButton
      icon="notifications-outline"
      label={t('alerts.title')}
      badge={data?.count}
      onPress={() => router.push('/inbox')}
    />
  );
}
