import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useAssistantBlocker } from '@/components/assistant/useAssistantBlocker';
import type { Action } from '@/components/common/action';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Footer } from '@/components/common/Footer';
import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import { Illustration } from '@/components/common/Illustration';
import { ScrollBody } from '@/components/common/ScrollBody';
import { MicrophoneButton } from '@/components/voice/MicrophoneButton';
import { usePendingTranscripts } from '@/components/voice/queries';
import { TranscriptCard } from '@/components/voice/TranscriptCard';
import { useSpeechRecognition } from '@/components/voice/useSpeechRecognition';
import { savePendingTranscript } from '@/db/repositories/pendingTranscripts';

const ERROR_KEYS = {
  noSpeech: 'voice.noSpeech',
  busy: 'voice.busy',
  permissionDenied: 'voice.permission.deniedTitle',
  languageNotSupported: 'voice.unavailable',
  network: 'voice.unavailable',
  unavailable: 'voice.unavailable',
} as const;

interface VoiceRecorderProps {
  defaultFarmerId?: string | null;
  typeAction: Action;
}

/** Every transcript is stored before it is sent, so none is lost to a missing signal. */
export function VoiceRecorder({ defaultFarmerId, typeAction }: VoiceRecorderProps): ReactElement {
  const { t, language } = useLocalizer();
  const ledger = useLedger();
  const today = useToday();
  const { runAction } = useFeedback();
  const blocker = useAssistantBlocker();
  const { data: transcripts = [] } = usePendingTranscripts();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const { isListening, liveTranscript, errorCode, startListening, stopListening } = useSpeechRecognition(
    (text) => {
      const id = ledger.createId();
      setSelectedId(id);
      void runAction(() => savePendingTranscript(ledger, { id, text, language, spokenOn: today }));
    },
  );

  return (
    <>
      <ScrollBody>
        {blocker && <Banner tone="warning" {...blocker} />}
        {errorCode && <Banner tone="danger" title={t(ERROR_KEYS[errorCode])} />}
        {isListening || transcripts.length === 0 ? (
          <View
            aria-live="polite"
            className={`grow justify-center gap-2 rounded-3xl p-5 ${isListening ? 'bg-success-background' : 'bg-surface'}`}
          >
            {!isListening && (
              <View className="items-center pb-2">
                <Illustration name="farmer" size={88} />
              </View>
            )}
            <AppText tone="secondary" className="text-center">
              {t(isListening ? 'voice.listening' : 'voice.prompt')}
            </AppText>
            <AppText variant="heading" className="text-center">
              {isListening ? liveTranscript : t('voice.example')}
            </AppText>
          </View>
        ) : (
          transcripts.map((transcript) => (
            <TranscriptCard
              key={transcript.id}
              transcript={transcript}
              canParse={blocker === null}
              isSelected={transcript.id === selectedId}
              onSelect={() => setSelectedId(transcript.id)}
              defaultFarmerId={defaultFarmerId}
            />
          ))
        )}
      </ScrollBody>
      <Footer>
        <MicrophoneButton isListening={isListening} onStart={startListening} onStop={stopListening} />
        <Button variant="outline" {...typeAction} />
      </Footer>
    </>
  );
}
