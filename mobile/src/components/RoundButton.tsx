import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { overlay, radius, SHADOW, space, TOUCH_TARGET, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const MOST_COUNTED = 99;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  badge?: number;
  primary?: boolean;
  /** It lies on a camera picture. */
  overCamera?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function RoundButton({
  icon,
  label,
  badge,
  primary,
  overCamera,
  ...rest
}: Props): ReactNode {
  const { colors, dark } = useTheme();
  const filled = primary ? colors.button : overCamera && overlay.control;
  const glyph = <Icon name={icon} size={22} color={filled ? overlay.ink : colors.text} />;
  const solid = filled
    ? { backgroundColor: filled }
    : {
        backgroundColor: colors.groupedCard,
        borderWidth: 1,
        borderColor: colors.border,
        boxShadow: SHADOW,
      };
  return (
    <Tappable
      {...rest}
      label={badge ? `${label} (${badge})` : label}
      style={rest.disabled && { opacity: 0.4 }}
    >
      {!filled && isLiquidGlassAvailable() ? (
        <GlassView style={styles.disc} colorScheme={dark ? 'dark' : 'light'}>
          {glyph}
        </GlassView>
      ) : (
        <View style={[styles.disc, solid]}>{glyph}</View>
      )}
      <View style={styles.corner}>
        <Badge count={badge} />
      </View>
    </Tappable>
  );
}

function Badge({ count }: { count?: number }): ReactNode {
  const { colors } = useTheme();
  if (!count) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.danger }]}>
      <Text
        variant="label"
        bold
        color={colors.onPrimary}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {count > MOST_COUNTED ? `${MOST_COUNTED}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  corner: { position: 'absolute', top: -space.xs, right: -space.xs },
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
