import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { COLORS } from '@/components/common/theme';
import { UnscaledText } from '@/components/common/UnscaledText';
import { MAX_FLEET_SCORE } from '@/domain/fleetScore';

const SIZE = 64;
const STROKE_WIDTH = 7;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

export function ScoreRing({ score }: { score: number }): ReactElement {
  return (
    <View className="items-center justify-center">
      <Svg width={SIZE} height={SIZE}>
        <Circle {...RING_PROPS} stroke={COLORS.background} strokeOpacity={0.22} />
        <Circle
          {...RING_PROPS}
          stroke={COLORS['accent-bright']}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * score) / MAX_FLEET_SCORE, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <UnscaledText variant="heading" tone="inverse" className="absolute">
        {score}
      </UnscaledText>
    </View>
  );
}
