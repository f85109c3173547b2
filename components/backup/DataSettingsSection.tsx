import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsBackupEmailOffered } from '@/components/backup/queries';
import { useLastBackupFileText } from '@/components/backup/useLastBackupFileText';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { MenuRow } from '@/components/common/MenuRow';
import { SectionHeader } from '@/components/common/SectionHeader';

export function DataSettingsSection(): ReactElement {
  const { t } = useLocalizer();
  const { navigate } = useNavigation();
  const lastFileText = useLastBackupFileText();
  const isEmailOffered = useIsBackupEmailOffered();
  return (
    <View>
      <SectionHeader title={t('backup.section')} />
      <MenuRow
        icon="content-save-outline"
        title={t('backup.file.title')}
        subtitle={lastFileText}
        onPress={() => navigate('BackupFile')}
      />
      {isEmailOffered && (
        <MenuRow
          icon="email-outline"
          title={t('backup.email.title')}
          onPress={() => navigate('BackupEmail')}
        />
      )}
      <MenuRow icon="backup-restore" title={t('backup.restore.title')} onPress={() => navigate('Restore')} />
      <MenuRow
        icon="notebook-edit-outline"
        title={t('farmerImport.notebook.title')}
        subtitle={t('farmerImport.notebook.subtitle')}
        onPress={() => navigate('NotebookEntry')}
      />
      <MenuRow
        icon="table-arrow-left"
        title={t('farmerImport.title')}
        subtitle={t('farmerImport.heading')}
        onPress={() => navigate('FarmerImport')}
      />
      <MenuRow
        icon="table-arrow-right"
        title={t('backup.export.title')}
        subtitle={t('backup.export.subtitle')}
        onPress={() => navigate('CsvExport')}
      />
      <MenuRow
        icon="delete-restore"
        title={t('backup.deleted.title')}
        onPress={() => navigate('RecentlyDeleted')}
      />
    </View>
  );
}
