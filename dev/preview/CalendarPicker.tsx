import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { IconButton } from '@/components/common/IconButton';
import { BottomSheet } from '@/components/common/overlay/BottomSheet';
import { Touchable } from '@/components/common/Touchable';
import { listMonthWeeks, WEEKDAYS } from '@/domain/calendar';
import { addMonths, toBusinessDate, toLocalDate } from '@/domain/dates';
import type { DateTimePickerProps } from '@/services/dateTimePicker/DateTimePicker';

interface SelectorProps extends Pick<DateTimePickerProps, 'value' | 'title' | 'minimumDate' | 'maximumDate'> {
  onChange: (value: Date) => void;
}

function MonthGrid({ value, minimumDate, maximumDate, onChange }: SelectorProps): ReactElement {
  const { t, format } = useLocalizer();
  const [visibleDate, setVisibleDate] = useState(toBusinessDate(value));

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
          onPress={() => setVisibleDate(addMonths(visibleDate, -1))}
        />
        <AppText>{format.monthYear(visibleDate)}</AppText>
        <IconButton
          icon="chevron-right"
          label="Next month"
          onPress={() => setVisibleDate(addMonths(visibleDate, 1))}
        />
      </View>
      <View className="-mx-1 flex-row flex-wrap">
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} className="w-[14.28%] items-center">
            <AppText variant="caption">{t(`dates.weekdays.${weekday}`)}</AppText>
          </View>
        ))}
        {listMonthWeeks(visibleDate)
          .flat()
          .map((date, cellIndex) => (
            <View key={cellIndex} className="w-[14.28%]">
              {date && renderDay(date)}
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
