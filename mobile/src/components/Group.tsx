import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useLargeText, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Divider } from './Layout';
import { Ground, useSurfaceColor } from './surface';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface GroupProps {
  title?: string;
  footer?: string | null;
  children?: ReactNode;
}

export function Group({ title, footer, children }: GroupProps): ReactNode {
  const backgroundColor = useSurfaceColor();
  return (
    <View style={styles.group}>
      {title ? <GroupTitle title={title} /> : null}
      <View style={[styles.rows, { backgroundColor }]}>
        <Ground value="tinted">
          {Children.toArray(children).map((row, index) => (
            <Fragment key={isValidElement(row) ? row.key : index}>
              {index > 0 && <Divider inset={space.lg} />}
              {row}
            </Fragment>
          ))}
        </Ground>
      </View>
      {footer ? (
        <Text variant="label" style={[styles.margin, styles.footer]}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

export function GroupTitle({ title }: { title: string }): ReactNode {
  return (
    <Text variant="label" role="heading" style={[styles.margin, styles.title]}>
      {title}
    </Text>
  );
}

interface RowProps {
  label: string;
  icon?: IconName;
  detail?: string | null;
  value?: string | null;
  trailing?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
  onPress?: () => unknown;
  testID?: string;
}

export function GroupRow({
  label,
  icon,
  detail,
  value,
  trailing,
  destructive,
  ...press
}: RowProps): ReactNode {
  const { colors } = useTheme();
  const large = useLargeText();
  const tone = destructive ? 'bad' : undefined;
  const content = (
    <>
      {icon && !large && <Icon name={icon} size={22} tone={tone ?? 'neutral'} />}
      <View style={styles.wrapping}>
        <View style={styles.words}>
          <Text tone={tone}>{label}</Text>
          {detail ? (
            <Text variant="small" muted>
              {detail}
            </Text>
          ) : null}
        </View>
        {value ? <Text muted>{value}</Text> : null}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>

      {press.onPress && !destructive && (
        <Icon name="chevron-forward" size={18} color={colors.fieldBorder} />
      )}
    </>
  );
  return press.onPress ? (
    <Tappable {...press} style={[styles.row, press.disabled && { opacity: 0.5 }]}>
      {content}
    </Tappable>
  ) : (
    <View testID={press.testID} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm, paddingBottom: space.xs },
  margin: { marginHorizontal: space.lg },
  title: { textTransform: 'uppercase', letterSpacing: 0.5 },
  footer: { fontWeight: '400' },
  rows: { borderRadius: radius.card, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
  },
  // What does not fit beside the label goes under it, as with large text.
  wrapping: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  words: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xs },
  trailing: { maxWidth: '100%' },
});
