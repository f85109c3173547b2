import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { SplitRow } from '../SplitRow';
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
  const isCompact = useIsNarrowLayout() || value.length > MAX_DISPLAY_LENGTH;
  return (
    <View accessible aria-live="polite">
      <SplitRow
        trailing={
          <AppText variant={isCompact ? 'heading' : 'display'} tone={tone}>
            {value}
          </AppText>
        }
      >
        <AppText variant="strong">{label}</AppText>
        {caption ? <AppText variant="caption">{caption}</AppText> : null}
      </SplitRow>
    </View>
  );
}
