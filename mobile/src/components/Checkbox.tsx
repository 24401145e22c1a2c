import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useTheme } from '@/theme';
import { FieldError } from './Field';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  detail?: string | null;
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string | null;
  disabled?: boolean;
  testID?: string;
}

export function Checkbox({ label, detail, value, onChange, error, ...rest }: Props): ReactNode {
  const { colors } = useTheme();
  const box = value
    ? { backgroundColor: colors.button, borderColor: colors.button }
    : { borderColor: error ? colors.tones.bad.fill : colors.fieldBorder };
  return (
    <View>
      <Tappable
        {...rest}
        role="checkbox"
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={[styles.row, rest.disabled && { opacity: 0.5 }]}
      >
        <View style={[styles.box, box]}>
          {value && <Icon name="checkmark" size={18} color={colors.onPrimary} />}
        </View>
        <View style={styles.words}>
          <Text>{label}</Text>
          {detail ? (
            <Text variant="small" muted>
              {detail}
            </Text>
          ) : null}
        </View>
      </Tappable>
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingVertical: 10 },
  box: {
    width: 24,
    height: 24,
    borderRadius: 7,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1 },
});
