import type { RecognitionOptions, SpeechErrorCode } from '@/services/speech/Speech';
import { createFakePermission } from '@/test/fakes/fakePermission';

const TRANSCRIPT = 'Ramesh rotavator 3 acre 1200';

/** Reports `TRANSCRIPT` as soon as a recognition starts, and finishes or fails when it is stopped. */
export function createFakeSpeech() {
  let isAvailable = true;
  let errorCode: SpeechErrorCode | null = null;
  return {
    ...createFakePermission(),
    isAvailable: async () => isAvailable,
    startRecognition: async (options: RecognitionOptions) => {
      if (errorCode === null) {
        options.onTranscript(TRANSCRIPT);
      }
      return {
        stop: () => (errorCode === null ? options.onFinish(TRANSCRIPT) : options.onError(errorCode)),
        cancel: () => undefined,
      };
    },
    setAvailable: (nextIsAvailable: boolean) => {
      isAvailable = nextIsAvailable;
    },
    setError: (nextErrorCode: SpeechErrorCode | null) => {
      errorCode = nextErrorCode;
    },
  };
}
