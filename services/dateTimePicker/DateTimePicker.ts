import type { ComponentType } from 'react';

import type { Language } from '@/domain/language';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  language: Language;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}

/** Opens when mounted: a dialog on Android, a sheet on iOS. Unmount it in `onConfirm` and `onCancel`. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
