import type { ReactNode } from 'react';
import { StyleSheet, View, type TextStyle, type ViewStyle } from 'react-native';
import { radius, typography, useTheme, type Tone } from '@/theme';
import { useSurfaceColor } from './surface';
import { Text } from './Text';

interface Props {
  label: string;
  hint?: string | null;
  error?: string | null;
  children: ReactNode;
}

/** A control with its label above and its hint or error below. */
export function Field({ label, hint, error, children }: Props): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      {children}
      <FieldError error={error} />
      {hint && !error ? (
        <Text variant="label" style={styles.note}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ error }: { error?: string | null }): ReactNode {
  if (!error) return null;
  return (
    <Text variant="small" tone="bad" role="alert">
      {error}
    </Text>
  );
}

/** The box that every typed or picked value sits in. */
export function useFieldBox({
  tone,
  focused,
}: {
  tone?: Tone;
  focused?: boolean;
}): ViewStyle & TextStyle {
  const { colors } = useTheme();
  const surface = useSurfaceColor();
  const resting = tone ? colors.tones[tone].fill : colors.fieldBorder;
  const borderColor = focused && tone !== 'bad' ? colors.primary : resting;
  return {
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor,
    outlineWidth: focused ? 1 : 0,
    outlineStyle: 'solid',
    outlineColor: borderColor,
    backgroundColor: surface,
    color: colors.text,
    fontSize: typography.body.fontSize,
  };
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  note: { fontWeight: '400' },
});
