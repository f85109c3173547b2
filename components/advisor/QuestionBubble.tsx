import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';

export function QuestionBubble({ question }: { question: string }): ReactElement {
  return (
    <View className="max-w-[85%] self-end rounded-3xl rounded-br-md bg-navigation-background px-4 py-2.5">
      <AppText tone="inverse">{question}</AppText>
    </View>
  );
}
