import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COLORS, type ColorToken } from './theme';

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  fraction: number;
  color?: ColorToken;
}

/** Decorative: the value always stands beside it as text. */
export function ProgressBar({ fraction, color = 'primary' }: ProgressBarProps): ReactElement {
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-border">
      <View className="h-2 rounded-full" style={{ width: `${percent}%`, backgroundColor: COLORS[color] }} />
    </View>
  );
}
