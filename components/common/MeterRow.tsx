import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DetailRow } from './DetailRow';
import { ProgressBar } from './ProgressBar';
import type { ColorToken, Tone } from './theme';
import { Touchable } from './Touchable';

interface MeterRowProps {
  label: string;
  value: string;
  fraction: number;
  color?: ColorToken;
  tone?: Tone;
  onPress?: () => void;
}

/** A label and its value above a bar. */
export function MeterRow({ fraction, color, onPress, ...detailProps }: MeterRowProps): ReactElement {
  const content = (
    <View className="pb-2">
      <DetailRow {...detailProps} />
      <ProgressBar fraction={fraction} color={color} />
    </View>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}
