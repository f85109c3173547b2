import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AdvisorAnswer, AdvisorMessage } from '@/api/assistant';
import { formatAdvisorMessage } from '@/components/advisor/formatAdvisorMessage';
import { AppText } from '@/components/common/AppText';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { Icon, type IconName } from '@/components/common/Icon';
import type { StatusTone } from '@/components/common/theme';

type MessageKey = AdvisorMessage['key'];

const FOOTNOTE_KEYS: MessageKey[] = ['estimateNote', 'costBasis'];

const MESSAGE_TONES: Partial<Record<MessageKey, StatusTone>> = {
  implementFits: 'success',
  measuredNormal: 'success',
  implementMarginal: 'warning',
  causeOverdueService: 'warning',
  causeOverload: 'warning',
  implementOverloaded: 'danger',
  tractorTooSmall: 'danger',
  measuredHigh: 'danger',
  rateBelowCost: 'danger',
  causeLeakOrTheft: 'danger',
};

const BULLET_ICONS: Record<StatusTone, IconName> = {
  neutral: 'circle-medium',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
};

function MessageLine({ message }: { message: AdvisorMessage }): ReactElement {
  const text = formatAdvisorMessage(message, useLocalizer());
  if (FOOTNOTE_KEYS.includes(message.key)) return <AppText variant="caption">{text}</AppText>;
  const tone = MESSAGE_TONES[message.key] ?? 'neutral';
  return (
    <View className="flex-row gap-2">
      <Icon name={BULLET_ICONS[tone]} tone={tone} size={22} />
      <AppText className="flex-1">{text}</AppText>
    </View>
  );
}

export function AnswerBubble({
  answer,
  tractorName,
}: {
  answer: AdvisorAnswer;
  tractorName?: string;
}): ReactElement {
  return (
    <View className="mr-4 gap-2 rounded-3xl rounded-tl-md bg-surface px-4 py-3">
      {tractorName ? (
        <AppText variant="strong" tone="primary">
          {tractorName}
        </AppText>
      ) : null}
      {answer.text ? <AppText>{answer.text}</AppText> : null}
      {answer.messages.map((message, index) => (
        <MessageLine key={index} message={message} />
      ))}
    </View>
  );
}
