import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';

import { FittedText } from '@/components/common/FittedText';
import { COLORS, type ColorToken } from '@/components/common/theme';

import { BARE_PLOT_PROPS, ChartFrame, type ChartPoint } from './ChartFrame';

const PLOT_HEIGHT = 140;
const MAX_BAR_WIDTH = 38;
const MIN_BAR_GAP = 8;
/** The share of the plot's height that the tallest bar fills; its value stands above it. */
const TALLEST_BAR_FRACTION = 0.88;
/** The shortest bar, as a share of the tallest, that has room for its value inside. */
const MIN_LABELLED_BAR_FRACTION = 0.25;

export interface Column extends ChartPoint {
  color: ColorToken;
}

interface ColumnChartProps {
  columns: readonly Column[];
  /** Draws a dashed line at this value. */
  threshold?: number | null;
}

export function ColumnChart({ columns, threshold = null }: ColumnChartProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const greatestValue = Math.max(threshold ?? 0, ...columns.map((column) => column.value)) || 1;

  /** A threshold line would cross the values above the bars. */
  function hasInnerValue({ value }: Column): boolean {
    return threshold !== null && value >= greatestValue * MIN_LABELLED_BAR_FRACTION;
  }

  function renderInnerValue(_bar: unknown, index = 0): ReactElement | null {
    const column = columns[index];
    if (!column || !hasInnerValue(column)) return null;
    return (
      <FittedText
        variant="tab"
        tone="inverse"

        className="mt-1.5 text-center"
        style={{ backgroundColor: COLORS[column.color] }}
      >
        {column.valueText}
      </FittedText>
    );
  }

  function buildBar(column: Column): barDataItem {
    return {
      value: Math.max(column.value, 0),
      frontColor: COLORS[column.color],
      topLabelComponent: () =>
        !hasInnerValue(column) && (
          <FittedText variant="tab" className="bg-background">
            {column.valueText}
          </FittedText>
        ),
    };
  }

  function renderPlot(columnWidth: number): ReactElement {
    const barWidth = Math.min(MAX_BAR_WIDTH * fontScale, columnWidth - MIN_BAR_GAP);
    const barGap = columnWidth - barWidth;
    return (
      <View style={{ marginLeft: barGap / 2 }}>
        <BarChart
          {...BARE_PLOT_PROPS}
          data={columns.map(buildBar)}
          barInnerComponent={renderInnerValue}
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
