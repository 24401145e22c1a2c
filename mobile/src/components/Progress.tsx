import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme, type Tone } from '@/theme';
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

const styles = StyleSheet.create({
  holder: { gap: 6 },
  bar: { height: 6, borderRadius: radius.round },
});
