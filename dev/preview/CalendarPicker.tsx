import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { IconButton } from '@/components/common/IconButton';
import { BottomSheet } from '@/components/common/overlay/BottomSheet';
import { Touchable } from '@/components/common/Touchable';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonthRange,
  toBusinessDate,
  toLocalDate,
} from '@/domain/dates';
import type { DateTimePickerProps } from '@/services/dateTimePicker/DateTimePicker';

interface SelectorProps extends Pick<
  DateTimePickerProps,
  'value' | 'title' | 'language' | 'minimumDate' | 'maximumDate'
> {
  onChange: (value: Date) => void;
}

function MonthGrid({ value, language, minimumDate, maximumDate, onChange }: SelectorProps): ReactElement {
  const { format } = useLocalizer();
  const [visibleDate, setVisibleDate] = useState(toBusinessDate(value));
  const { from, to } = getMonthRange(visibleDate);
  const firstSunday = addDays(from, -toLocalDate(from).getDay());
  const dates = Array.from({ length: countDaysBetween(firstSunday, to) + 1 }, (_, index) =>
    addDays(firstSunday, index),
  );

  function renderDay(date: string): ReactElement {
    const isSelected = date === toBusinessDate(value);
    const isDisabled =
      (minimumDate && date < toBusinessDate(minimumDate)) ||
      (maximumDate && date > toBusinessDate(maximumDate));
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={format.date(date)}
        disabled={isDisabled}
        onPress={() => onChange(toLocalDate(date, value.getHours()))}
        className={`h-12 items-center justify-center rounded-full ${isSelected ? 'bg-primary' : ''} ${isDisabled ? 'opacity-30' : ''}`}
      >
        <AppText tone={isSelected ? 'inverse' : 'neutral'}>{toLocalDate(date).getDate()}</AppText>
      </Touchable>
    );
  }

  return (
    <View>
      <View className="flex-row items-center justify-between pb-2">
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => setVisibleDate(addMonths(from, -1))}
        />
        <AppText>{format.monthYear(from)}</AppText>
        <IconButton
          icon="chevron-right"
          label="Next month"
          onPress={() => setVisibleDate(addMonths(from, 1))}
        />
      </View>
      <View className="-mx-1 flex-row flex-wrap">
        {dates.slice(0, 7).map((date) => (
          <View key={date} className="w-[14.28%] items-center">
            <AppText>{toLocalDate(date).toLocaleDateString(language, { weekday: 'narrow' })}</AppText>
          </View>
        ))}
        {dates.map((date) => (
          <View key={date} className="w-[14.28%]">
            {date >= from && renderDay(date)}
          </View>
        ))}
      </View>
    </View>
  );
}

function TimeInput({ value, title, onChange }: SelectorProps): ReactElement {
  return (
    <input
      type="time"
      aria-label={title}
      defaultValue={moment(value).format('HH:mm')}
      onChange={({ target }) =>
        target.value && onChange(new Date(`${toBusinessDate(value)}T${target.value}`))
      }
      className="rounded-full border p-4 text-xl"
    />
  );
}

export function CalendarPicker(props: DateTimePickerProps): ReactElement {
  const [value, setValue] = useState(props.value);
  const Selector = props.mode === 'date' ? MonthGrid : TimeInput;
  return (
    <BottomSheet isOpen title={props.title} onClose={props.onCancel}>
      <Selector {...props} value={value} onChange={setValue} />
      <Button label={props.confirmLabel} onPress={() => props.onConfirm(value)} />
    </BottomSheet>
  );
}
