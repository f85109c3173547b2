import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** The bar that holds a screen's main action. */
export function Footer(viewProps: ViewProps): ReactElement {
  return <View className="gap-2 border-t border-border bg-background px-4 py-3" {...viewProps} />;
}
