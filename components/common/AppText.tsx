import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type Tone, TONE_COLORS } from './theme';

const VARIANT_CLASSES = {
  display: 'text-2xl font-bold',
  heading: 'text-xl font-bold',
  title: 'text-lg font-bold',
  strong: 'text-base font-semibold',
  body: 'text-base',
  label: 'text-sm font-semibold',
  caption: 'text-sm',
  tab: 'text-xs font-semibold',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `secondary` for a caption and to `neutral` otherwise. */
  tone?: Tone;
}

export function AppText({
  variant = 'body',
  tone = variant === 'caption' ? 'secondary' : 'neutral',
  className = '',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[{ color: TONE_COLORS[tone] }, style]}
      {...textProps}
    />
  );
}
