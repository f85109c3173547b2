import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import type { Tone } from '../theme';

/** The longest value, in characters, that fits beside its label at display size. */
const MAX_DISPLAY_LENGTH = 8;

interface FormTotalProps {
  label: string;
  caption?: string | null;
  value: string;
  tone?: Tone;
}

/** The live result above a form's buttons. */
export function FormTotal({ label, caption, value, tone }: FormTotalProps): ReactElement {
  return (
    <View accessible aria-live="polite" className="flex-row items-center gap-3">
      <View className="flex-1">
        <AppText variant="strong">{label}</AppText>
        {caption ? <AppText variant="caption">{caption}</AppText> : null}
      </View>
      <AppText variant={value.length > MAX_DISPLAY_LENGTH ? 'heading' : 'display'} tone={tone}>
        {value}
      </AppText>
    </View>
  );
}
