import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme, type Tone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decoration only: whatever holds an icon also says its meaning in words. */
export function Icon({ name, size = 20, tone, color }: Props): ReactNode {
  const { colors } = useTheme();
  const ink = color ?? (tone ? colors.tones[tone].fill : colors.primary);
  return <Ionicons name={name} size={size} color={ink} aria-hidden />;
}

export function IconDisc({ name, size = 40, tone = 'info' }: Omit<Props, 'color'>): ReactNode {
  const { soft, text } = useTheme().colors.tones[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: soft,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={Math.round(size * 0.48)} color={text} />
    </View>
  );
}
