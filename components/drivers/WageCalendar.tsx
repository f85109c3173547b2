import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import { MonthStepper } from '@/components/common/MonthStepper';
import { TextButton } from '@/components/common/TextButton';
import { listMonthWeeks } from '@/domain/calendar';
import { getMonthRange, type BusinessDate } from '@/domain/dates';

import { MonthGrid } from './MonthGrid';
import { useWageDates } from './queries';
import { WageDay, type WageDayState } from './WageDay';

interface WageCalendarProps {
  driverId: string;
  selectedDates: BusinessDate[];
  onChange: (dates: BusinessDate[]) => void;
}

/** An attendance calendar. Days that already have a wage, and future days, cannot be selected. */
export function WageCalendar({ driverId, selectedDates, onChange }: WageCalendarProps): ReactElement {
  const { t } = useLocalizer();
  const today = useToday();
  const [monthDate, setMonthDate] = useState(today);
  const { data: postedDates = [] } = useWageDates(driverId, getMonthRange(monthDate));
  const weeks = listMonthWeeks(monthDate);

  function getDayState(date: BusinessDate): WageDayState {
    if (postedDates.includes(date)) return 'posted';
    if (date > today) return 'future';
    return selectedDates.includes(date) ? 'selected' : 'available';
  }

  function toggleDate(date: BusinessDate): void {
    onChange(
      selectedDates.includes(date)
        ? selectedDates.filter((selectedDate) => selectedDate !== date)
        : [...selectedDates, date],
    );
  }

  const availableDates = weeks
    .flat()
    .filter((date) => date !== null)
    .filter((date) => getDayState(date) === 'available');
  return (
    <View>
      <MonthStepper date={monthDate} onChange={setMonthDate} />
      <MonthGrid
        weeks={weeks}
        renderDay={(date, weekday) => (
          <WageDay date={date} weekday={weekday} state={getDayState(date)} onPress={() => toggleDate(date)} />
        )}
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        {availableDates.length > 0 && (
          <TextButton
            icon="check-all"
            label={t('drivers.wages.selectAll')}
            onPress={() => onChange([...selectedDates, ...availableDates])}
          />
        )}
        {selectedDates.length > 0 && <TextButton label={t('common.clear')} onPress={() => onChange([])} />}
      </View>
      {postedDates.length > 0 && <AppText variant="caption">{t('drivers.wages.postedHint')}</AppText>}
    </View>
  );
}
