import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from './AppText';
import { FittedText } from './FittedText';

/** Text that ignores the system's font scale, because it fills a shape of a fixed size. */
export function UnscaledText(textProps: AppTextProps): ReactElement {
  const TextComponent = textProps.adjustsFontSizeToFit ? FittedText : AppText;
  return <TextComponent testID="unscaled-text" allowFontScaling={false} {...textProps} />;
}
