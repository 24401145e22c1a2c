import { Suspense, lazy, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Card, Row, Section, Spinner, Text, type IconName } from '@/components';
import { useT } from '@/lang';
import type { ChartProps } from './Chart';

const Chart = lazy(async () => ({ default: (await import('./Chart')).Chart }));

interface Props {
  kind: ChartProps['kind'];
  icon: IconName;
  title: string;
  points: { label: string; value: number | null; text: string }[];
}

/** A chart over the period. Screen readers skip the drawing and get its figures as text. */
export function Trend({ kind, icon, title, points }: Props): ReactNode {
  const t = useT();
  const [width, setWidth] = useState(0);
  const [listed, setListed] = useState(false);
  return (
    <Section icon={icon} title={title}>
      <Card>
        <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <Suspense fallback={<Spinner />}>
            {width > 0 && (
              <Chart kind={kind} width={width} values={points.map(point => point.value)} />
            )}
          </Suspense>
          <Row spread>
            <Text variant="label" muted>
              {points[0]?.label}
            </Text>
            <Text variant="label" muted>
              {points.at(-1)?.label}
            </Text>
          </Row>
        </View>
        <Button
          small
          variant="plain"
          label={t(listed ? 'statistics.hideFigures' : 'statistics.showFigures')}
          onPress={() => setListed(!listed)}
        />
        {listed &&
          points.map(({ label, text }) => (
            <Row key={label} spread>
              <Text variant="small" muted>
                {label}
              </Text>
              <Text variant="small">{text}</Text>
            </Row>
          ))}
      </Card>
    </Section>
  );
}
