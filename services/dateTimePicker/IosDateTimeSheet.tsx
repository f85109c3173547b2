import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { BottomSheet } from '@/components/common/overlay/BottomSheet';
import { useDeferredAction } from '@/components/common/overlay/useDeferredAction';
import { COLORS } from '@/components/common/theme';
import type { DateTimePickerProps } from '@/services/dateTimePicker/DateTimePicker';

/** The iOS picker is an inline view without buttons, so it needs a sheet around it. */
export function IosDateTimeSheet(props: DateTimePickerProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(props.value);
  const [isOpen, setIsOpen] = useState(true);
  const { closeThenRun, runDeferredAction } = useDeferredAction(() => setIsOpen(false));

  return (
    <BottomSheet
      title={props.title}
      isOpen={isOpen}
      onClose={() => closeThenRun(props.onCancel)}
      onHidden={runDeferredAction}
    >
      {/* The calendar is about 320 dp wide, so it extends over the sheet's gutters. */}
      <View className="-mx-4 items-center">
        <NativeDateTimePicker
          testID="native-date-time-picker"
          mode={props.mode}
          display={props.mode === 'date' ? 'inline' : 'spinner'}
          themeVariant="light"
          accentColor={COLORS.primary}
          locale={props.language}
          value={selectedDate}
          minimumDate={props.minimumDate}
          maximumDate={props.maximumDate}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </View>
      <Button label={props.confirmLabel} onPress={() => closeThenRun(() => props.onConfirm(selectedDate))} />
    </BottomSheet>
  );
}
