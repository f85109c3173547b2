import type { ReactElement } from 'react';

import { CodeStep } from '@/components/account/signIn/CodeStep';
import type { ScreenProps } from '@/components/common/navigation';

/** Once signed in, the navigator replaces this screen with `FirstDownload`. */
export function OnboardingCodeScreen({ route }: ScreenProps<'OnboardingCode'>): ReactElement {
  return <CodeStep phone={route.params.phone} />;
}
