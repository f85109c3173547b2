import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useIsNarrowLayout } from '@/components/common/hooks/useIsNarrowLayout';
import { Illustration } from '@/components/common/Illustration';
import type { IllustrationName } from '@/components/common/illustrations';

interface ScreenIntroProps {
  illustration: IllustrationName;
  title: string;
  message: string;
}

export function ScreenIntro({ illustration, title, message }: ScreenIntroProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <View className="items-center gap-1 pb-2 pt-3">
      {!isNarrow && <Illustration name={illustration} size={112} />}
      <AppText variant={isNarrow ? 'title' : 'heading'} className="mt-3 self-stretch text-center">
        {title}
      </AppText>
      <AppText tone="secondary" className="self-stretch text-center">
        {message}
      </AppText>
    </View>
  );
}
