import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { COLORS } from '@/components/common/theme';

export function PendingLine({ label }: { label: string }): ReactElement {
  return (
    <View aria-live="polite" className="flex-row items-center gap-2 py-1">
      <ActivityIndicator aria-hidden color={COLORS.primary} />
      <AppText tone="secondary" className="shrink">
        {label}
      </AppText>
    </View>
  );
}
