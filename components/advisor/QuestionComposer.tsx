import { type ReactElement, useState } from 'react';
import { TextInput, View } from 'react-native';

import { MAX_QUESTION_LENGTH } from '@/components/advisor/buildAdvisorRequest';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { Icon } from '@/components/common/Icon';
import { COLORS } from '@/components/common/theme';
import { Touchable } from '@/components/common/Touchable';

interface QuestionComposerProps {
  isBusy: boolean;
  onAsk: (question: string) => void;
}

export function QuestionComposer({ isBusy, onAsk }: QuestionComposerProps): ReactElement {
  const { t } = useLocalizer();
  const [text, setText] = useState('');
  const canAsk = !isBusy && text.trim() !== '';

  function askQuestion(): void {
    if (!canAsk) return;
    onAsk(text.trim());
    setText('');
  }

  return (
    <View className="flex-row items-center gap-2">
      <TextInput
        aria-label={t('advisor.placeholder')}
        placeholder={t('advisor.placeholder')}
        placeholderTextColor={COLORS['text-secondary']}
        value={text}
        onChangeText={setText}
        onSubmitEditing={askQuestion}
        maxLength={MAX_QUESTION_LENGTH}
        returnKeyType="send"
        className="min-h-[52px] min-w-0 flex-1 rounded-[26px] border border-border-strong bg-surface px-4 text-[16px] text-text"
      />
      <Touchable
        aria-label={t('advisor.send')}
        disabled={!canAsk}
        onPress={askQuestion}
        className={`h-[52px] w-[52px] items-center justify-center rounded-full ${canAsk ? 'bg-primary' : 'bg-border'}`}
      >
        <Icon name="send" tone={canAsk ? 'inverse' : 'secondary'} />
      </Touchable>
    </View>
  );
}
