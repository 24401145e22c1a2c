import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Row, Section, Text, type IconName } from '@/components';
import { radius, space, useTheme } from '@/theme';

export interface Share {
  key: string;
  label: string;
  count: number;
  detail?: string;
}

interface Props {
  icon: IconName;
  title: string;
  shares: Share[];
}

/** Counts as horizontal bars, which leave room for long Vietnamese labels. */
export function Breakdown({ icon, title, shares }: Props): ReactNode {
  const { colors } = useTheme();
  if (shares.length === 0) return null;
  const most = Math.max(1, ...shares.map(share => share.count));
  return (
    <Section icon={icon} title={title}>
      <Card>
        {shares.map(({ key, label, count, detail }) => (
          <Column key={key} gap={space.xs}>
            <Row spread>
              <Column grow>
                <Text variant="small">{label}</Text>
              </Column>
              <Text variant="value">{count}</Text>
            </Row>
            <View style={[styles.bar, { backgroundColor: colors.border }]}>
              <View
                style={[
                  styles.bar,
                  { width: `${(100 * count) / most}%`, backgroundColor: colors.primary },
                ]}
              />
            </View>
            {detail && (
              <Text variant="label" muted>
                {detail}
              </Text>
            )}
          </Column>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ bar: { height: space.sm, borderRadius: radius.round } });
