import type { ReactElement } from 'react';

import { PhoneStep } from '@/components/account/signIn/PhoneStep';
import type { ScreenProps } from '@/components/common/navigation';

export function OnboardingSignInScreen({ navigation }: ScreenProps<'OnboardingSignIn'>): ReactElement {
  return (
    <PhoneStep
      onCodeSent={(phone) => navigation.navigate('OnboardingCode', { phone })}
      onContinueOffline={() => navigation.navigate('BusinessSetup')}
    />
  );
}
