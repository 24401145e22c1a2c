import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { typography, useTheme, type Tone } from '@/theme';

const MONOSPACE = Platform.select({ ios: 'Menlo', default: 'monospace' });
const HEADINGS = ['title', 'hero', 'section'];

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  color?: string;
  muted?: boolean;
  center?: boolean;
  bold?: boolean;
  mono?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  color,
  muted,
  center,
  bold,
  mono,
  style,
  ...rest
}: Props): ReactNode {
  const { colors } = useTheme();
  const plain = (muted ?? variant === 'label') ? colors.secondaryText : colors.text;
  return (
    <NativeText
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        styles[variant],
        styles.shrink,
        { color: color ?? (tone ? colors.tones[tone].text : plain) },
        center && styles.center,
        bold && styles.bold,
        mono && { fontFamily: MONOSPACE, fontSize: Math.min(14, typography[variant].fontSize) },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  shrink: { flexShrink: 1 },
  center: { textAlign: 'center' },
  bold: { fontWeight: '600' },
});
