import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { BackupSummary } from '@/components/account/useBackupSummary';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { useIsNarrowLayout } from '@/components/common/hooks/useIsNarrowLayout';
import { useLedgerQuery } from '@/components/common/hooks/useLedgerQuery';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import { Icon } from '@/components/common/Icon';
import { TONE_BACKGROUND_CLASSES } from '@/components/common/theme';
import { formatPhone } from '@/domain/phone';
import { useAppSelector } from '@/store';
import { countUnsyncedRecords } from '@/sync/status';

export function BackupStatusCard({ summary }: { summary: BackupSummary }): ReactElement {
  const { t, format } = useLocalizer();
  const today = useToday();
  const phone = useAppSelector((state) => state.signIn.phone);
  const lastSyncedAt = useAppSelector((state) => state.syncStatus.lastSyncedAt);
  const { data: counts } = useLedgerQuery(['unsyncedCounts'], countUnsyncedRecords);
  const isNarrow = useIsNarrowLayout();
  const { tone } = summary;

  return (
    <View className="gap-3 pb-1">
      <View
        role="status"
        className={`items-center gap-1 rounded-3xl px-4 py-5 ${TONE_BACKGROUND_CLASSES[tone]}`}
      >
        <View className="mb-1 size-[72px] items-center justify-center rounded-full bg-background">
          <Icon name={summary.icon} size={40} tone={tone} />
        </View>
        <AppText variant={isNarrow ? 'title' : 'heading'} tone={tone} className="self-stretch text-center">
          {summary.title}
        </AppText>
        <AppText tone="secondary" className="self-stretch text-center">
          {summary.message}
        </AppText>
      </View>
      <Card>
        {phone !== null && <DetailRow label={t('common.phone')} value={formatPhone(phone)} />}
        {lastSyncedAt !== null && (
          <DetailRow
            label={t('account.status.lastBackup')}
            value={format.relativeDateTime(new Date(lastSyncedAt), today)}
          />
        )}
        {counts && (
          <DetailRow label={t('account.status.unsyncedCount')} value={format.number(counts.totalCount)} />
        )}
      </Card>
    </View>
  );
}
