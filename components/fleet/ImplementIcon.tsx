import { Fragment, type ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { COLORS } from '@/components/common/theme';
import type { ImplementKind } from '@/domain/entities';

import { IMPLEMENT_DRAWINGS } from './implementDrawings';

interface ImplementIconProps {
  kind: ImplementKind;
  size?: number;
}

/** Decorative: the implement's name always stands beside it. */
export function ImplementIcon({ kind, size = 24 }: ImplementIconProps): ReactElement {
  const { bodyPath, linePath, wheels } = IMPLEMENT_DRAWINGS[kind];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <G stroke={COLORS['primary-dark']} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
        <Path d={bodyPath} fill={COLORS.accent} />
        {linePath !== undefined && <Path d={linePath} fill="none" />}
        {wheels.map(({ cx, cy, r }) => (
          <Fragment key={cx}>
            <Circle cx={cx} cy={cy} r={r} fill={COLORS.background} />
            <Circle cx={cx} cy={cy} r={1.2} fill={COLORS['primary-dark']} stroke="none" />
          </Fragment>
        ))}
      </G>
    </Svg>
  );
}
