import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, useWindowDimensions } from 'react-native';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import type { Option } from './option';

interface ChipGroupProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice among chips. The selected chip scrolls to the centre. */
export function ChipGroup<Value>({ options, value, onChange }: ChipGroupProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const screenWidth = useWindowDimensions().width;

  function scrollToChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, layout.x - (screenWidth - layout.width) / 2),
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
