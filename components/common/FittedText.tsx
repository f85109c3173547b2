import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText, type AppTextProps, type TextVariant } from './AppText';

/** In dp at 100% font scale, as in tailwind.config.js. */
const LINE_HEIGHTS: Record<TextVariant, number> = {
  display: 46,
  heading: 32,
  title: 27,
  strong: 24,
  body: 24,
  label: 21,
  caption: 21,
  tab: 18,
};

/**
 * A line taller than its frame fits at no font size, so the text shrinks to 4 dp. A rounding error in the frame's
 * height is enough (react/react-native#52642). The frame therefore exceeds the line by this many dp.
 */
const HEIGHT_TOLERANCE = 1;

/** One line that shrinks to fit its width, for an amount or a label that must never wrap or be truncated. */
export function FittedText({ variant = 'body', style, ...textProps }: AppTextProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const lineHeight = StyleSheet.flatten(style)?.lineHeight ?? LINE_HEIGHTS[variant];
  const scaledLineHeight = textProps.allowFontScaling === false ? lineHeight : lineHeight * fontScale;
  return (
    <AppText
      testID="fitted-text"
      variant={variant}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[{ minHeight: scaledLineHeight + HEIGHT_TOLERANCE, verticalAlign: 'middle' }, style]}
      {...textProps}
    />
  );
}
