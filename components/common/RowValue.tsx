import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { useIsNarrowLayout } from './hooks/useIsNarrowLayout';
import type { Tone } from './theme';

interface RowValueProps {
  value: string;
  tone?: Tone;
  caption?: string | null;
  captionTone?: Tone;
  isStruckThrough?: boolean;
}

/** The `trailing` part of a `ListRow`: an amount above its caption. */
export function RowValue({
  value,
  tone,
  caption,
  captionTone,
  isStruckThrough,
}: RowValueProps): ReactElement {
  // A long caption wraps, so that the amount stays beside the row's title. A narrow layout puts both below it.
  const captionClassName = useIsNarrowLayout() ? 'shrink' : 'max-w-[140px] text-right';
  return (
    <>
      <AppText variant="strong" tone={tone} className={`text-right ${isStruckThrough ? 'line-through' : ''}`}>
        {value}
      </AppText>
      {caption ? (
        <AppText variant="caption" tone={captionTone} className={captionClassName}>
          {caption}
        </AppText>
      ) : null}
    </>
  );
}
