import type { CheckItem } from '@notary/core/contract/drafting';
import type { ReactNode } from 'react';
import { Card, Column, Row, StatusPill, Text } from '@/components';
import { useT, useWording } from '@/lang';
import { space } from '@/theme';

const LOOKS = {
  met: { tone: 'good', icon: 'checkmark-circle' },
  open: { tone: 'neutral', icon: 'ellipse-outline' },
  unsettled: { tone: 'caution', icon: 'alert-circle' },
  barred: { tone: 'bad', icon: 'ban' },
} as const;

export function RuleCard({ item }: { item: CheckItem }): ReactNode {
  const t = useT();
  const say = useWording();
  const unsettled = item.state === 'open' && item.blocking;
  const look = LOOKS[unsettled ? 'unsettled' : item.state];
  const label = t(
    unsettled ? 'drafting.checklist.mustSettle' : `drafting.checklist.state.${item.state}`,
  );
  return (
    <Card testID={`rule-${item.rule}`} tone={item.blocking ? look.tone : undefined}>
      <Column gap={space.xs}>
        <Text variant="value">{say(item.title)}</Text>
        <Text variant="small">{say(item.finding)}</Text>
      </Column>
      <Row spread wrap>
        <StatusPill small {...look} label={label} />
        <Text variant="label">{say(item.article)}</Text>
      </Row>
    </Card>
  );
}
