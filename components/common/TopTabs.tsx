import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FittedText } from './FittedText';
import type { Option } from './option';
import { Touchable } from './Touchable';

interface TopTabsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function TopTabs<Value extends string>({
  options,
  value,
  onChange,
}: TopTabsProps<Value>): ReactElement {
  return (
    <View role="tablist" className="mb-2 flex-row">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={`flex-1 justify-center border-b-[3px] px-1 ${isSelected ? 'border-text' : 'border-border'}`}
          >
            <FittedText variant={isSelected ? 'strong' : 'body'} className="text-center">
              {option.label}
            </FittedText>
          </Touchable>
        );
      })}
    </View>
  );
}
