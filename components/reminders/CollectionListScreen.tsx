import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ChipRow } from '@/components/common/ChipRow';
import { FilterChip } from '@/components/common/FilterChip';
import { FittedText } from '@/components/common/FittedText';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/states/EmptyState';
import { NoResultsState } from '@/components/common/states/NoResultsState';
import { SummaryCard } from '@/components/common/SummaryCard';
import { useFarmerDues, useFarmerList } from '@/components/farmers/queries';
import { VillageFilter } from '@/components/farmers/VillageFilter';
import { CollectionRow } from '@/components/reminders/CollectionRow';
import type { FarmerFilters } from '@/db/repositories/farmerFilters';
import { AGING_BUCKETS, formatAgingBucket } from '@/domain/aging';

function CollectionSummary({ filters }: { filters: FarmerFilters }): ReactElement | null {
  const { t, format } = useLocalizer();
  const { data: dues } = useFarmerDues(filters);
  if (!dues?.farmerCount) return null;
  return (
    <SummaryCard className="mb-1">
      <AppText tone="inverse">{t('reminders.collection.summary', { count: dues.farmerCount })}</AppText>
      <FittedText variant="display" tone="inverse">
        {format.rupees(dues.outstandingPaise)}
      </FittedText>
    </SummaryCard>
  );
}

export function CollectionListScreen({ route }: ScreenProps<'CollectionList'>): ReactElement {
  const { t } = useLocalizer();
  const [village, setVillage] = useState<string | null>(null);
  const [agingBucket, setAgingBucket] = useState(route.params?.agingBucket ?? null);
  const filters = { village, agingBucket, owesOnly: true, archived: null };
  const listQuery = useFarmerList({ ...filters, sort: 'village' });
  const hasFilters = village !== null || agingBucket !== null;
  const ageOptions = AGING_BUCKETS.map((bucket) => ({
    value: bucket,
    label: t('reminders.collection.ageRange', { range: formatAgingBucket(bucket) }),
  }));

  return (
    <Screen title={t('reminders.collection.title')} hasAdBanner>
      {(hasFilters || listQuery.data?.length !== 0) && (
        <View className="px-4 pb-3">
          <ChipRow>
            <VillageFilter village={village} onChange={setVillage} />
            <FilterChip
              label={t('reminders.collection.age')}
              options={ageOptions}
              value={agingBucket}
              onChange={setAgingBucket}
            />
          </ChipRow>
        </View>
      )}
      <PagedList
        scrollResetKey={[village, agingBucket].join()}
        query={listQuery}
        getKey={(farmer) => farmer.id}
        getSectionTitle={({ village }) =>
          village ? `${t('common.village')}: ${village}` : t('reminders.collection.noVillage')
        }
        renderRow={(farmer) => <CollectionRow farmer={farmer} />}
        header={<CollectionSummary filters={filters} />}
        empty={
          hasFilters ? (
            <NoResultsState />
          ) : (
            <EmptyState
              illustration="check"
              title={t('reminders.collection.emptyTitle')}
              message={t('reminders.collection.emptyMessage')}
            />
          )
        }
        skeleton="detail"
      />
    </Screen>
  );
}
