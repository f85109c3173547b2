import { useEffect, useRef, useState } from 'react';

import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useServices } from '@/components/common/hooks/useServices';
import { listRecentFarmers } from '@/db/repositories/farmerBalances';
import type { Recognition, SpeechErrorCode } from '@/services/speech/Speech';

/** The most names that the platforms' recognisers take as hints. */
const MAX_CONTEXTUAL_NAMES = 100;

interface SpeechRecognitionState {
  isListening: boolean;
  liveTranscript: string;
  errorCode: SpeechErrorCode | null;
  startListening: () => void;
  stopListening: () => void;
}

export function useSpeechRecognition(onFinish: (transcript: string) => void): SpeechRecognitionState {
  const { speech, crashReporter } = useServices();
  const { language } = useLocalizer();
  const ledger = useLedger();
  const [isListening, setIsListening] = useState(false);
  const [liveTranscript, setLiveTranscript] = useState('');
  const [errorCode, setErrorCode] = useState<SpeechErrorCode | null>(null);
  // A promise, because the button can be released before the recogniser has started.
  const recognitionRef = useRef<Promise<Recognition | null> | null>(null);

  useEffect(() => () => void recognitionRef.current?.then((recognition) => recognition?.cancel()), []);

  function endRecognition(code: SpeechErrorCode | null): void {
    recognitionRef.current = null;
    setIsListening(false);
    setLiveTranscript('');
    setErrorCode(code);
  }

  function startListening(): void {
    if (recognitionRef.current) return;
    setIsListening(true);
    setErrorCode(null);
    recognitionRef.current = speech
      .startRecognition({
        language,
        contextualStrings: listRecentFarmers(ledger, MAX_CONTEXTUAL_NAMES).map((farmer) => farmer.name),
        onTranscript: setLiveTranscript,
        onError: endRecognition,
        onFinish: (transcript) => {
          endRecognition(null);
          onFinish(transcript);
        },
      })
      .catch((error: unknown) => {
        crashReporter.reportError(error);
        endRecognition('unavailable');
        return null;
      });
  }

  function stopListening(): void {
    void recognitionRef.current?.then((recognition) => recognition?.stop());
  }

  return { isListening, liveTranscript, errorCode, startListening, stopListening };
}
