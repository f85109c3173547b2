import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { MeterRow } from '@/components/common/MeterRow';
import type { ColorToken } from '@/components/common/theme';
import { ReportCard } from '@/components/reports/ReportCard';
import type { AgingBucketDues } from '@/db/reports/dues';
import { type AgingBucket, formatAgingBucket } from '@/domain/aging';
import { sumPaise } from '@/domain/money';

const BUCKET_COLORS: Record<AgingBucket, ColorToken> = {
  '0-30': 'primary',
  '31-60': 'chart-amber',
  '61-90': 'chart-orange',
  '90+': 'danger',
};

export function AgingCard({ buckets }: { buckets: AgingBucketDues[] }): ReactElement | null {
  const { t, format } = useLocalizer();
  const { navigate } = useNavigation();
  const totalPaise = sumPaise(buckets.map((bucket) => bucket.outstandingPaise));
  if (totalPaise === 0) return null;
  return (
    <ReportCard
      label={t('reports.aging')}
      value={format.rupees(totalPaise)}
      onPress={() => navigate('CollectionList')}
    >
      {buckets.map(({ bucket, outstandingPaise }) => (
        <MeterRow
          key={bucket}
          label={t('reminders.collection.ageRange', { range: formatAgingBucket(bucket) })}
          value={format.rupees(outstandingPaise)}
          fraction={outstandingPaise / totalPaise}
          color={BUCKET_COLORS[bucket]}
          onPress={() => navigate('CollectionList', { agingBucket: bucket })}
        />
      ))}
    </ReportCard>
  );
}
