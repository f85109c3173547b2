import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { DiskFullError } from '@/db/errors';

import type { Action } from '../action';
import { useFeedback } from '../hooks/useFeedback';
import { useLocalizer } from '../hooks/useLocalizer';
import { useServices } from '../hooks/useServices';
import type { AppForm } from './useAppForm';
import { useDiscardGuard } from './useDiscardGuard';

export interface SaveResult {
  /** The toast. Defaults to "Saved"; `null` shows none. */
  message?: string | null;
  toastAction?: Action;
  /** Leaves the screen. Defaults to going back. */
  leaveScreen?: () => void;
  /** Keeps the form open for another entry; the handler resets its values. */
  staysOpen?: boolean;
}

/** Writes `output`. It throws when the write fails, and returns `null` when it saved nothing. */
export type SaveHandler<Output> = (output: Output) => SaveResult | null | Promise<SaveResult | null>;

interface FormSubmission<Output> {
  submitForm: (onSave: SaveHandler<Output>) => Promise<void>;
  /** Leaves without the discard question. */
  finishForm: (leaveScreen?: () => void) => void;
  /** Why the last submission saved nothing. The fields keep what was typed. */
  failureMessage: string | null;
}

/** The one save path: it validates, saves once per double tap, confirms, and guards unsaved changes. */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: AppForm<Values, Output>,
  hasUnsavedPrefill = false,
): FormSubmission<Output> {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { crashReporter, haptics } = useServices();
  const { showSuccess } = useFeedback();
  const { isDirty, errors } = useFormState({ control: form.control });
  const [writeErrorMessage, setWriteErrorMessage] = useState<string | null>(null);
  const isSubmittingRef = useRef(false);
  const isFinishedRef = useRef(false);

  useDiscardGuard(isDirty || hasUnsavedPrefill, isFinishedRef);
  useFocusEffect(
    useCallback(() => {
      isFinishedRef.current = false;
    }, []),
  );

  function finishForm(leaveScreen: () => void = navigation.goBack): void {
    isFinishedRef.current = true;
    Keyboard.dismiss();
    leaveScreen();
  }

  function completeSave({
    message = t('common.saved'),
    toastAction,
    leaveScreen,
    staysOpen,
  }: SaveResult): void {
    if (message !== null) showSuccess(message, toastAction);
    if (!staysOpen) finishForm(leaveScreen);
  }

  async function submitForm(onSave: SaveHandler<Output>): Promise<void> {
    if (isSubmittingRef.current || isFinishedRef.current) return;
    isSubmittingRef.current = true;
    setWriteErrorMessage(null);
    try {
      await form.handleSubmit(
        async (output) => {
          const result = await onSave(output);
          if (result) completeSave(result);
        },
        () => haptics.notifyError(),
      )();
    } catch (error) {
      crashReporter.reportError(error);
      haptics.notifyError();
      setWriteErrorMessage(t(error instanceof DiskFullError ? 'common.diskFull' : 'common.saveFailed'));
    } finally {
      isSubmittingRef.current = false;
    }
  }

  // A field's own error can be scrolled out of view.
  const validationMessage = Object.keys(errors).length > 0 ? t('validation.summary') : null;
  return { submitForm, finishForm, failureMessage: writeErrorMessage ?? validationMessage };
}
