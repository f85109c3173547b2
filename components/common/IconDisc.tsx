import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { type StatusTone, TONE_BACKGROUND_CLASSES } from './theme';

interface IconDiscProps {
  icon: IconName;
  tone?: StatusTone;
  size?: number;
}

export function IconDisc({ icon, tone = 'neutral', size = 48 }: IconDiscProps): ReactElement {
  return (
    <View
      style={{ width: size, height: size }}
      className={`items-center justify-center rounded-full ${TONE_BACKGROUND_CLASSES[tone]}`}
    >
      <Icon name={icon} tone={tone} size={size / 2} />
    </View>
  );
}
