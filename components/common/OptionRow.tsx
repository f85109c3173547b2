import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { Option } from './option';
import { Touchable } from './Touchable';

interface OptionRowProps extends Omit<Option<unknown>, 'value'> {
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  description,
  leading,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 border-b border-border py-2"
    >
      {leading}
      <View className="flex-1">
        <AppText variant="strong">{label}</AppText>
        {description ? <AppText variant="caption">{description}</AppText> : null}
      </View>
      <Icon
        name={isSelected ? 'check-circle' : 'radiobox-blank'}
        tone={isSelected ? 'success' : 'secondary'}
      />
    </Touchable>
  );
}
