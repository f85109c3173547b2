import { type ReactElement, type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import type { AdvisorExchange } from '@/components/advisor/advisorHistory';
import { AnswerBubble } from '@/components/advisor/AnswerBubble';
import { QuestionBubble } from '@/components/advisor/QuestionBubble';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { EmptyState } from '@/components/common/states/EmptyState';
import type { Tractor } from '@/domain/entities';

interface ConversationProps {
  exchanges: AdvisorExchange[];
  fleet: Tractor[];
  /** The question that is being answered, or that failed. */
  openExchange: ReactNode;
  children: ReactNode;
}

/** Scrolls to the start of the latest exchange, so that a long answer is read from its first line. */
export function Conversation({ exchanges, fleet, openExchange, children }: ConversationProps): ReactElement {
  const { t } = useLocalizer();
  const scrollViewRef = useRef<ScrollView>(null);
  const latestOffsetRef = useRef(0);
  const scrollToLatest = (): void =>
    scrollViewRef.current?.scrollTo({ y: latestOffsetRef.current, animated: false });

  function trackLatest(event: LayoutChangeEvent): void {
    latestOffsetRef.current = event.nativeEvent.layout.y;
    scrollToLatest();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onContentSizeChange={scrollToLatest}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-4 px-4 py-3"
    >
      {exchanges.length === 0 && !openExchange && (
        <EmptyState
          isCompact
          illustration="bulb"
          title={t('advisor.empty.title')}
          message={t('advisor.empty.message')}
        />
      )}
      {exchanges.map(({ id, question, answer }, index) => (
        <View
          key={id}
          className="gap-2"
          onLayout={(event) => index === exchanges.length - 1 && trackLatest(event)}
        >
          <QuestionBubble question={question} />
          <AnswerBubble
            answer={answer}
            tractorName={fleet.find((tractor) => tractor.id === answer.tractorId)?.name}
          />
        </View>
      ))}
      {openExchange ? (
        <View className="gap-2" onLayout={trackLatest}>
          {openExchange}
        </View>
      ) : null}
      {children}
    </ScrollView>
  );
}
