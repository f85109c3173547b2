import type { ReactElement } from 'react';

import { AppText } from './AppText';
import type { Tone } from './theme';

interface RowValueProps {
  value: string;
  tone?: Tone;
  caption?: string | null;
  captionTone?: Tone;
}

/** The `trailing` part of a `ListRow`: an amount above its caption. */
export function RowValue({ value, tone, caption, captionTone }: RowValueProps): ReactElement {
  return (
    <>
      <AppText variant="strong" tone={tone} className="text-right">
        {value}
      </AppText>
      {caption ? (
        <AppText variant="caption" tone={captionTone} className="text-right">
          {caption}
        </AppText>
      ) : null}
    </>
  );
}
