import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme, type Tone } from '@/theme';
import { Icon, IconDisc, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  /** Its place in the list, which picks one of the two tints. */
  index: number;
  title: string;
  subtitle?: string | null;
  meta?: string | null;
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
  icon,
  tone,
  trailing,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  const style = [styles.row, { backgroundColor: index % 2 === 0 ? colors.card : colors.cardAlt }];
  const content = (
    <>
      {icon && (
        <View style={styles.top}>
          <IconDisc name={icon} tone={tone} />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="value">{title}</Text>
        {subtitle ? (
          <Text variant="small" muted>
            {subtitle}
          </Text>
        ) : null}
        {meta ? <Text variant="label">{meta}</Text> : null}
        {props.children ? <View style={styles.extra}>{props.children}</View> : null}
      </View>
      {trailing ? (
        <View style={styles.trailing}>{trailing}</View>
      ) : (
        props.onPress && <Icon name="chevron-forward" size={18} color={colors.fieldBorder} />
      )}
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
  top: { alignSelf: 'flex-start' },
  words: { flex: 1, gap: 2 },
  extra: { gap: space.sm, paddingTop: 6 },
  trailing: { maxWidth: '45%' },
});
