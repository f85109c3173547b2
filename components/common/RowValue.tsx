import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from './AppText';
import type { Tone } from './theme';

/** In dp at 100% font scale. A longer caption wraps, so that the amount stays beside the row's title. */
const MAX_CAPTION_WIDTH = 140;

interface RowValueProps {
  value: string;
  tone?: Tone;
  caption?: string | null;
  captionTone?: Tone;
}

/** The `trailing` part of a `ListRow`: an amount above its caption. */
export function RowValue({ value, tone, caption, captionTone }: RowValueProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <>
      <AppText variant="strong" tone={tone} className="text-right">
        {value}
      </AppText>
      {caption ? (
        <AppText
          variant="caption"
          tone={captionTone}
          className="text-right"
          style={{ maxWidth: MAX_CAPTION_WIDTH * fontScale }}
        >
          {caption}
        </AppText>
      ) : null}
    </>
  );
}
