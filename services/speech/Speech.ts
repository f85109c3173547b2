import type { Language } from '@/domain/language';
import type { PermissionSource } from '@/services/permission';

export type SpeechErrorCode =
  'noSpeech' | 'permissionDenied' | 'languageNotSupported' | 'network' | 'busy' | 'unavailable';

/** Unless it is cancelled, a recognition ends with exactly one call of `onFinish` or `onError`. */
export interface RecognitionOptions {
  language: Language;
  /** Words that the recogniser should favour, such as farmer names. */
  contextualStrings: string[];
  /** Receives the whole transcript so far. */
  onTranscript: (transcript: string) => void;
  /** Receives the final transcript, which is never empty. */
  onFinish: (transcript: string) => void;
  onError: (code: SpeechErrorCode) => void;
}

export interface Recognition {
  /** Stops listening and delivers the result. */
  stop: () => void;
  /** Stops listening without any further callback. */
  cancel: () => void;
}

export interface Speech extends PermissionSource {
  isAvailable: () => Promise<boolean>;
  startRecognition: (options: RecognitionOptions) => Promise<Recognition>;
}
