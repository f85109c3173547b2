import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Modal, Pressable, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DateTimePickerProps } from '@/services/dateTimePicker/DateTimePicker';

/** The iOS picker is an inline view without buttons, so it needs a sheet around it. */
export function IosDateTimeSheet(props: DateTimePickerProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(props.value);
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={props.onCancel}>
      <View className="flex-1 bg-black/50">
        <Pressable accessible={false} className="flex-1" onPress={props.onCancel} />
        <View className="rounded-t-3xl bg-background px-2 pt-2" style={{ paddingBottom: insets.bottom }}>
          <View className="flex-row items-center">
            <Pressable role="button" className="min-h-12 justify-center px-3" onPress={props.onCancel}>
              <Text className="text-base text-text-secondary">{props.cancelLabel}</Text>
            </Pressable>
            <Text role="heading" className="flex-1 text-center text-lg font-semibold text-text">
              {props.title}
            </Text>
            <Pressable
              role="button"
              className="min-h-12 justify-center px-3"
              onPress={() => props.onConfirm(selectedDate)}
            >
              <Text className="text-base font-bold text-primary">{props.confirmLabel}</Text>
            </Pressable>
          </View>
          <View className="items-center">
            <NativeDateTimePicker
              mode={props.mode}
              display={props.mode === 'date' ? 'inline' : 'spinner'}
              themeVariant="light"
              locale={props.language}
              value={selectedDate}
              minimumDate={props.minimumDate}
              maximumDate={props.maximumDate}
              onValueChange={(_event, date) => setSelectedDate(date)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}
