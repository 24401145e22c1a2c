import { useEffect, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '@/lang';
import {
  BAR_TEXT_SCALE,
  overlay,
  radius,
  space,
  TABLET_WIDTH,
  TOUCH_TARGET,
  useTheme,
} from '@/theme';
import { Icon, type IconName } from './Icon';
import { Modal } from './Modal';
import { RoundButton } from './RoundButton';
import { Ground } from './surface';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { ToastHost } from './Toast';
import { Unrecorded } from './Unrecorded';

const RISE = 48;

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** It holds typed text, so a stray tap outside it does not close it. */
  unsaved?: boolean;
  /** It is kept out of screenshots and recordings. */
  secret?: boolean;
  children?: ReactNode;
}

/** A bottom sheet on a phone, and a dialog in the middle of a wide screen. */
export function Sheet({ visible, secret, ...props }: Props): ReactNode {
  if (!visible) return null;
  const modal = (
    <Modal transparent aria-label={props.title} onRequestClose={props.onClose}>
      <Panel {...props} />
      <ToastHost />
    </Modal>
  );
  return secret ? <Unrecorded>{modal}</Unrecorded> : modal;
}

function Panel({ title, onClose, unsaved, children }: Omit<Props, 'visible'>): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const wide = useWindowDimensions().width >= TABLET_WIDTH;
  const shown = useSharedValue(0);
  useEffect(() => shown.set(withTiming(1, { duration: 180 })), [shown]);
  const fade = useAnimatedStyle(() => ({ opacity: shown.get() }), [shown]);
  const rise = useAnimatedStyle(
    () => ({ transform: [{ translateY: RISE * (1 - shown.get()) }] }),
    [shown],
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.stage, wide && styles.centred, { paddingTop: insets.top + space.xl }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, fade]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={unsaved}
          onPress={onClose}
          style={styles.scrim}
        />
      </Animated.View>
      <Animated.View
        accessibilityViewIsModal
        style={[
          styles.panel,
          wide && styles.dialog,
          { backgroundColor: colors.sheet, borderColor: colors.border },
          rise,
        ]}
      >
        <View style={styles.head}>
          <Text
            variant="section"
            center
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          <RoundButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + space.lg }]}
        >
          <Ground value="plain">{children}</Ground>
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

interface OptionProps {
  icon: IconName;
  label: string;
  detail?: string | null;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => unknown;
  testID?: string;
}

export function SheetOption({
  icon,
  label,
  detail,
  destructive,
  ...press
}: OptionProps): ReactNode {
  const { colors } = useTheme();
  const tone = destructive ? 'bad' : undefined;
  return (
    <Tappable {...press} style={[styles.option, { backgroundColor: colors.card }]}>
      <Icon name={icon} size={22} tone={press.disabled ? 'neutral' : tone} />
      <View style={styles.words}>
        <Text variant="value" tone={press.disabled ? 'neutral' : tone}>
          {label}
        </Text>
        {detail ? (
          <Text variant="small" muted>
            {detail}
          </Text>
        ) : null}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  centred: { justifyContent: 'center' },
  scrim: { flex: 1, backgroundColor: overlay.scrim },
  panel: {
    width: '100%',
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  dialog: { maxWidth: 480, borderWidth: 1, borderRadius: radius.sheet, marginBottom: space.xl },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.lg,
    paddingBottom: space.sm,
  },
  // The margin balances the close button, so that the title is centred on the sheet.
  title: { flex: 1, marginLeft: TOUCH_TARGET + space.xs, fontWeight: '700' },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
});
