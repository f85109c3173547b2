import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useAnimatedRatio } from '@/components/common/hooks/useAnimatedRatio';
import { COLORS } from '@/components/common/theme';
import { UnscaledText } from '@/components/common/UnscaledText';
import { MAX_FLEET_SCORE } from '@/domain/fleetScore';

const SIZE = 64;
const STROKE_WIDTH = 7;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function ScoreRing({ score }: { score: number }): ReactElement {
  const ratio = useAnimatedRatio(score / MAX_FLEET_SCORE);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - ratio.get()) }));

  return (
    <View className="items-center justify-center">
      <Svg width={SIZE} height={SIZE}>
        <Circle {...RING_PROPS} stroke={COLORS.background} strokeOpacity={0.22} />
        <AnimatedCircle
          {...RING_PROPS}
          stroke={COLORS['accent-bright']}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          animatedProps={animatedProps}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <UnscaledText variant="heading" tone="inverse" className="absolute">
        {score}
      </UnscaledText>
    </View>
  );
}
