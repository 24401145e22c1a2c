import type { ReactNode } from 'react';
import { BarChart, LineChart } from 'react-native-gifted-charts';
import { typography, useTheme } from '@/theme';

export interface ChartProps {
  kind: 'bar' | 'line';
  /** Null where there is nothing to measure. */
  values: (number | null)[];
  width: number;
}

const CHART_HEIGHT = 140;
const AXIS_WIDTH = 36;
const SECTIONS = 4;

/** Loaded on demand: only managers ever draw one. */
export function Chart({ kind, values, width }: ChartProps): ReactNode {
  const { colors } = useTheme();
  const plotWidth = width - AXIS_WIDTH;
  const slot = plotWidth / values.length;
  const shared = {
    width: plotWidth,
    height: CHART_HEIGHT,
    noOfSections: SECTIONS,
    showFractionalValues: false,
    maxValue: SECTIONS * Math.max(1, Math.ceil(Math.max(...values.map(Number)) / SECTIONS)),
    yAxisLabelWidth: AXIS_WIDTH,
    yAxisThickness: 0,
    yAxisTextStyle: { ...typography.label, color: colors.secondaryText },
    xAxisColor: colors.fieldBorder,
    xAxisLabelsHeight: 0,
    rulesColor: colors.border,
    rulesType: 'solid',
    endSpacing: 0,
    disableScroll: true,
  };

  if (kind === 'bar') {
    return (
      <BarChart
        {...shared}
        disablePress
        data={values.map(value => ({ value: value ?? 0 }))}
        frontColor={colors.primary}
        barWidth={slot * 0.7}
        spacing={slot * 0.3}
        initialSpacing={slot * 0.15}
        barBorderTopLeftRadius={3}
        barBorderTopRightRadius={3}
      />
    );
  }

  // The line runs from one measured point to the next, and invents none between them.
  const measured = values.flatMap((value, place) => (value === null ? [] : { value, place }));
  return (
    <LineChart
      {...shared}
      data={measured.map(({ value, place }, index) => ({
        value,
        spacing: slot * ((measured[index + 1]?.place ?? values.length - 0.5) - place),
      }))}
      initialSpacing={slot * ((measured[0]?.place ?? 0) + 0.5)}
      color={colors.primary}
      dataPointsColor={colors.primary}
      thickness={2}
    />
  );
}
