import { Fragment, type ReactElement } from 'react';
import ContentLoader, { Circle, Rect } from 'react-content-loader/native';
import { useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useLocalizer } from '../hooks/useLocalizer';
import { COLORS } from '../theme';

const ROW_HEIGHT = 68;
const CARD_HEIGHT = 132;
const GUTTER = 16;

const LAYOUTS = {
  list: { cardCount: 0, rowCount: 7 },
  detail: { cardCount: 1, rowCount: 5 },
  cards: { cardCount: 4, rowCount: 0 },
};

export type SkeletonLayout = keyof typeof LAYOUTS;

export function Skeleton({ layout = 'list' }: { layout?: SkeletonLayout }): ReactElement {
  const { t } = useLocalizer();
  const isMotionReduced = useReducedMotion();
  const width = useWindowDimensions().width - 2 * GUTTER;
  const { cardCount, rowCount } = LAYOUTS[layout];
  const cardOffsets = Array.from({ length: cardCount }, (_, index) => index * CARD_HEIGHT);
  const rowOffsets = Array.from(
    { length: rowCount },
    (_, index) => cardCount * CARD_HEIGHT + index * ROW_HEIGHT,
  );
  return (
    <View
      testID="skeleton"
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="shrink items-center overflow-hidden"
    >
      <ContentLoader
        animate={!isMotionReduced}
        width={width}
        height={cardCount * CARD_HEIGHT + rowCount * ROW_HEIGHT}
        backgroundColor={COLORS.border}
        foregroundColor={COLORS.surface}
      >
        {cardOffsets.map((y) => (
          <Rect key={y} x={0} y={y + 4} rx={20} width={width} height={CARD_HEIGHT - 12} />
        ))}
        {rowOffsets.map((y) => (
          <Fragment key={y}>
            <Circle cx={24} cy={y + 34} r={24} />
            <Rect x={60} y={y + 16} rx={7} width={width * 0.45} height={14} />
            <Rect x={60} y={y + 40} rx={6} width={width * 0.3} height={12} />
            <Rect x={width - 64} y={y + 22} rx={10} width={64} height={20} />
          </Fragment>
        ))}
      </ContentLoader>
    </View>
  );
}
