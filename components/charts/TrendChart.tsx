import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { FittedText } from '@/components/common/FittedText';
import { COLORS } from '@/components/common/theme';

import { BARE_PLOT_PROPS, ChartFrame, type ChartPoint } from './ChartFrame';

const PLOT_HEIGHT = 120;
/** The margin above and below the line, as a fraction of its span. */
const MARGIN_FRACTION = 0.08;

/** A line that may cross zero, which is dashed. Each value stands below its point. */
export function TrendChart({ points }: { points: readonly ChartPoint[] }): ReactElement {
  const values = points.map((point) => point.value);
  const leastValue = Math.min(0, ...values);
  const span = Math.max(0, ...values) - leastValue || 1;
  // Values are scaled from 0 to 1, so that the plot keeps its height whatever the size of a loss.
  const scaleValue = (value: number): number =>
    ((value - leastValue) / span + MARGIN_FRACTION) / (1 + 2 * MARGIN_FRACTION);

  function renderPlot(columnWidth: number): ReactElement {
    return (
      <>
        <LineChart
          {...BARE_PLOT_PROPS}
          data={values.map((value) => ({
            value: scaleValue(value),
            dataPointColor: value < 0 ? COLORS.danger : COLORS['illustration-background'],
          }))}
          width={columnWidth * points.length}
          height={PLOT_HEIGHT}
          maxValue={1}
          spacing={columnWidth}
          initialSpacing={columnWidth / 2}
          color={COLORS['illustration-background']}
          thickness={3}
          dataPointsRadius={5}
          xAxisThickness={0}
          showReferenceLine1
          referenceLine1Position={scaleValue(0)}
          referenceLine1Config={{ color: COLORS['border-strong'], dashWidth: 5, dashGap: 4 }}
        />
        <View className="flex-row">
          {points.map(({ key, value, valueText }) => (
            <FittedText
              key={key}
              variant="tab"
              tone={value < 0 ? 'danger' : 'neutral'}
              className="text-center"
              style={{ width: columnWidth }}
            >
              {valueText}
            </FittedText>
          ))}
        </View>
      </>
    );
  }

  return <ChartFrame points={points} renderPlot={renderPlot} />;
}
