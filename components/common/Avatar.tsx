import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { getInitials } from './getInitials';

export function Avatar({ name }: { name: string }): ReactElement {
  return (
    <View aria-hidden className="h-12 w-12 items-center justify-center rounded-full bg-success-background">
      <AppText variant="title" tone="success" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}
