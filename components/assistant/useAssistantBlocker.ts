import { useNavigation } from '@react-navigation/native';

import type { Action } from '@/components/common/action';
import { useIsOnline } from '@/components/common/hooks/useIsOnline';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { IconName } from '@/components/common/Icon';
import type { IllustrationName } from '@/components/common/illustrations';
import { useAppSelector } from '@/store';
import { selectIsSignedIn } from '@/store/signInSlice';

interface AssistantBlocker {
  illustration: IllustrationName;
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
}

/** Returns why the `/ai` routes cannot be called now, or `null` when they can. */
export function useAssistantBlocker(): AssistantBlocker | null {
  const { t } = useLocalizer();
  const { navigate } = useNavigation();
  const isOnline = useIsOnline();
  const isSignedIn = useAppSelector(selectIsSignedIn);

  if (!isOnline) {
    return {
      illustration: 'offline',
      icon: 'wifi-off',
      title: t('assistant.offline.title'),
      message: t('assistant.offline.message'),
    };
  }
  if (!isSignedIn) {
    return {
      illustration: 'lock',
      icon: 'lock-outline',
      title: t('assistant.signedOut.title'),
      message: t('assistant.signedOut.message'),
      action: { label: t('assistant.signedOut.action'), onPress: () => navigate('SignIn') },
    };
  }
  return null;
}
