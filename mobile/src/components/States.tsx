import { isProblem } from '@notary/core/problem';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useProblemText, useT } from '@/lang';
import { space, useTheme, type Tone } from '@/theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Hero } from './Result';
import { Text } from './Text';

export interface EmptyProps {
  icon: IconName;
  title: string;
  message?: string | null;
  tone?: Tone;
  action?: { label: string; onPress: () => unknown; icon?: IconName };
}

export interface Loading<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** Saved data wins over a failed reread. Data that the server now refuses is already gone. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Loading<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Spinner />;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyProps): ReactNode {
  return (
    <View style={styles.middle}>
      <View style={styles.narrow}>
        <Hero icon={icon} title={title} subtitle={message} tone={tone} />
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => unknown;
}): ReactNode {
  const t = useT();
  const explain = useProblemText();
  const action = onRetry && { label: t('common.retry'), onPress: () => onRetry() };
  if (isProblem(error, 'offline')) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={explain(error)}
        message={t('shell.notKept')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="bad"
      title={t('shell.loadFailed')}
      message={explain(error)}
      action={action}
    />
  );
}

export function Spinner({ label }: { label?: string }): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  return (
    <View style={styles.middle}>
      <ActivityIndicator
        size="large"
        color={colors.primary}
        aria-label={label ?? t('common.loading')}
      />
      {label ? (
        <Text variant="small" muted center aria-hidden>
          {label}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
  },
  narrow: { width: '100%', maxWidth: 340 },
});
