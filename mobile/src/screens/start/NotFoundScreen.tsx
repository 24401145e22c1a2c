import type { ReactNode } from 'react';
import { EmptyState, Screen } from '@/components';
import { useT } from '@/lang';
import { goHome } from '@/navigation/go';

export function NotFoundScreen(): ReactNode {
  const t = useT();
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title={t('shell.notFound')}
        action={{ label: t('shell.goHome'), onPress: goHome }}
      />
    </Screen>
  );
}
