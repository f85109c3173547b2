import { previewState, previewStateChanges, updatePreviewState } from '@/dev/preview/state';
import type { AppLifecycle } from '@/services/appLifecycle/AppLifecycle';
import type { Clock } from '@/services/clock/Clock';
import type { Network } from '@/services/network/Network';
import type { PermissionSource } from '@/services/permission';
import type { Speech } from '@/services/speech/Speech';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

export const previewClock: Clock = { getNow: () => new Date(previewState.now ?? Date.now()) };

export const previewNetwork: Network = {
  isOnline: () => previewState.isOnline,
  subscribe: (listener) =>
    previewStateChanges.subscribe(({ isOnline }) => {
      if (isOnline !== undefined) listener(isOnline);
    }),
};

/** On a phone, a permission changes and time passes while the app is in the background. */
export const previewAppLifecycle: AppLifecycle = {
  subscribeToForeground: (listener) =>
    previewStateChanges.subscribe(({ permission, now }) => {
      if (permission || now) listener();
    }),
  // A browser keeps running timers in a hidden tab, so the preview has no background state.
  subscribeToBackground: () => () => undefined,
};

export const previewPermission: PermissionSource = {
  getPermission: async () => previewState.permission,
  requestPermission: async () => {
    if (previewState.permission === 'undetermined') updatePreviewState({ permission: 'granted' });
    return previewState.permission;
  },
};

export const previewSpeech: Speech = {
  ...previewPermission,
  isAvailable: async () => previewState.isSpeechAvailable,
  startRecognition: async ({ onTranscript, onFinish, onError }) => {
    const { speechTranscript, speechError } = previewState;
    if (!speechError) onTranscript(speechTranscript);
    return {
      stop: () => (speechError ? onError(speechError) : onFinish(speechTranscript)),
      cancel: () => undefined,
    };
  },
};

export const previewStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};
