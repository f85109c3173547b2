import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { requestBackupEmailCode } from '@/api/backupEmail';
import { ScreenIntro } from '@/components/account/ScreenIntro';
import { useApiClient } from '@/components/account/useAccountManager';
import { describeEmailError } from '@/components/backup/describeEmailError';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { KeyboardScreen } from '@/components/common/form/KeyboardScreen';
import { TextField } from '@/components/common/form/TextField';
import { useAppForm } from '@/components/common/form/useAppForm';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';

const MAX_EMAIL_LENGTH = 254;

export function BackupEmailFormScreen(): ReactElement {
  const localizer = useLocalizer();
  const { t, language } = localizer;
  const navigation = useNavigation();
  const client = useApiClient();
  const invalidMessage = t('backup.email.invalid');
  const form = useAppForm(
    () =>
      z.object({
        email: z.string().trim().max(MAX_EMAIL_LENGTH, invalidMessage).pipe(z.email(invalidMessage)),
      }),
    { email: '' },
  );
  const codeRequest = useMutation({
    mutationFn: (email: string) => requestBackupEmailCode(client, { email, language }),
  });
  const submitForm = form.handleSubmit(({ email }) => {
    if (codeRequest.isPending) return;
    codeRequest.mutate(email, { onSuccess: () => navigation.navigate('BackupEmailCode', { email }) });
  });

  const footer = (
    <>
      {codeRequest.error && (
        <Banner tone="danger" message={describeEmailError(codeRequest.error, localizer)} />
      )}
      <Button
        variant="accent"
        label={t('backup.email.sendCode')}
        isLoading={codeRequest.isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <KeyboardScreen title={t('backup.email.title')} footer={footer}>
      <ScreenIntro
        illustration="inbox"
        title={t('backup.email.heading')}
        message={t('backup.email.message')}
      />
      <TextField
        control={form.control}
        name="email"
        label={t('backup.email.address')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
    </KeyboardScreen>
  );
}
