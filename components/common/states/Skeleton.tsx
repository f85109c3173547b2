import { Fragment, type ReactElement } from 'react';
import ContentLoader, { Circle, Rect } from 'react-content-loader/native';
import { useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useLocalizer } from '../hooks/useLocalizer';
import { COLORS } from '../theme';

const ROW_HEIGHT = 68;
const CARD_HEIGHT = 132;
const GUTTER = 16;
const CARD_GAP = 12;

const LAYOUTS = {
  list: { cardRowCount: 0, cardColumnCount: 1, rowCount: 7 },
  detail: { cardRowCount: 1, cardColumnCount: 1, rowCount: 5 },
  cards: { cardRowCount: 4, cardColumnCount: 1, rowCount: 0 },
  tiles: { cardRowCount: 4, cardColumnCount: 2, rowCount: 0 },
};

export type SkeletonLayout = keyof typeof LAYOUTS;

export function Skeleton({ layout = 'list' }: { layout?: SkeletonLayout }): ReactElement {
  const { t } = useLocalizer();
  const isMotionReduced = useReducedMotion();
  const width = useWindowDimensions().width - 2 * GUTTER;
  const { cardRowCount, cardColumnCount, rowCount } = LAYOUTS[layout];
  const columnWidth = (width + CARD_GAP) / cardColumnCount;
  const cardOffsets = Array.from({ length: cardRowCount * cardColumnCount }, (_, index) => ({
    x: (index % cardColumnCount) * columnWidth,
    y: Math.floor(index / cardColumnCount) * CARD_HEIGHT,
  }));
  const rowOffsets = Array.from(
    { length: rowCount },
    (_, index) => cardRowCount * CARD_HEIGHT + index * ROW_HEIGHT,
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
        height={cardRowCount * CARD_HEIGHT + rowCount * ROW_HEIGHT}
        backgroundColor={COLORS.border}
        foregroundColor={COLORS.surface}
      >
        {cardOffsets.map(({ x, y }, index) => (
          <Rect
            key={index}
            x={x}
            y={y + 4}
            rx={20}
            width={columnWidth - CARD_GAP}
            height={CARD_HEIGHT - CARD_GAP}
          />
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
