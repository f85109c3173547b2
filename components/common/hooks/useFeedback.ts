import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { DiskFullError } from '@/db/errors';

import type { Action } from '../action';
import { useLocalizer } from './useLocalizer';
import { useServices } from './useServices';

const SHORT_TOAST_MILLISECONDS = 2500;
const LONG_TOAST_MILLISECONDS = 7000;

export interface Feedback {
  /** A haptic and a toast. */
  showSuccess: (message: string, action?: Action) => void;
  showError: (message: string, action?: Action) => void;
  /** Runs a write or a device call. A failure is shown and reported, and resolves as `false`. */
  runAction: (action: () => unknown, successMessage?: string) => Promise<boolean>;
}

function showToast(type: 'success' | 'error', message: string, action?: Action): void {
  const visibilityTime = action || type === 'error' ? LONG_TOAST_MILLISECONDS : SHORT_TOAST_MILLISECONDS;
  Toast.show({ type, text1: message, props: { action }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function useFeedback(): Feedback {
  const { t } = useLocalizer();
  const { haptics, crashReporter } = useServices();
  return useMemo(() => {
    const feedback: Feedback = {
      showSuccess(message, action) {
        haptics.notifySuccess();
        showToast('success', message, action);
      },
      showError(message, action) {
        haptics.notifyError();
        showToast('error', message, action);
      },
      async runAction(action, successMessage) {
        try {
          await action();
        } catch (error) {
          crashReporter.reportError(error);
          feedback.showError(t(error instanceof DiskFullError ? 'common.diskFull' : 'common.actionFailed'));
          return false;
        }
        if (successMessage) feedback.showSuccess(successMessage);
        return true;
      },
    };
    return feedback;
  }, [crashReporter, haptics, t]);
}
