import type { ViewStyle } from 'react-native';

import colors from './colors.json';

export const COLORS = colors;
export type ColorToken = keyof typeof COLORS;

/** The meaning of a status: owes (`danger`), received (`success`), needs attention (`warning`). */
export type StatusTone = 'neutral' | 'success' | 'warning' | 'danger';
export type Tone = StatusTone | 'secondary' | 'primary' | 'inverse' | 'accent';

export const TONE_COLORS: Record<Tone, string> = {
  neutral: COLORS.text,
  secondary: COLORS['text-secondary'],
  primary: COLORS.success,
  inverse: COLORS.background,
  accent: COLORS['accent-bright'],
  success: COLORS.success,
  warning: COLORS.warning,
  danger: COLORS.danger,
};

export const TONE_BACKGROUND_CLASSES: Record<StatusTone, string> = {
  neutral: 'bg-surface',
  success: 'bg-success-background',
  warning: 'bg-warning-background',
  danger: 'bg-danger-background',
};

export const CARD_SHADOW: ViewStyle = { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.1)' };
export const FLOATING_SHADOW: ViewStyle = { boxShadow: '0 4px 10px rgba(0, 0, 0, 0.3)' };
