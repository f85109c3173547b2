import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from './AppText';

/** One line that shrinks to fit its width, for an amount or a label that must never wrap or be truncated. */
export function FittedText(textProps: AppTextProps): ReactElement {
  return <AppText testID="fitted-text" numberOfLines={1} adjustsFontSizeToFit {...textProps} />;
}
