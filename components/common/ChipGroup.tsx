import { type ReactElement, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import type { Option } from './option';

/** The distance in dp from the screen's left edge to a selected chip that was scrolled into view. */
const SELECTED_CHIP_OFFSET = 120;

interface ChipGroupProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice among chips. The selected chip is kept in view. */
export function ChipGroup<Value>({ options, value, onChange }: ChipGroupProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToChip({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - SELECTED_CHIP_OFFSET),
      animated: false,
    });
  }

  return (
    <ChipRow ref={scrollViewRef}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          leading={option.leading}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={(event) => option.value === value && scrollToChip(event)}
        />
      ))}
    </ChipRow>
  );
}
