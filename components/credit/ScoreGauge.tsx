import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { useAnimatedRatio } from '@/components/common/hooks/useAnimatedRatio';
import { COLORS, type StatusTone } from '@/components/common/theme';
import { UnscaledText } from '@/components/common/UnscaledText';
import { clampRatio } from '@/domain/ratio';

const RADIUS = 100;
const STROKE_WIDTH = 16;
const WIDTH = 2 * RADIUS + STROKE_WIDTH;
const HEIGHT = RADIUS + STROKE_WIDTH;
const ARC_LENGTH = Math.PI * RADIUS;
const ARC_PROPS = {
  d: `M ${STROKE_WIDTH / 2} ${WIDTH / 2} a ${RADIUS} ${RADIUS} 0 0 1 ${2 * RADIUS} 0`,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
  strokeLinecap: 'round',
} as const;

const ARC_COLORS: Record<StatusTone, string> = {
  neutral: COLORS.primary,
  success: COLORS.primary,
  warning: COLORS['chart-amber'],
  danger: COLORS.danger,
};

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface ScoreGaugeProps {
  score: number;
  minScore: number;
  maxScore: number;
  /** The score as a word, such as "Strong". */
  rating: string;
  tone: StatusTone;
  /** Replaces the gauge's texts for a screen reader. */
  accessibilityLabel: string;
}

/** A half-circle gauge. Its arc grows to `score`, or jumps to it when the system reduces motion. */
export function ScoreGauge({
  score,
  minScore,
  maxScore,
  rating,
  tone,
  accessibilityLabel,
}: ScoreGaugeProps): ReactElement {
  const ratio = useAnimatedRatio(clampRatio((score - minScore) / (maxScore - minScore)));
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: ARC_LENGTH * (1 - ratio.get()) }));

  return (
    <View accessible role="img" aria-label={accessibilityLabel} className="items-center pt-2">
      <View style={{ width: WIDTH, height: HEIGHT }}>
        <Svg width={WIDTH} height={HEIGHT}>
          <Path {...ARC_PROPS} stroke={COLORS.border} />
          <AnimatedPath
            {...ARC_PROPS}
            stroke={ARC_COLORS[tone]}
            strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
            animatedProps={animatedProps}
          />
        </Svg>
        <UnscaledText
          variant="display"

          style={{ fontSize: 48, lineHeight: 56 }}
          className="absolute inset-x-0 bottom-4 text-center"
        >
          {score}
        </UnscaledText>
      </View>
      <View className="-mt-5 w-[248px] flex-row">
        <AppText variant="caption" className="mt-6 w-12 text-center">
          {minScore}
        </AppText>
        <AppText variant="strong" tone={tone} className="flex-1 text-center">
          {rating}
        </AppText>
        <AppText variant="caption" className="mt-6 w-12 text-center">
          {maxScore}
        </AppText>
      </View>
    </View>
  );
}
