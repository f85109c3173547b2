import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AdvisorTopic } from '@/api/assistant';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { Icon, type IconName } from '@/components/common/Icon';

const SUGGESTIONS: { topic: AdvisorTopic; icon: IconName }[] = [
  { topic: 'implement_fit', icon: 'tractor' },
  { topic: 'diesel_use', icon: 'gas-station' },
  { topic: 'break_even', icon: 'currency-inr' },
  { topic: 'high_diesel_use', icon: 'trending-up' },
];

export function SuggestedQuestions({
  onAsk,
}: {
  onAsk: (question: string, topic: AdvisorTopic) => void;
}): ReactElement {
  const { t } = useLocalizer();
  return (
    <View className="gap-2">
      {SUGGESTIONS.map(({ topic, icon }) => {
        const question = t(`advisor.topics.${topic}`);
        return (
          <Card key={topic} onPress={() => onAsk(question, topic)} className="flex-row items-center gap-3">
            <Icon name={icon} tone="primary" />
            <AppText variant="label" className="flex-1">
              {question}
            </AppText>
          </Card>
        );
      })}
    </View>
  );
}
