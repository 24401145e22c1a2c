import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState, Screen } from '@/components';
import { useT } from '@/lang';
import { HomeRedirect } from '@/navigation/Guard';
import { stageOf, useUser } from '@/stores/session';

/** The home tab of someone who cannot see their cases yet. It shows no personal data. */
export function StartScreen(): ReactNode {
  const t = useT();
  if (stageOf(useUser()) !== 'locked') return <HomeRedirect />;
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="lock-closed-outline"
        title={t('shell.lock.title')}
        message={t('shell.lock.message')}
        action={{ label: t('shell.lock.action'), onPress: () => router.push('/unlock') }}
      />
    </Screen>
  );
}
