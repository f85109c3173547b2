import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { Action } from '@/components/common/action';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { usePermission } from '@/components/common/hooks/usePermission';
import { useServices } from '@/components/common/hooks/useServices';
import type { ScreenProps } from '@/components/common/navigation';
import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/states/EmptyState';
import { PermissionView } from '@/components/common/states/PermissionView';
import { Skeleton } from '@/components/common/states/Skeleton';
import { VoiceRecorder } from '@/components/voice/VoiceRecorder';

export function VoiceLogScreen({ route, navigation }: ScreenProps<'VoiceLog'>): ReactElement {
  const { t } = useLocalizer();
  const { speech } = useServices();
  const permission = usePermission(speech);
  const availabilityQuery = useQuery({
    queryKey: ['isSpeechAvailable'],
    queryFn: () => speech.isAvailable(),
  });
  const farmerId = route.params?.farmerId ?? undefined;
  const typeAction: Action = {
    label: t('assistant.typeInstead'),
    onPress: () => navigation.replace('SessionForm', { farmerId }),
  };

  function renderBody(): ReactElement {
    if (availabilityQuery.isPending) return <Skeleton layout="cards" />;
    if (!availabilityQuery.data)
      return <EmptyState illustration="microphone" title={t('voice.unavailable')} action={typeAction} />;
    if (permission.status === null) return <Skeleton layout="cards" />;
    if (permission.status === 'granted')
      return <VoiceRecorder defaultFarmerId={farmerId} typeAction={typeAction} />;
    return (
      <PermissionView
        permission={permission}
        illustration="microphone"
        title={t(permission.status === 'denied' ? 'voice.permission.deniedTitle' : 'voice.permission.title')}
        message={t('voice.permission.message')}
        benefits={[
          { icon: 'account-voice', title: t('voice.status'), description: t('voice.example') },
          {
            icon: 'shield-check-outline',
            title: t('assistant.youCheck.title'),
            description: t('assistant.youCheck.description'),
          },
        ]}
        alternative={typeAction}
      />
    );
  }

  return <Screen title={t('voice.title')}>{renderBody()}</Screen>;
}
