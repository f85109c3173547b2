import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { requestOtp } from '@/api/auth';
import { ApiError, hasErrorCode } from '@/api/errors';
import { CODE_LENGTH } from '@/components/account/signIn/CodeInput';
import { useCountdown } from '@/components/account/signIn/useCountdown';
import { useAccountManager } from '@/components/account/useAccountManager';
import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useServices } from '@/components/common/hooks/useServices';
import { useConfirmation } from '@/components/common/overlay/DialogProvider';

const RESEND_DELAY_SECONDS = 30;

interface CodeVerification {
  code: string;
  /** The failure of the last verification or resend. */
  error: Error | null;
  isVerifying: boolean;
  isResending: boolean;
  isLocked: boolean;
  resendSeconds: number;
  /** Verifies the code as soon as it is complete. */
  changeCode: (code: string) => void;
  verifyCode: () => void;
  resendCode: () => void;
}

export function useCodeVerification(phone: string, onSignedIn?: () => void): CodeVerification {
  const { t } = useLocalizer();
  const { crashReporter, haptics, otpReader } = useServices();
  const { showSuccess } = useFeedback();
  const accountManager = useAccountManager();
  const requestConfirmation = useConfirmation();
  const { remainingSeconds, startCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  const [error, setError] = useState<Error | null>(null);

  function confirmLedgerMove(): Promise<boolean> {
    return requestConfirmation({
      icon: 'cloud-upload-outline',
      title: t('account.move.title'),
      message: t('account.move.message'),
      confirmLabel: t('account.move.confirm'),
      cancelLabel: t('account.move.cancel'),
    });
  }

  function handleFailure(failure: Error): void {
    setError(failure);
    haptics.notifyError();
    if (!(failure instanceof ApiError)) {
      crashReporter.reportError(failure);
      return;
    }
    // After a network failure the typed code is still valid, so it stays.
    if (['code_incorrect', 'code_expired', 'code_locked'].includes(failure.code)) setCode('');
    if (failure.code === 'code_expired') startCountdown(0);
    if (failure.details.retryAfterSeconds) startCountdown(failure.details.retryAfterSeconds);
  }

  const failureHandlers = { onMutate: () => setError(null), onError: handleFailure };
  const verification = useMutation({
    ...failureHandlers,
    mutationFn: (typedCode: string) => accountManager.signIn(phone, typedCode, confirmLedgerMove),
    onSuccess: () => showSuccess(t('account.code.signedIn')),
  });
  const resend = useMutation({
    ...failureHandlers,
    mutationFn: () => requestOtp(accountManager.client, { phone }),
    onSuccess: () => {
      setCode('');
      startCountdown(RESEND_DELAY_SECONDS);
      showSuccess(t('account.code.resent'));
    },
  });

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    setError(null);
    if (nextCode.length === CODE_LENGTH) verification.mutate(nextCode, { onSuccess: onSignedIn });
  }

  // Android's SMS Retriever delivers one message, so it restarts with every resend.
  const handleSmsCode = useEffectEvent(changeCode);
  useEffect(
    () => otpReader.subscribeToCode((smsCode) => handleSmsCode(smsCode)),
    [otpReader, resend.submittedAt],
  );

  return {
    code,
    error,
    isVerifying: verification.isPending,
    isResending: resend.isPending,
    isLocked: hasErrorCode(error, 'code_locked') && remainingSeconds > 0,
    resendSeconds: remainingSeconds,
    changeCode,
    verifyCode: () => verification.mutate(code, { onSuccess: onSignedIn }),
    resendCode: () => resend.mutate(),
  };
}
