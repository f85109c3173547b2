import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, type ColorToken } from './theme';

interface GradientProps {
  from: ColorToken;
  to: ColorToken;
}

/** Fills its parent, which clips it with `overflow-hidden`. */
export function Gradient({ from, to }: GradientProps): ReactElement {
  return (
    <LinearGradient
      colors={[COLORS[from], COLORS[to]]}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
