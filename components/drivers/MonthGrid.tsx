import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FittedText } from '@/components/common/FittedText';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { WEEKDAYS } from '@/domain/calendar';
import type { BusinessDate } from '@/domain/dates';

/** Seven targets of 48 dp, and a margin of 6 dp on each side. */
const MIN_WEEK_SCREEN_WIDTH = 348;

interface MonthGridProps {
  /** Seven cells each, with `null` for a day of another month. */
  weeks: (BusinessDate | null)[][];
  renderDay: (date: BusinessDate, weekday?: string) => ReactElement;
}

/** A column per weekday. A screen too narrow for seven holds five days per row, each with its weekday. */
export function MonthGrid({ weeks, renderDay }: MonthGridProps): ReactElement {
  const { t } = useLocalizer();
  const { width } = useWindowDimensions();
  const weekdays = WEEKDAYS.map((weekday) => t(`dates.weekdays.${weekday}`));

  if (width < MIN_WEEK_SCREEN_WIDTH) {
    return (
      <View className="-mx-0.5 flex-row flex-wrap pt-2">
        {weeks.flatMap((week) =>
          week.map(
            (date, dayIndex) =>
              date !== null && (
                <View key={date} className="w-1/5 flex-row">
                  {renderDay(date, weekdays[dayIndex])}
                </View>
              ),
          ),
        )}
      </View>
    );
  }

  return (
    <View className="-mx-2.5 pt-2">
      <View aria-hidden className="flex-row">
        {weekdays.map((weekday) => (
          <FittedText key={weekday} variant="tab" tone="secondary" className="flex-1 text-center">
            {weekday}
          </FittedText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week.join()} className="flex-row">
          {week.map((date, dayIndex) => (
            <View key={WEEKDAYS[dayIndex]} className="flex-1 flex-row">
              {date !== null && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
