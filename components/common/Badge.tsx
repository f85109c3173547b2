import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { type StatusTone, TONE_BACKGROUND_CLASSES } from './theme';

interface BadgeProps {
  label: string;
  tone?: StatusTone;
  /** `strong` suits an amount. */
  variant?: 'label' | 'strong';
}

export function Badge({ label, tone = 'neutral', variant = 'label' }: BadgeProps): ReactElement {
  return (
    <View className={`max-w-full rounded-xl px-2.5 ${TONE_BACKGROUND_CLASSES[tone]}`}>
      <AppText variant={variant} tone={tone} className="text-center">
        {label}
      </AppText>
    </View>
  );
}
