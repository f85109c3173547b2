import { BackupEmailCodeScreen } from '@/components/backup/BackupEmailCodeScreen';
import { BackupEmailFormScreen } from '@/components/backup/BackupEmailFormScreen';
import { BackupEmailScreen } from '@/components/backup/BackupEmailScreen';
import { BackupFileScreen } from '@/components/backup/BackupFileScreen';
import { CsvExportScreen } from '@/components/backup/CsvExportScreen';
import { RecentlyDeletedScreen } from '@/components/backup/RecentlyDeletedScreen';
import { RestoreScreen } from '@/components/backup/RestoreScreen';
import type { ScreenMap } from '@/components/common/navigation';

export type BackupRoutes = {
  BackupFile: undefined;
  Restore: undefined;
  CsvExport: undefined;
  RecentlyDeleted: undefined;
  BackupEmail: undefined;
  BackupEmailForm: undefined;
  BackupEmailCode: { email: string };
};

export const BACKUP_SCREENS: ScreenMap<BackupRoutes> = {
  BackupFile: () => BackupFileScreen,
  Restore: () => RestoreScreen,
  CsvExport: () => CsvExportScreen,
  RecentlyDeleted: () => RecentlyDeletedScreen,
  BackupEmail: () => BackupEmailScreen,
  BackupEmailForm: () => BackupEmailFormScreen,
  BackupEmailCode: () => BackupEmailCodeScreen,
};
