import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useIsBackupOverdue } from '@/components/backup/queries';
import { Banner } from '@/components/common/Banner';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';

/** Opens the backup file screen, which works without an account and without signal. */
export function BackupPrompt(): ReactElement | null {
  const { t } = useLocalizer();
  const { navigate } = useNavigation();
  if (!useIsBackupOverdue()) return null;
  return (
    <Banner
      tone="warning"
      icon="shield-alert-outline"
      title={t('backup.prompt.title')}
      message={t('backup.prompt.message')}
      action={{ label: t('account.status.backUpNow'), onPress: () => navigate('BackupFile') }}
    />
  );
}
