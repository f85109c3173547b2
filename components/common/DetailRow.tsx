import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import type { Tone } from './theme';

interface DetailRowProps {
  label: string;
  value: string;
  tone?: Tone;
}

/** A label and its value on one line of a card. */
export function DetailRow({ label, value, tone }: DetailRowProps): ReactElement {
  return (
    <View className="flex-row justify-between gap-3 py-1">
      <AppText className="flex-1">{label}</AppText>
      <AppText variant="strong" tone={tone} className="max-w-[60%] text-right">
        {value}
      </AppText>
    </View>
  );
}
