import { useEffect, useId, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useToast } from '@/stores/toast';
import { overlay, radius, SHADOW, space, TOUCH_TARGET, useTheme } from '@/theme';
import { Icon } from './Icon';
import { iconOfTone } from './Pills';
import { Text } from './Text';

/** A modal covers the root, so each has a host of its own. The newest one draws. */
const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/** A toast lies over the title bar, or `belowBar` where the bar's buttons must stay in sight. */
export function ToastHost({ belowBar }: { belowBar?: boolean }): ReactNode {
  const id = useId();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const onTop = useHosts(({ ids }) => ids.at(-1) === id);
  const shown = useToast(state => (onTop ? state.shown : null));

  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter(other => other !== id) }));
  }, [id]);
  useEffect(() => {
    if (shown) AccessibilityInfo.announceForAccessibility(shown.text);
  }, [shown]);

  if (!shown) return null;
  const bad = shown.tone === 'bad';
  return (
    <View
      style={[styles.place, { top: top + space.md + (belowBar ? TOUCH_TARGET + space.md : 0) }]}
    >
      <View
        role="alert"
        style={[styles.toast, { backgroundColor: bad ? colors.danger : overlay.toast }]}
      >
        <Icon
          name={bad ? 'alert-circle' : iconOfTone(shown.tone)}
          color={bad ? overlay.ink : colors.tones[shown.tone].fill}
        />
        <Text variant="small" bold color={overlay.ink}>
          {shown.text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    zIndex: 2,
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    boxShadow: SHADOW,
  },
});
