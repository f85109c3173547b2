import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { Tone } from '@/components/common/theme';

/** A caption above its value, inside a card. */
export function Figure({ label, value, tone }: { label: string; value: string; tone?: Tone }): ReactElement {
  return (
    <View>
      <AppText variant="caption" tone={tone}>
        {label}
      </AppText>
      <AppText variant="title" tone={tone}>
        {value}
      </AppText>
    </View>
  );
}
