import { wordingOf } from '@notary/core/problem';
import type { Wording } from '@notary/core/wording';
import { use, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useOnline } from '@/api/connection';
import { useWording } from '@/lang';
import { radius, space, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { InNotice } from './surface';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => unknown;
  variant?: 'primary' | 'secondary' | 'plain' | 'danger';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Why it cannot be pressed now. It is shown under the button. */
  closed?: Wording | string | null;
  needsConnection?: boolean;
  small?: boolean;
  testID?: string;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy,
  small,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  const say = useWording();
  const online = useOnline();
  const closed = props.needsConnection && !online ? wordingOf('offline') : props.closed;
  const reason = closed && typeof closed === 'object' ? say(closed) : closed;
  const soft = use(InNotice) ? colors.groupedCard : colors.tones.info.soft;
  const off = Boolean(props.disabled || reason);

  const [ground, ink] = off
    ? [variant === 'plain' ? undefined : colors.tones.neutral.soft, colors.secondaryText]
    : {
        primary: [colors.button, colors.onPrimary],
        secondary: [soft, colors.tones.info.text],
        plain: [undefined, colors.primaryText],
        danger: [colors.tones.bad.soft, colors.tones.bad.text],
      }[variant];

  return (
    <View style={styles.holder}>
      <Tappable
        label={label}
        testID={props.testID}
        accessibilityHint={reason ?? undefined}
        aria-busy={busy}
        disabled={off || busy}
        onPress={props.onPress}
        style={[styles.button, !small && styles.large, { backgroundColor: ground }]}
      >
        {busy ? (
          <ActivityIndicator color={ink} aria-hidden />
        ) : (
          icon && <Icon name={icon} size={small ? 18 : 20} color={ink} />
        )}
        <Text variant={small ? 'small' : 'value'} bold center color={ink}>
          {label}
        </Text>
      </Tappable>
      {reason ? (
        <Text variant="small" muted center>
          {reason}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { gap: space.xs, maxWidth: '100%' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  large: { minHeight: 52, paddingHorizontal: space.xl },
});
