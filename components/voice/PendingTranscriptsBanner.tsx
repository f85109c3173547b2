import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/common/Banner';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { usePendingTranscripts } from '@/components/voice/queries';

/** Tells the owner on Home about spoken jobs that are not saved yet. */
export function PendingTranscriptsBanner(): ReactElement | null {
  const { t } = useLocalizer();
  const { navigate } = useNavigation();
  const count = usePendingTranscripts().data?.length ?? 0;
  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="microphone"
      title={t('voice.kept.count', { count })}
      action={{ label: t('voice.kept.review'), onPress: () => navigate('VoiceLog') }}
    />
  );
}
