import type { ReactElement } from 'react';

import { CodeStep } from '@/components/account/signIn/CodeStep';
import type { ScreenProps } from '@/components/common/navigation';

const SIGN_IN_SCREEN_COUNT = 2;

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>): ReactElement {
  return <CodeStep phone={route.params.phone} onSignedIn={() => navigation.pop(SIGN_IN_SCREEN_COUNT)} />;
}
