import type { ReactElement } from 'react';

import { PhoneStep } from '@/components/account/signIn/PhoneStep';
import type { ScreenProps } from '@/components/common/navigation';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  return (
    <PhoneStep
      onCodeSent={(phone) => navigation.navigate('SignInCode', { phone })}
      onContinueOffline={navigation.goBack}
    />
  );
}
