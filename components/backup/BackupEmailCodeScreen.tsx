import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { requestBackupEmailCode, verifyBackupEmailCode } from '@/api/backupEmail';
import { hasErrorCode } from '@/api/errors';
import { ScreenIntro } from '@/components/account/ScreenIntro';
import { CODE_LENGTH, CodeInput } from '@/components/account/signIn/CodeInput';
import { useApiClient } from '@/components/account/useAccountManager';
import { describeEmailError } from '@/components/backup/describeEmailError';
import { BACKUP_EMAIL_QUERY_KEY } from '@/components/backup/queries';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { KeyboardScreen } from '@/components/common/form/KeyboardScreen';
import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';

export function BackupEmailCodeScreen({ navigation, route }: ScreenProps<'BackupEmailCode'>): ReactElement {
  const { email } = route.params;
  const localizer = useLocalizer();
  const { t, language } = localizer;
  const { showSuccess, showError } = useFeedback();
  const client = useApiClient();
  const queryClient = useQueryClient();
  const [code, setCode] = useState('');

  const verification = useMutation({
    mutationFn: (typedCode: string) => verifyBackupEmailCode(client, { code: typedCode, language }),
    onError: (error) => {
      if (hasErrorCode(error, 'code_incorrect')) setCode('');
    },
    onSuccess: (status) => {
      queryClient.setQueryData(BACKUP_EMAIL_QUERY_KEY, status);
      showSuccess(t('backup.email.isOn'));
    },
  });
  const resend = useMutation({
    mutationFn: () => requestBackupEmailCode(client, { email, language }),
    onError: (error) => showError(describeEmailError(error, localizer)),
    onSuccess: () => {
      setCode('');
      verification.reset();
      showSuccess(t('account.code.resent'));
    },
  });

  function verifyCode(typedCode: string): void {
    verification.mutate(typedCode, { onSuccess: () => navigation.popTo('BackupEmail') });
  }

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) verifyCode(nextCode);
    else verification.reset();
  }

  const footer = (
    <>
      {verification.error && (
        <Banner tone="danger" message={describeEmailError(verification.error, localizer)} />
      )}
      <Button
        variant="accent"
        label={t('common.continue')}
        isLoading={verification.isPending}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => verifyCode(code)}
      />
    </>
  );

  return (
    <KeyboardScreen title={t('account.code.title')} footer={footer}>
      <ScreenIntro illustration="inbox" title={email} message={t('backup.email.codeMessage')} />
      <CodeInput
        code={code}
        hasError={hasErrorCode(verification.error, 'code_incorrect')}
        isDisabled={resend.isPending}
        onChange={changeCode}
      />
      <Button
        variant="outline"
        icon="email-outline"
        label={t('account.code.resend')}
        isLoading={resend.isPending}
        onPress={resend.mutate}
      />
    </KeyboardScreen>
  );
}
