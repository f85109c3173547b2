import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { useLocalizer } from './hooks/useLocalizer';

/** The day above the month, at the start of a ledger row. `date` is `YYYY-MM-DD`. */
export function DateBlock({ date }: { date: string }): ReactElement {
  const { format } = useLocalizer();
  return (
    <View className="min-w-10 items-center">
      <AppText variant="title">{date.slice(8)}</AppText>
      <AppText variant="caption" className="-mt-1">
        {format.shortMonth(date)}
      </AppText>
    </View>
  );
}
