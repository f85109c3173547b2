import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { requestOtp } from '@/api/auth';
import { describeApiError } from '@/components/account/describeApiError';
import { PhoneNumberBox, type TypedPhone } from '@/components/account/signIn/PhoneNumberBox';
import { ScreenIntro } from '@/components/account/ScreenIntro';
import { useApiClient } from '@/components/account/useAccountManager';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { KeyboardScreen } from '@/components/common/form/KeyboardScreen';
import { useAppForm } from '@/components/common/form/useAppForm';
import { useIsOnline } from '@/components/common/hooks/useIsOnline';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useAppSelector } from '@/store';

const INDIA_CALLING_CODE = '91';

interface PhoneStepProps {
  onCodeSent: (phone: string) => void;
  onContinueOffline: () => void;
}

/** A pasted or autofilled number can already hold its calling code. */
function joinPhoneParts({ callingCode, text }: TypedPhone): string {
  return text.includes('+') ? text : `+${callingCode}${text}`;
}

/** The first step of signing in, in onboarding and later. */
export function PhoneStep({ onCodeSent, onContinueOffline }: PhoneStepProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const client = useApiClient();
  const isOnline = useIsOnline();
  const signIn = useAppSelector((state) => state.signIn);
  const isExpired = signIn.status === 'expired';

  const form = useAppForm(
    (fields) => z.object({ phone: z.custom<TypedPhone>().transform(joinPhoneParts).pipe(fields.phone()) }),
    {
      phone: {
        callingCode: INDIA_CALLING_CODE,
        text: signIn.phone?.replace(`+${INDIA_CALLING_CODE}`, '') ?? '',
      },
    },
  );
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'phone' });
  const request = useMutation({ mutationFn: (phone: string) => requestOtp(client, { phone }) });
  const sendCode = form.handleSubmit(({ phone }) => {
    Keyboard.dismiss();
    request.mutate(phone, { onSuccess: () => onCodeSent(phone) });
  });

  function continueOffline(): void {
    // A slow request that succeeds later must not open the code step.
    request.reset();
    onContinueOffline();
  }

  return (
    <KeyboardScreen
      title={t('account.signIn.title')}
      footer={
        <>
          {request.isError && <Banner tone="danger" message={describeApiError(request.error, localizer)} />}
          <Button
            variant="accent"
            label={t('account.signIn.sendCode')}
            isLoading={request.isPending}
            onPress={sendCode}
          />
          <Button variant="outline" label={t('account.signIn.continueOffline')} onPress={continueOffline} />
        </>
      }
    >
      <ScreenIntro
        illustration={isExpired ? 'lock' : 'cloud'}
        title={t(isExpired ? 'account.states.signInNeeded.title' : 'account.signIn.heading')}
        message={t(isExpired ? 'account.states.signInNeeded.message' : 'account.signIn.message')}
      />
      <PhoneNumberBox
        value={value}
        errorMessage={fieldState.error?.message}
        onChange={onChange}
        onSubmit={sendCode}
      />
      {!request.isError && !isOnline && <Banner icon="wifi-off" message={t('account.signIn.offline')} />}
    </KeyboardScreen>
  );
}
