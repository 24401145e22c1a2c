import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from 'react-native';
import { useT } from '@/lang';
import {
  radius,
  space,
  TOUCH_TARGET,
  typography,
  useLargeText,
  useTheme,
  type Tone,
} from '@/theme';
import { Field, useFieldBox } from './Field';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  digits: { inputMode: 'numeric' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  multiline: { multiline: true, textAlignVertical: 'top' },
} satisfies Record<string, TextInputProps>;

/** Roughly, in pixels: a letter, what lies beside a field's text, and the narrowest column of a wide screen. */
const WIDTHS = { letter: 10, margins: 96, column: 480 };

type Passed = Pick<
  TextInputProps,
  | 'placeholder'
  | 'maxLength'
  | 'autoFocus'
  | 'editable'
  | 'returnKeyType'
  | 'submitBehavior'
  | 'autoCapitalize'
  | 'inputMode'
  | 'testID'
>;

interface Props extends Passed {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  onChange: (value: string) => void;
  error?: string | null;
  hint?: string | null;
  kind?: keyof typeof KINDS;
  tone?: Tone;
  onSubmit?: () => unknown;
  onFocus?: () => unknown;
  onBlur?: () => unknown;
}

export function TextField({
  label,
  error,
  hint,
  kind = 'text',
  tone,
  onChange,
  onSubmit,
  onFocus,
  onBlur,
  ...passed
}: Props): ReactNode {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const box = useFieldBox({ tone: error ? 'bad' : tone, focused });
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, WIDTHS.column) - WIDTHS.margins;
  // What its box cuts off is written out under it, so that nobody confirms half of a value.
  const cutOff =
    ['text', 'name'].includes(kind) && passed.value.length * WIDTHS.letter * fontScale > room;
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        // A keyboard must not learn, or a browser remember, other people's names and numbers.
        autoCorrect={false}
        autoComplete="off"
        maxFontSizeMultiplier={2}
        {...KINDS[kind]}
        {...passed}
        // The browser build reads only the older name of submitBehavior.
        blurOnSubmit={passed.submitBehavior === 'submit' ? false : undefined}
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.secondaryText}
        onChangeText={onChange}
        onSubmitEditing={onSubmit && (() => void onSubmit())}
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[box, kind === 'multiline' && styles.multiline, kind === 'code' && styles.code]}
      />
      {cutOff && (
        <Text variant="small" muted aria-hidden>
          {passed.value}
        </Text>
      )}
    </Field>
  );
}

export function SearchField({
  label,
  value,
  onChange,
}: Pick<Props, 'label' | 'value' | 'onChange'>): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const large = useLargeText();
  return (
    <View
      style={[
        styles.search,
        {
          backgroundColor: colors.tones.neutral.soft,
          borderColor: focused ? colors.primary : 'transparent',
        },
      ]}
    >
      <Icon name="search" size={18} color={colors.secondaryText} />
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        placeholder={large ? t('common.search') : label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.tones.neutral.text}
        returnKeyType="search"
        autoCorrect={false}
        autoComplete="off"
        autoCapitalize="none"
        maxLength={200}
        style={[styles.searchInput, { color: colors.text }]}
      />
      {value !== '' && (
        <Tappable label={t('shell.clear')} onPress={() => onChange('')} style={styles.clear}>
          <Icon name="close-circle" size={18} color={colors.secondaryText} />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 108, paddingTop: space.md, paddingBottom: space.md },
  code: { fontSize: 22, fontWeight: '600', letterSpacing: 6, textAlign: 'center' },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 14,
    borderRadius: radius.sheet,
    borderWidth: 1,
  },
  searchInput: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  clear: { alignItems: 'center', justifyContent: 'center' },
});
