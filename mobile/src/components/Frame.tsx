import { use, useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  StyleSheet,
  useWindowDimensions,
  View,
  type RefreshControlProps,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '@/api/connection';
import { SystemBack } from '@/device/SystemBack';
import { useT } from '@/lang';
import { goBack } from '@/navigation/go';
import { InTabs } from '@/navigation/in-tabs';
import {
  BAR_TEXT_SCALE,
  CONTENT_WIDTH,
  space,
  TABLET_WIDTH,
  TOUCH_TARGET,
  useTheme,
} from '@/theme';
import { Icon } from './Icon';
import { LeaveGuard } from './LeaveGuard';
import { RoundButton } from './RoundButton';
import { Ground } from './surface';
import { Text } from './Text';

const BAR_HEIGHT = TOUCH_TARGET + 2 * space.md;

export interface FrameProps {
  title?: string;
  subtitle?: string | null;
  /** Round buttons, to the right of the title. */
  actions?: ReactNode;
  /** The main buttons. They stay above the keyboard and the home indicator. */
  footer?: ReactNode;
  wide?: boolean;
  /** Null hides the back button, which every screen outside the tabs has. */
  onBack?: (() => unknown) | null;
  /** Asks before going back. */
  unsaved?: boolean;
  children?: ReactNode;
}

interface Props extends FrameProps {
  look: 'screen' | 'grouped' | 'result';
  /** The bar's buttons float over the content. */
  floating?: boolean;
}

/** What all screens share: safe areas, the keyboard, the top bar and the footer. */
export function Frame({
  look,
  floating,
  title,
  subtitle,
  actions,
  footer,
  wide,
  ...props
}: Props): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const column = useColumn(wide);
  const bottom = useBottomInset();
  const inTabs = use(InTabs);
  const onBack = props.onBack === undefined && !inTabs ? goBack : props.onBack;
  const closes = look === 'result';

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors[look], paddingTop: top }]}
    >
      <OfflineStrip />
      <Ground value={look === 'grouped' ? 'tinted' : 'plain'}>
        <View style={styles.fill}>
          <View style={[styles.barPlace, floating && styles.floating]}>
            <View style={[column, styles.bar]}>
              {onBack && (
                <RoundButton
                  icon={closes ? 'close' : 'chevron-back'}
                  label={t(closes ? 'common.close' : 'common.back')}
                  onPress={onBack}
                />
              )}
              <View style={styles.titles}>
                {title ? (
                  <Text
                    variant={closes ? 'section' : 'title'}
                    maxFontSizeMultiplier={BAR_TEXT_SCALE}
                  >
                    {title}
                  </Text>
                ) : null}
                {subtitle ? (
                  <Text variant="small" muted maxFontSizeMultiplier={BAR_TEXT_SCALE}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              {actions ? <View style={styles.actions}>{actions}</View> : null}
            </View>
          </View>
          {props.children}
        </View>
        {footer ? (
          <View
            style={[
              styles.footer,
              { borderColor: colors.border, paddingBottom: bottom + space.md },
            ]}
          >
            <View style={[column, styles.buttons]}>{footer}</View>
          </View>
        ) : null}
      </Ground>
      {props.onBack && <SystemBack onPress={props.onBack} />}
      {props.unsaved !== undefined && <LeaveGuard unsaved={props.unsaved} />}
    </KeyboardAvoidingView>
  );
}

/** The centred column that content keeps to. Its margins grow on a tablet. */
export function useColumn(wide?: boolean): ViewStyle {
  const margin = useWindowDimensions().width >= TABLET_WIDTH ? space.xl : space.lg;
  return {
    width: '100%',
    maxWidth: CONTENT_WIDTH[wide ? 'wide' : 'normal'],
    alignSelf: 'center',
    // Each side apart, since a browser's list takes this as plain CSS.
    paddingLeft: margin,
    paddingRight: margin,
  };
}

/** Content runs under the tab bar on iOS. Elsewhere the bar has its own room, inset included. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(InTabs) && Platform.OS !== 'ios' ? 0 : bottom;
}

export function usePullToRefresh(
  refresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;
  const pull = (): void => {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={pull}
      tintColor={colors.primary}
      colors={[colors.primary]}
    />
  );
}

function OfflineStrip(): ReactNode {
  const t = useT();
  const { soft, text } = useTheme().colors.tones.neutral;
  if (useOnline()) return null;
  return (
    <View role="status" style={[styles.strip, { backgroundColor: soft }]}>
      <Icon name="cloud-offline" size={14} color={text} />
      <Text variant="label" tone="neutral">
        {t('shell.offline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  barPlace: { zIndex: 1, pointerEvents: 'box-none' },
  floating: { position: 'absolute', top: 0, left: 0, right: 0 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: BAR_HEIGHT,
    paddingVertical: space.sm,
    pointerEvents: 'box-none',
  },
  titles: { flex: 1, pointerEvents: 'none' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  footer: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: space.md },
  buttons: { gap: space.sm, maxWidth: CONTENT_WIDTH.normal },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
  },
});
