import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCountdown } from '@/hooks/use-countdown';
import { useT } from '@/lang';
import { radius, space, useTheme, type Tone } from '@/theme';
import { Text } from './Text';

export function Progress({
  value,
  label,
  tone = 'info',
}: {
  value: number;
  label: string;
  tone?: Tone;
}): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(100 * Math.min(1, Math.max(0, value || 0)));
  return (
    <View style={styles.holder}>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.bar, { backgroundColor: colors.border }]}
      >
        <View
          style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.tones[tone].fill }]}
        />
      </View>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
    </View>
  );
}

/** `current` counts from 1. */
export function Steps({
  count,
  current,
  label,
}: {
  count: number;
  current: number;
  label?: string;
}): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  return (
    <View style={styles.holder}>
      <View style={styles.steps}>
        {Array.from({ length: count }, (_, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              styles.step,
              { backgroundColor: index < current ? colors.primary : colors.border },
            ]}
          />
        ))}
      </View>
      <Text variant="label">
        {[t('shell.step', { current, total: count }), label].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

export function Countdown({ until }: { until: string | null }): ReactNode {
  return (
    <Text variant="value" role="timer" style={styles.clock}>
      {useCountdown(until).text}
    </Text>
  );
}

const styles = StyleSheet.create({
  holder: { gap: 6 },
  bar: { height: 6, borderRadius: radius.round },
  steps: { flexDirection: 'row', gap: space.xs },
  step: { flex: 1 },
  clock: { fontVariant: ['tabular-nums'] },
});
