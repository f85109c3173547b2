import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

import { type Tone, TONE_COLORS } from './theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** A decorative glyph. The control that contains it carries the accessibility label. */
export function Icon({ name, size = 24, tone = 'neutral' }: IconProps): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={TONE_COLORS[tone]} aria-hidden />;
}
