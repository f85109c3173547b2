import { type ReactElement, useState } from 'react';

import { type BusinessDate, toBusinessDate, toLocalDate } from '@/domain/dates';

import { useLocalizer } from '../hooks/useLocalizer';
import { useToday } from '../hooks/useToday';
import { DateTimeDialog } from '../overlay/DateTimeDialog';
import type { FieldLabelProps } from './fieldProps';
import { SelectBox } from './SelectBox';

export interface DateLimits {
  minimumDate?: BusinessDate;
  maximumDate?: BusinessDate;
}

interface DateBoxProps extends FieldLabelProps, DateLimits {
  value: BusinessDate | null;
  errorMessage?: string;
  onChange: (date: BusinessDate) => void;
}

/** A labelled date that belongs to no form. Forms use `DateField`. */
export function DateBox({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...frameProps
}: DateBoxProps): ReactElement {
  const { format } = useLocalizer();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectBox
        {...frameProps}
        text={value ? format.relativeDate(value, today) : null}
        icon="calendar"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeDialog
          mode="date"
          title={frameProps.label}
          value={toLocalDate(value || today)}
          minimumDate={minimumDate ? toLocalDate(minimumDate) : undefined}
          maximumDate={maximumDate ? toLocalDate(maximumDate) : undefined}
          onCancel={() => setIsOpen(false)}
          onConfirm={(date) => {
            setIsOpen(false);
            onChange(toBusinessDate(date));
          }}
        />
      )}
    </>
  );
}
