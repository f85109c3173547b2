import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '@/services/dateTimePicker/DateTimePicker';

/** Uses the imperative API, because the library's component resets the open dialog when a callback prop changes. */
export function AndroidDateTimeDialog(props: DateTimePickerProps): null {
  const { mode } = props;

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: props.value,
      minimumDate: props.minimumDate,
      maximumDate: props.maximumDate,
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, date) => props.onConfirm(date),
      onDismiss: props.onCancel,
      onError: props.onCancel,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
