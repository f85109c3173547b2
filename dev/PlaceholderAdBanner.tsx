import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

export function PlaceholderAdBanner(): ReactElement {
  return (
    <View
      testID="ad-banner"
      className="h-[50px] items-center justify-center border-t border-border bg-surface"
    >
      <Text className="text-xs text-text-secondary">Ad · 320 × 50</Text>
    </View>
  );
}
