import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from './AppText';

/** Text that ignores the system's font scale, because it fills a shape of a fixed size. */
export function UnscaledText(textProps: AppTextProps): ReactElement {
  return <AppText testID="unscaled-text" allowFontScaling={false} {...textProps} />;
}
