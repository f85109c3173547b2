import type { ExpoSpeechRecognitionErrorCode, ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { Language } from '@/domain/language';
import { toPermissionStatus } from '@/services/permission';
import type { Recognition, RecognitionOptions, Speech, SpeechErrorCode } from '@/services/speech/Speech';

const LOCALES: Record<Language, string> = {
  hi: 'hi-IN',
  en: 'en-IN',
  mr: 'mr-IN',
  gu: 'gu-IN',
  pa: 'pa-Guru-IN',
  bn: 'bn-IN',
  ta: 'ta-IN',
  te: 'te-IN',
  kn: 'kn-IN',
  es: 'es-ES',
};

const ERROR_CODES: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechErrorCode>> = {
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
  'not-allowed': 'permissionDenied',
  'language-not-supported': 'languageNotSupported',
  network: 'network',
  busy: 'busy',
};

/** Android supports continuous recognition from version 13. */
const MIN_CONTINUOUS_API_LEVEL = 33;

/** The limit that Apple documents for `contextualStrings`. */
const MAX_CONTEXTUAL_STRING_COUNT = 100;

async function loadRecognizer(): Promise<typeof ExpoSpeechRecognitionModule> {
  return (await import('expo-speech-recognition')).ExpoSpeechRecognitionModule;
}

async function startRecognition(options: RecognitionOptions): Promise<Recognition> {
  const recognizer = await loadRecognizer();
  // Android ends a segment at each pause, and its next result starts from empty text.
  let finalText = '';
  let transcript = '';
  let errorCode: SpeechErrorCode = 'noSpeech';
  let isStopped = false;

  const subscriptions = [
    recognizer.addListener('result', ({ isFinal, results }) => {
      const segment = results[0]?.transcript.trim();
      if (!segment) {
        return;
      }
      transcript = `${finalText} ${segment}`.trim();
      if (isFinal) {
        finalText = transcript;
      }
      options.onTranscript(transcript);
    }),
    recognizer.addListener('error', ({ error }) => {
      // Android can answer a stop with a client error (jamsch/expo-speech-recognition#165).
      if (isStopped && error === 'client') {
        return;
      }
      errorCode = ERROR_CODES[error] ?? 'unavailable';
    }),
    // `end` is always the last event, also after `error` and `nomatch`.
    recognizer.addListener('end', () => {
      removeListeners();
      if (transcript) {
        options.onFinish(transcript);
      } else {
        options.onError(errorCode);
      }
    }),
  ];

  function removeListeners(): void {
    subscriptions.forEach((subscription) => subscription.remove());
  }

  recognizer.start({
    lang: LOCALES[options.language],
    interimResults: true,
    continuous: Platform.OS !== 'android' || Platform.Version >= MIN_CONTINUOUS_API_LEVEL,
    contextualStrings: options.contextualStrings.slice(0, MAX_CONTEXTUAL_STRING_COUNT),
  });

  return {
    stop: () => {
      isStopped = true;
      recognizer.stop();
    },
    cancel: () => {
      removeListeners();
      recognizer.abort();
    },
  };
}

export const expoSpeech: Speech = {
  startRecognition,
  isAvailable: async () => (await loadRecognizer()).isRecognitionAvailable(),
  getPermission: async () => {
    const recognizer = await loadRecognizer();
    return toPermissionStatus(await recognizer.getPermissionsAsync());
  },
  requestPermission: async () => {
    const recognizer = await loadRecognizer();
    return toPermissionStatus(await recognizer.requestPermissionsAsync());
  },
};
