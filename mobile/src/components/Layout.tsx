import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { space, useLargeText, useTheme } from '@/theme';

interface Props {
  gap?: number | keyof typeof space;
  align?: ViewStyle['alignItems'];
  grow?: boolean;
  children?: ReactNode;
}

const gapOf = (gap: Props['gap'] = 'sm'): number => (typeof gap === 'number' ? gap : space[gap]);

export function Row({
  gap,
  align = 'center',
  grow,
  wrap,
  spread,
  children,
}: Props & { wrap?: boolean; spread?: boolean }): ReactNode {
  return (
    <View
      style={{
        flexDirection: 'row',
        gap: gapOf(gap),
        alignItems: align,
        flex: grow ? 1 : undefined,
        flexWrap: wrap ? 'wrap' : 'nowrap',
        justifyContent: spread ? 'space-between' : 'flex-start',
      }}
    >
      {children}
    </View>
  );
}

export function Column({ gap, align, grow, children }: Props): ReactNode {
  return (
    <View style={{ gap: gapOf(gap), alignItems: align, flex: grow ? 1 : undefined }}>
      {children}
    </View>
  );
}

/** Words with their state at the right, or under them with large text. */
export function WithState({
  state,
  children,
}: {
  state: ReactNode;
  children: ReactNode;
}): ReactNode {
  const large = useLargeText();
  const Line = large ? Column : Row;
  return (
    <Line align="flex-start">
      <Column gap={2} grow={!large}>
        {children}
      </Column>
      {state}
    </Line>
  );
}

export function Divider({ inset = 0 }: { inset?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        height: StyleSheet.hairlineWidth,
        marginLeft: inset,
        backgroundColor: colors.border,
      }}
    />
  );
}
