import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  BAR_TEXT_SCALE,
  radius,
  SHADOW,
  space,
  TABLET_WIDTH,
  useLargeText,
  useTheme,
} from '@/theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PillTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Omit<ChoiceProps<Value>, 'label'> & { label?: string }): ReactNode {
  const { colors } = useTheme();
  const large = useLargeText();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.tabs, { backgroundColor: colors.cardAlt }]}
    >
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.share, !large && styles.equal]}
          >
            <View
              style={[styles.tab, chosen && { backgroundColor: colors.button, boxShadow: SHADOW }]}
            >
              <Text
                variant="small"
                bold
                center
                maxFontSizeMultiplier={BAR_TEXT_SCALE}
                color={chosen ? colors.onPrimary : colors.secondaryText}
              >
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  const large = useLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.segments, large && styles.wrap]}>
      <View style={[styles.track, { backgroundColor: colors.tones.neutral.soft }]} />
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.segmentTarget}
          >
            <View style={[styles.segment, chosen && { backgroundColor: colors.button }]}>
              <Text
                variant="small"
                center
                color={chosen ? colors.onPrimary : colors.tones.neutral.text}
                style={styles.segmentText}
              >
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  // A mouse cannot drag a row sideways, so a wide screen shows every chip.
  const wide = useWindowDimensions().width >= TABLET_WIDTH;
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.chips, wide && styles.wrap]}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.chipTarget}
          >
            <View
              style={[styles.chip, { backgroundColor: chosen ? colors.button : colors.cardAlt }]}
            >
              <Text
                variant="small"
                bold
                color={chosen ? colors.onPrimary : colors.tones.neutral.text}
              >
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
  if (wide) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.margins}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderRadius: radius.sheet },
  share: { flexGrow: 1, flexShrink: 1, padding: space.xs },
  equal: { flexBasis: 0 },
  tab: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  wrap: { flexWrap: 'wrap' },
  segments: { flexDirection: 'row' },
  // The control looks compact, while each segment's target stays a thumb high.
  track: {
    position: 'absolute',
    top: space.xs,
    bottom: space.xs,
    left: 0,
    right: 0,
    borderRadius: radius.row,
  },
  segmentTarget: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 2, paddingVertical: 6 },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.sm, borderRadius: 10 },
  segmentText: { fontSize: 13, fontWeight: '600' },
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  margins: { paddingHorizontal: space.lg },
  chips: { flexDirection: 'row', columnGap: space.sm },
  chipTarget: { justifyContent: 'center' },
  chip: {
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
});
