import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { JobStatus } from '@/components/backup/useBatchJob';
import { AppText } from '@/components/common/AppText';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { ProgressBar } from '@/components/common/ProgressBar';
import { COLORS } from '@/components/common/theme';

/** Replaces a screen's footer buttons while a job runs. The native spinner keeps turning during the commit. */
export function JobProgress({ status }: { status: JobStatus }): ReactElement {
  const { t, format } = useLocalizer();
  const { phase, completedCount, totalCount } = status;
  const title = t(`backup.progress.${phase}`);
  return (
    <View accessible role="progressbar" aria-label={title} className="min-h-14 justify-center gap-2">
      <View className="flex-row items-center gap-3">
        <ActivityIndicator color={COLORS.primary} aria-hidden />
        <View className="flex-1">
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption">{t('backup.progress.keepOpen')}</AppText>
        </View>
        {completedCount > 0 && (
          <AppText variant="strong">
            {totalCount ? format.percent(completedCount / totalCount) : format.number(completedCount)}
          </AppText>
        )}
      </View>
      {totalCount !== null && completedCount > 0 && <ProgressBar fraction={completedCount / totalCount} />}
    </View>
  );
}
