import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { AdvisorTopic } from '@/api/assistant';
import { describeApiError } from '@/components/account/describeApiError';
import { listAdvisorExchanges, saveAdvisorExchanges } from '@/components/advisor/advisorHistory';
import { Conversation } from '@/components/advisor/Conversation';
import { useAdvisorHistory, useAdvisorMutation } from '@/components/advisor/queries';
import { QuestionBubble } from '@/components/advisor/QuestionBubble';
import { QuestionComposer } from '@/components/advisor/QuestionComposer';
import { SuggestedQuestions } from '@/components/advisor/SuggestedQuestions';
import { PendingLine } from '@/components/assistant/PendingLine';
import { useAssistantBlocker } from '@/components/assistant/useAssistantBlocker';
import type { IconAction } from '@/components/common/action';
import { Banner } from '@/components/common/Banner';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Footer } from '@/components/common/Footer';
import { Header } from '@/components/common/Header';
import { useDeletion } from '@/components/common/hooks/useDeletion';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { SafeScreen } from '@/components/common/SafeScreen';
import { QueryView } from '@/components/common/states/QueryView';
import { useTractors } from '@/components/fleet/queries';

export function AdvisorScreen(): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const ledger = useLedger();
  const requestDeletion = useDeletion();
  const blocker = useAssistantBlocker();
  const historyQuery = useAdvisorHistory();
  const { data: exchanges = [] } = historyQuery;
  const { mutate, variables, isPending, error } = useAdvisorMutation();
  const { data: fleet = [] } = useTractors();
  const tractorOptions = fleet
    .filter((tractor) => !tractor.archived)
    .map(({ id, name }) => ({ value: id, label: name }));
  const [chosenTractorId, setChosenTractorId] = useState<string | null>(null);
  const tractorId = chosenTractorId ?? tractorOptions[0]?.value ?? null;
  const isBusy = isPending || blocker !== null;

  const askQuestion = (question: string, topic?: AdvisorTopic): void =>
    mutate({ question, topic, tractorId });
  const clearAction: IconAction = {
    icon: 'trash-can-outline',
    label: t('common.delete'),
    onPress: () =>
      requestDeletion({
        title: t('advisor.clearTitle'),
        onDelete: () => saveAdvisorExchanges(ledger, []),
        onUndo: () => saveAdvisorExchanges(ledger, [...exchanges, ...listAdvisorExchanges(ledger)]),
      }),
  };

  const openExchange = variables && (isPending || error) && (
    <>
      <QuestionBubble question={variables.question} />
      {error ? (
        <Banner
          tone="danger"
          message={describeApiError(error, localizer)}
          action={{ label: t('common.retry'), onPress: () => mutate(variables) }}
        />
      ) : (
        <PendingLine label={t('advisor.thinking')} />
      )}
    </>
  );

  return (
    <SafeScreen>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <Header title={t('advisor.title')} headerAction={exchanges.length > 0 ? clearAction : undefined} />
        {tractorOptions.length > 1 && (
          <View className="px-4 pb-2">
            <ChipGroup options={tractorOptions} value={tractorId} onChange={setChosenTractorId} />
          </View>
        )}
        <View className="flex-1">
          <QueryView query={historyQuery} skeleton="cards">
            {() => (
              <Conversation exchanges={exchanges} fleet={fleet} openExchange={openExchange}>
                {!isBusy && <SuggestedQuestions onAsk={askQuestion} />}
              </Conversation>
            )}
          </QueryView>
        </View>
        <Footer>
          {blocker && <Banner tone="warning" {...blocker} />}
          <QuestionComposer isBusy={isBusy} onAsk={askQuestion} />
        </Footer>
      </KeyboardAvoidingView>
    </SafeScreen>
  );
}
