import { useLastBackupFileTime } from '@/components/backup/queries';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';

export function useLastBackupFileText(): string {
  const { t, format } = useLocalizer();
  const today = useToday();
  const { data: lastFileTime } = useLastBackupFileTime();
  return lastFileTime ? format.relativeDateTime(new Date(lastFileTime), today) : t('backup.file.neverMade');
}
