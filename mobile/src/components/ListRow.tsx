import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useLargeText, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  /** Its place in the list, which picks one of the two tints. */
  index: number;
  title: string;
  subtitle?: string | null;
  meta?: string | null;
  /** Pills, on the line of `meta`. */
  status?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  trailing?: ReactNode;
  onPress?: () => unknown;
  testID?: string;
  children?: ReactNode;
}

export function ListRow({
  index,
  title,
  subtitle,
  meta,
  status,
  icon,
  tone,
  trailing,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  const style = [styles.row, { backgroundColor: index % 2 === 0 ? colors.card : colors.cardAlt }];
  const large = useLargeText();
  const content = (
    <>
      <View style={styles.words}>
        <Text variant="value" style={icon && !large && styles.besideIcon}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" muted>
            {subtitle}
          </Text>
        ) : null}
        {meta || status ? (
          <View style={styles.foot}>
            <Text variant="label" style={styles.meta}>
              {meta}
            </Text>
            {status}
          </View>
        ) : null}
        {props.children ? <View style={styles.extra}>{props.children}</View> : null}
      </View>
      {icon && !large && (
        <View style={styles.icon}>
          <Icon name={icon} tone={tone ?? 'neutral'} />
        </View>
      )}
      {trailing}
    </>
  );
  return props.onPress ? (
    <Tappable testID={props.testID} onPress={props.onPress} style={style}>
      {content}
    </Tappable>
  ) : (
    <View testID={props.testID} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.row,
  },
  icon: { position: 'absolute', top: space.md, right: space.md },
  besideIcon: { paddingRight: space.xxl },
  words: { flex: 1, gap: 2 },
  extra: { gap: space.sm, paddingTop: 6 },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  meta: { flexGrow: 1 },
});
