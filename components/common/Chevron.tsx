import type { ReactElement } from 'react';

import { useIsNarrowLayout } from './hooks/useIsNarrowLayout';
import { Icon } from './Icon';

/** Marks a row that opens a screen. A narrow layout gives its width to the row's text. */
export function Chevron(): ReactElement | null {
  return useIsNarrowLayout() ? null : <Icon name="chevron-right" tone="secondary" />;
}
