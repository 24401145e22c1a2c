import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '@/theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  /** Leave it out when the visible text is the whole name. */
  label?: string;
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that is tapped: big enough for a thumb, and it shows the press. */
export function Tappable({ label, role = 'button', onPress, style, ...rest }: Props): ReactNode {
  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={label}
      onPress={() => void onPress?.()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
});
