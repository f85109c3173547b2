import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { FittedText } from '@/components/common/FittedText';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { Icon } from '@/components/common/Icon';

/** The narrowest column, in dp at 100% font scale, that holds a value and a label. */
const MIN_COLUMN_WIDTH = 42;

export interface ChartPoint {
  key: string;
  label: string;
  value: number;
  /** The short value drawn on the chart. */
  valueText: string;
  /** The exact value for screen readers. Defaults to `valueText`. */
  spokenText?: string;
}

interface ChartFrameProps {
  points: readonly ChartPoint[];
  renderPlot: (columnWidth: number) => ReactNode;
}

/** Only whole columns are visible, so nothing else shows that the chart scrolls. */
function ScrollHint(): ReactElement {
  const { t } = useLocalizer();
  return (
    <View className="flex-row items-center justify-center gap-1.5 pt-2">
      <Icon name="gesture-swipe-right" size={20} tone="secondary" />
      <AppText variant="caption" className="shrink">
        {t('reports.swipeForEarlier')}
      </AppText>
    </View>
  );
}

/** One labelled column per point. Columns that do not fit scroll sideways, starting at the latest. */
export function ChartFrame({ points, renderPlot }: ChartFrameProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [frameWidth, setFrameWidth] = useState(0);
  const scrollViewRef = useRef<ScrollView>(null);
  const fittingColumnCount = Math.floor(frameWidth / (MIN_COLUMN_WIDTH * fontScale));
  const visibleColumnCount = Math.max(Math.min(points.length, fittingColumnCount), 1);
  const columnWidth = Math.floor(frameWidth / visibleColumnCount);
  const description = points
    .map(({ label, valueText, spokenText }) => `${label}: ${spokenText ?? valueText}`)
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={(event) => setFrameWidth(event.nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scrollViewRef}
        horizontal
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      >
        <View className="overflow-hidden" style={{ width: columnWidth * points.length }}>
          {frameWidth > 0 && renderPlot(columnWidth)}
          <View className="flex-row">
            {points.map(({ key, label }) => (
              <View key={key} className="px-px" style={{ width: columnWidth }}>
                {label.split('\n').map((line) => (
                  <FittedText key={line} variant="caption" className="text-center">
                    {line}
                  </FittedText>
                ))}
              </View>
            ))}
          </View>
        </View>
      </ScrollView>
      {frameWidth > 0 && visibleColumnCount < points.length && <ScrollHint />}
    </View>
  );
}

/** gifted-charts draws the plot alone: the frame supplies the labels and the scrolling. */
export const BARE_PLOT_PROPS = {
  disableScroll: true,
  hideRules: true,
  hideYAxisText: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisLabelsHeight: 0,
  endSpacing: 0,
};
