import { PIN_LENGTH } from '@notary/core/signing/pin';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, Platform, StyleSheet, TextInput, View } from 'react-native';
import { Icon, Tappable, Text } from '@/components';
import { useT } from '@/lang';
import { radius, space, TOUCH_TARGET, useTheme } from '@/theme';

const DOT = 14;

interface Props {
  prompt: string;
  /** Under the dots, in a space that is always kept, so that the keys never move under a thumb. */
  hint?: string | null;
  error?: string | null;
  busy?: boolean;
  /** Called at the sixth digit, after which the pad is empty again. */
  onPin: (pin: string) => unknown;
}

/** Keys of the app's own, so that no third-party keyboard sees the PIN. */
export function PinPad({ prompt, hint, error, busy, onPin }: Props): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  const [digits, setDigits] = useState('');

  function enter(text: string): void {
    if (busy) return;
    const entered = text.replace(/\D/g, '').slice(0, PIN_LENGTH);
    setDigits(entered.length < PIN_LENGTH ? entered : '');
    if (entered.length === PIN_LENGTH) onPin(entered);
  }

  const digitKey = (digit: string): ReactNode => (
    <Tappable
      key={digit}
      disabled={busy}
      onPress={() => enter(digits + digit)}
      style={[styles.key, { backgroundColor: colors.cardAlt }]}
    >
      <Text variant="title">{digit}</Text>
    </Tappable>
  );

  return (
    <View style={styles.pad}>
      <Text variant="value" center>
        {prompt}
      </Text>
      <View style={styles.dots}>
        {busy ? (
          <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />
        ) : (
          Array.from({ length: PIN_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                { borderColor: colors.primary },
                index < digits.length && { backgroundColor: colors.primary },
              ]}
            />
          ))
        )}
        {/* For a hardware keyboard and for screen readers. */}
        <TextInput
          aria-label={prompt}
          accessibilityHint={t('signing.pin.digits', { entered: digits.length })}
          // On a phone, focus can raise the system's keyboard over the pad.
          autoFocus={Platform.OS === 'web'}
          secureTextEntry
          autoComplete="off"
          inputMode="none"
          showSoftInputOnFocus={false}
          value={digits}
          onChangeText={enter}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <View style={styles.message} role={error ? 'alert' : undefined}>
        <Text variant="small" center muted={!error} tone={error ? 'bad' : undefined}>
          {error ?? hint}
        </Text>
      </View>
      {['123', '456', '789'].map(row => (
        <View key={row} style={styles.row}>
          {[...row].map(digitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.key} />
        {digitKey('0')}
        <Tappable
          label={t('signing.pin.erase')}
          disabled={busy}
          onPress={() => enter(digits.slice(0, -1))}
          style={styles.key}
        >
          <Icon name="backspace-outline" size={26} />
        </Tappable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: space.sm, width: '100%', maxWidth: 360, alignSelf: 'center' },
  dots: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    height: TOUCH_TARGET,
    marginVertical: -6,
  },
  dot: { width: DOT, height: DOT, borderRadius: DOT, borderWidth: 1.5 },
  input: { opacity: 0.01, color: 'transparent' },
  message: { minHeight: 40 },
  row: { flexDirection: 'row', gap: space.sm },
  key: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
