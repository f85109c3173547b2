import type { PermissionStatus } from '@/services/permission';
import type { SpeechErrorCode } from '@/services/speech/Speech';
import { createEmitter } from '@/services/subscription';

/** The simulated phone. The control panel and the browser tests change it through `updatePreviewState`. */
export interface PreviewState {
  /** An ISO timestamp that stops the clock, or `null` for the real time. */
  now: string | null;
  isOnline: boolean;
  /** The system's text size: 1.3 is 130%. */
  fontScale: number;
  /** The status of the camera, microphone, contacts and notification permissions. */
  permission: PermissionStatus;
  isSpeechAvailable: boolean;
  speechTranscript: string;
  speechError: SpeechErrorCode | null;
  isDiskFull: boolean;
  /** Opening a database fails. */
  hasOpenFault: boolean;
  /** Every SELECT fails. */
  hasReadFault: boolean;
  /** No query result reaches its screen, which keeps its skeleton. */
  areQueriesStalled: boolean;
}

export const previewState: PreviewState = {
  now: null,
  isOnline: true,
  fontScale: 1,
  permission: 'granted',
  isSpeechAvailable: true,
  speechTranscript: 'Ramesh rotavator 3 acre 1200',
  speechError: null,
  isDiskFull: false,
  hasOpenFault: false,
  hasReadFault: false,
  areQueriesStalled: false,
};

export const previewStateChanges = createEmitter<Partial<PreviewState>>();

export function updatePreviewState(changes: Partial<PreviewState>): void {
  Object.assign(previewState, changes);
  previewStateChanges.emit(changes);
}
