import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { SplitRow } from './SplitRow';
import type { Tone } from './theme';

interface DetailRowProps {
  label: string;
  value: string;
  tone?: Tone;
}

/** A label and its value on one line of a card. */
export function DetailRow({ label, value, tone }: DetailRowProps): ReactElement {
  return (
    <SplitRow
      className="py-1"
      trailing={
        <AppText variant="strong" tone={tone} className="text-right">
          {value}
        </AppText>
      }
    >
      <AppText>{label}</AppText>
    </SplitRow>
  );
}
