import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, SHADOW, space, useTheme } from '@/theme';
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
            style={styles.share}
          >
            <View
              style={[styles.tab, chosen && { backgroundColor: colors.button, boxShadow: SHADOW }]}
            >
              <Text
                variant="small"
                bold
                center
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
  return (
    <View role="radiogroup" aria-label={label} style={styles.segments}>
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
            <View
              style={[
                styles.segment,
                chosen && { backgroundColor: colors.raised, boxShadow: SHADOW },
              ]}
            >
              <Text
                variant="small"
                center
                color={chosen ? colors.text : colors.tones.neutral.text}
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
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
    >
      <View role="radiogroup" aria-label={label} style={styles.chips}>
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderRadius: radius.sheet },
  share: { flex: 1, padding: space.xs },
  tab: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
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
  chips: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg },
  chipTarget: { justifyContent: 'center' },
  chip: {
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
});
