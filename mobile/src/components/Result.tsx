import { maskIdNumber } from '@notary/core/formats/person';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '@/lang';
import { radius, space, useTheme, type Tone } from '@/theme';
import { GroupTitle } from './Group';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Ground, useSurfaceColor } from './surface';
import { Tappable } from './Tappable';
import { Text } from './Text';

const HERO_DISC = 66;

interface HeroProps {
  icon: IconName;
  title: string;
  subtitle?: string | null;
  tone?: Tone;
  children?: ReactNode;
}

export function Hero({ icon, title, subtitle, tone, children }: HeroProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = useSurfaceColor();
  return (
    <View style={styles.hero}>
      <View style={[styles.disc, { backgroundColor, borderColor: colors.border }]}>
        <Icon name={icon} size={38} tone={tone} />
      </View>
      <View style={styles.words}>
        <Text variant="hero" center>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" muted center>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.pills}>{children}</View> : null}
    </View>
  );
}

interface SectionProps {
  title: string;
  icon?: IconName;
  action?: ReactNode;
  children?: ReactNode;
}

/** Among inset groups, it is titled as they are. */
export function Section({ title, icon, action, children }: SectionProps): ReactNode {
  const { colors } = useTheme();
  if (use(Ground) === 'tinted') {
    return (
      <View style={styles.grouped}>
        <Row spread>
          <GroupTitle title={title} />
          {action}
        </Row>
        {children}
      </View>
    );
  }
  return (
    <View style={styles.section}>
      <Row>
        {icon && <Icon name={icon} color={colors.text} />}
        <Text variant="section" style={styles.grow}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </View>
  );
}

interface CardProps {
  tone?: Tone;
  label?: string;
  onPress?: () => unknown;
  testID?: string;
  children?: ReactNode;
}

export function Card({ tone, label, onPress, testID, children }: CardProps): ReactNode {
  const { colors } = useTheme();
  const surface = useSurfaceColor();
  const style = [styles.card, { backgroundColor: tone ? colors.tones[tone].soft : surface }];
  const content = <Ground value="tinted">{children}</Ground>;
  return onPress ? (
    <Tappable label={label} testID={testID} onPress={onPress} style={style}>
      {content}
    </Tappable>
  ) : (
    <View role={label ? 'group' : undefined} aria-label={label} testID={testID} style={style}>
      {content}
    </View>
  );
}

interface FactProps {
  label: string;
  value?: string | number | null;
  mono?: boolean;
  tone?: Tone;
  children?: ReactNode;
}

export function Fact({ label, value, mono, tone, children }: FactProps): ReactNode {
  return (
    <View style={styles.fact}>
      <Text variant="label">{label}</Text>
      {children ?? (
        <Text variant="value" mono={mono} tone={tone} selectable>
          {value === '' ? '—' : (value ?? '—')}
        </Text>
      )}
    </View>
  );
}

/** An ID number that shows only its last digits to someone looking over a shoulder. */
export function MaskedId({ value }: { value: string }): ReactNode {
  const t = useT();
  const [shown, setShown] = useState(false);
  return (
    <Tappable
      label={
        shown
          ? t('shell.hideId', { number: value })
          : t('shell.showId', { digits: value.slice(-4) })
      }
      onPress={() => setShown(!shown)}
      style={styles.masked}
    >
      <Text variant="value" style={styles.digits}>
        {shown ? value : maskIdNumber(value)}
      </Text>
      <Icon name={shown ? 'eye-off-outline' : 'eye-outline'} size={18} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.md, paddingBottom: space.xs },
  disc: {
    width: HERO_DISC,
    height: HERO_DISC,
    borderRadius: radius.round,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { gap: space.xs, alignSelf: 'stretch' },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    alignSelf: 'stretch',
  },
  section: { gap: space.md, paddingTop: space.sm },
  grouped: { gap: space.sm, paddingBottom: space.xs },
  grow: { flex: 1 },
  card: { gap: space.md, padding: space.lg, borderRadius: radius.card },
  fact: { gap: 2 },
  // The target is a thumb high, but takes only a line's room among the other values.
  masked: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.sm,
    marginVertical: -11,
    paddingVertical: 11,
  },
  digits: { fontVariant: ['tabular-nums'], letterSpacing: 0.5 },
});
