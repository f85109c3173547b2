import { type ReactElement, useState } from 'react';

import type { FieldLabelProps } from '@/components/common/form/fieldProps';
import { SelectBox } from '@/components/common/form/SelectBox';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useServices } from '@/components/common/hooks/useServices';
import { DateTimeDialog } from '@/components/common/overlay/DateTimeDialog';

interface TimeBoxProps extends FieldLabelProps {
  /** Only its time of day is shown. */
  value: Date | null;
  errorMessage?: string;
  onChange: (time: Date) => void;
}

/** A labelled time of day that opens the platform's picker. */
export function TimeBox({ value, onChange, ...frameProps }: TimeBoxProps): ReactElement {
  const { format } = useLocalizer();
  const { clock } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function confirmTime(time: Date): void {
    setIsOpen(false);
    onChange(time);
  }

  return (
    <>
      <SelectBox
        {...frameProps}
        text={value && format.time(value)}
        icon="clock-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeDialog
          mode="time"
          title={frameProps.label}
          value={value ?? clock.getNow()}
          onCancel={() => setIsOpen(false)}
          onConfirm={confirmTime}
        />
      )}
    </>
  );
}
