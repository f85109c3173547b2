import { type ReactElement, useState } from 'react';

import { Chip } from './Chip';
import { useLocalizer } from './hooks/useLocalizer';
import type { Option } from './option';
import { PickerSheet } from './overlay/PickerSheet';

interface FilterChipProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  /** `null` means that the filter is off. */
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A chip that opens a sheet of `options`, headed by "All". */
export function FilterChip<Value>({ label, options, value, onChange }: FilterChipProps<Value>): ReactElement {
  const { t } = useLocalizer();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={selectedOption?.label ?? label}
        isSelected={value !== null}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet<Value | null>
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={[{ value: null, label: t('common.all') }, ...options]}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
