import type { RecognitionOptions, SpeechErrorCode } from '@/services/speech/Speech';
import { createFakePermission } from '@/test/fakes/fakePermission';

/** Reports `transcript` as soon as a recognition starts, and finishes or fails when it is stopped. */
export function createFakeSpeech() {
  const recognitions: RecognitionOptions[] = [];
  let isAvailable = true;
  let transcript = 'Ramesh rotavator 3 acre 1200';
  let errorCode: SpeechErrorCode | null = null;
  return {
    ...createFakePermission(),
    recognitions,
    isAvailable: async () => isAvailable,
    startRecognition: async (options: RecognitionOptions) => {
      recognitions.push(options);
      if (errorCode === null) {
        options.onTranscript(transcript);
      }
      return {
        stop: () => (errorCode === null ? options.onFinish(transcript) : options.onError(errorCode)),
        cancel: () => undefined,
      };
    },
    setAvailable: (nextIsAvailable: boolean) => {
      isAvailable = nextIsAvailable;
    },
    setTranscript: (nextTranscript: string) => {
      transcript = nextTranscript;
    },
    setError: (nextErrorCode: SpeechErrorCode | null) => {
      errorCode = nextErrorCode;
    },
  };
}
