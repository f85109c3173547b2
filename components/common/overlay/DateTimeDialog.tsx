import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '@/services/dateTimePicker/DateTimePicker';

import { useLocalizer } from '../hooks/useLocalizer';
import { useServices } from '../hooks/useServices';

type DateTimeDialogProps = Omit<DateTimePickerProps, 'language' | 'confirmLabel' | 'cancelLabel'>;

/** The platform's date or time picker, in the app's language. Mount it only while it is open. */
export function DateTimeDialog(props: DateTimeDialogProps): ReactElement {
  const { t, language } = useLocalizer();
  const { DateTimePicker } = useServices();
  return (
    <DateTimePicker
      {...props}
      language={language}
      confirmLabel={t('common.done')}
      cancelLabel={t('common.cancel')}
    />
  );
}
