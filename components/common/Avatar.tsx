import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getInitials } from './getInitials';
import { UnscaledText } from './UnscaledText';

export function Avatar({ name }: { name: string }): ReactElement {
  return (
    <View aria-hidden className="h-12 w-12 items-center justify-center rounded-full bg-success-background">
      <UnscaledText variant="title" tone="success">
        {getInitials(name)}
      </UnscaledText>
    </View>
  );
}
