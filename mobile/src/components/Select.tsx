import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useT } from '@/lang';
import { radius, space, TOUCH_TARGET, useTheme } from '@/theme';
import { Button } from './Button';
import type { Option } from './Choices';
import { Field, useFieldBox } from './Field';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | '' | null;
  onChange: (value: Value) => void;
  error?: string | null;
  hint?: string | null;
  placeholder?: string;
  /** A filter pill, without a label above it. */
  compact?: boolean;
}

/** Our own box, opening the platform's picker: a wheel in a sheet on iOS, a menu elsewhere. */
export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
  compact,
  ...props
}: Props<Value>): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  const [active, setActive] = useState(false);
  const fieldBox = useFieldBox({ tone: props.error ? 'bad' : undefined, focused: active });
  const chosen = options.find(option => option.value === value);
  const placeholder = props.placeholder ?? t('shell.choose');
  const wheel = Platform.OS === 'ios';

  const picker = (
    <Picker<string>
      // The native pickers read only this older name of aria-label.
      accessibilityLabel={label}
      prompt={label}
      selectedValue={chosen?.value ?? ''}
      onValueChange={picked => {
        const option = options.find(candidate => candidate.value === picked);
        if (option) onChange(option.value);
      }}
      onFocus={() => setActive(true)}
      onBlur={() => setActive(false)}
      itemStyle={{ color: colors.text }}
      style={!wheel && styles.unseen}
    >
      {!chosen && <Picker.Item label={placeholder} value="" />}
      {options.map(option => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
  const pill = [
    styles.pill,
    { backgroundColor: colors.cardAlt, borderColor: active ? colors.primary : colors.cardAlt },
  ];
  const face = (
    <View aria-hidden style={[styles.face, compact ? pill : fieldBox]}>
      <Text variant={compact ? 'small' : 'body'} bold={compact} muted={!chosen}>
        {chosen?.label ?? placeholder}
      </Text>
      <Icon name="chevron-down" size={16} color={colors.secondaryText} />
    </View>
  );
  const control = wheel ? (
    <View style={styles.shrink}>
      <Tappable label={`${label}: ${chosen?.label ?? placeholder}`} onPress={() => setActive(true)}>
        {face}
      </Tappable>
      <Sheet visible={active} title={label} onClose={() => setActive(false)}>
        {picker}
        <Button label={t('common.done')} onPress={() => setActive(false)} />
      </Sheet>
    </View>
  ) : (
    <View style={styles.shrink}>
      {face}
      {picker}
    </View>
  );
  if (compact) return control;
  return (
    <Field label={label} hint={props.hint} error={props.error}>
      {control}
    </Field>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  pill: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    borderRadius: radius.sheet,
    borderWidth: 1,
  },
  // It takes the tap and the screen reader's focus. Android skips a view that is fully clear.
  unseen: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: Platform.OS === 'android' ? 0.011 : 0,
  },
});
