import type { ReactElement } from 'react';
import { View } from 'react-native';

import { addMonths, toMonthKey, type BusinessDate } from '@/domain/dates';

import { AppText } from './AppText';
import { useLocalizer } from './hooks/useLocalizer';
import { useToday } from './hooks/useToday';
import { IconButton } from './IconButton';

interface MonthStepperProps {
  /** Any date in the month shown. */
  date: BusinessDate;
  onChange: (date: BusinessDate) => void;
}

/** Steps through the months, up to the current one. */
export function MonthStepper({ date, onChange }: MonthStepperProps): ReactElement {
  const { t, format } = useLocalizer();
  const hasNextMonth = toMonthKey(date) < toMonthKey(useToday());
  return (
    <View className="flex-row items-center gap-2 rounded-3xl bg-surface">
      <IconButton
        icon="arrow-left"
        label={t('dates.previousMonth')}
        onPress={() => onChange(addMonths(date, -1))}
      />
      <AppText variant="strong" aria-live="polite" className="flex-1 text-center">
        {format.monthYear(date)}
      </AppText>
      <View className="w-12">
        {hasNextMonth && (
          <IconButton
            icon="arrow-right"
            label={t('dates.nextMonth')}
            onPress={() => onChange(addMonths(date, 1))}
          />
        )}
      </View>
    </View>
  );
}
