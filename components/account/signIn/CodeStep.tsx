import type { ReactElement } from 'react';

import { hasErrorCode } from '@/api/errors';
import { describeApiError } from '@/components/account/describeApiError';
import { CODE_LENGTH, CodeInput } from '@/components/account/signIn/CodeInput';
import { ScreenIntro } from '@/components/account/ScreenIntro';
import { useCodeVerification } from '@/components/account/signIn/useCodeVerification';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { KeyboardScreen } from '@/components/common/form/KeyboardScreen';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { formatPhone } from '@/domain/phone';

interface CodeStepProps {
  phone: string;
  /** Not called when signing in opened another file, which resets the navigator. */
  onSignedIn?: () => void;
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** The second step of signing in, in onboarding and later. */
export function CodeStep({ phone, onSignedIn }: CodeStepProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { code, error, resendSeconds, ...verification } = useCodeVerification(phone, onSignedIn);

  return (
    <KeyboardScreen
      title={t('account.code.title')}
      footer={
        <>
          {error && <Banner tone="danger" message={describeApiError(error, localizer)} />}
          <Button
            variant="accent"
            label={t('common.continue')}
            isDisabled={code.length < CODE_LENGTH}
            isLoading={verification.isVerifying}
            onPress={verification.verifyCode}
          />
        </>
      }
    >
      <ScreenIntro
        illustration={verification.isLocked ? 'lock' : 'phone'}
        title={formatPhone(phone)}
        message={t('account.code.message')}
      />
      <CodeInput
        code={code}
        hasError={hasErrorCode(error, 'code_incorrect')}
        isDisabled={verification.isLocked}
        onChange={verification.changeCode}
      />
      {resendSeconds > 0 ? (
        <AppText tone="secondary" className="py-3 text-center">
          {t('account.code.resendIn', { time: formatCountdown(resendSeconds) })}
        </AppText>
      ) : (
        <Button
          variant="outline"
          icon="message-text-outline"
          label={t('account.code.resend')}
          isLoading={verification.isResending}
          onPress={verification.resendCode}
        />
      )}
    </KeyboardScreen>
  );
}
