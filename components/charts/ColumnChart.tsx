import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { AppText } from '@/components/common/AppText';
import { COLORS, type ColorToken } from '@/components/common/theme';

import { BARE_PLOT_PROPS, ChartFrame, type ChartPoint } from './ChartFrame';

const PLOT_HEIGHT = 140;
const MAX_BAR_WIDTH = 36;
const MIN_BAR_GAP = 12;
/** The share of the plot's height that the tallest bar fills; its value stands above it. */
const TALLEST_BAR_FRACTION = 0.88;

export interface Column extends ChartPoint {
  color: ColorToken;
}

interface ColumnChartProps {
  columns: readonly Column[];
  /** Draws a dashed line at this value. */
  threshold?: number | null;
}

export function ColumnChart({ columns, threshold = null }: ColumnChartProps): ReactElement {
  const greatestValue = Math.max(threshold ?? 0, ...columns.map((column) => column.value)) || 1;

  function renderPlot(columnWidth: number): ReactElement {
    const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth - MIN_BAR_GAP);
    const barGap = columnWidth - barWidth;
    return (
      <View style={{ marginLeft: barGap / 2 }}>
        <BarChart
          {...BARE_PLOT_PROPS}
          data={columns.map(({ value, valueText, color }) => ({
            value: Math.max(value, 0),
            frontColor: COLORS[color],
            topLabelComponent: () => (
              <AppText variant="tab" numberOfLines={1} className="rounded bg-background px-0.5">
                {valueText}
              </AppText>
            ),
          }))}
          topLabelContainerStyle={{ width: columnWidth, left: -barGap / 2 }}
          width={columnWidth * columns.length}
          height={PLOT_HEIGHT}
          maxValue={greatestValue / TALLEST_BAR_FRACTION}
          barWidth={barWidth}
          spacing={barGap}
          initialSpacing={0}
          barBorderRadius={6}
          minHeight={2}
          xAxisThickness={0}
          disablePress
          showReferenceLine1={threshold !== null}
          referenceLine1Position={threshold ?? 0}
          referenceLinesOverChartContent={false}
          referenceLine1Config={{ color: COLORS['text-secondary'], thickness: 1.5, dashWidth: 5, dashGap: 4 }}
        />
      </View>
    );
  }

  return <ChartFrame points={columns} renderPlot={renderPlot} />;
}
