import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Action } from '@/components/common/action';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { PickerSheet } from '@/components/common/overlay/PickerSheet';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { SearchBox } from '@/components/common/SearchBox';
import { SectionHeader } from '@/components/common/SectionHeader';
import { EmptyState } from '@/components/common/states/EmptyState';
import { NoResultsState } from '@/components/common/states/NoResultsState';
import { ImportButtons } from '@/components/farmerImport/ImportButtons';
import { FarmerRow } from '@/components/farmers/FarmerRow';
import { useFarmerCount, useFarmerDues, useFarmerList } from '@/components/farmers/queries';
import { VillageFilter } from '@/components/farmers/VillageFilter';
import type { FarmerSort } from '@/db/repositories/farmerBalances';
import type { FarmerFilters } from '@/db/repositories/farmerFilters';

type FarmerGroup = 'all' | 'owes' | 'archived';

/** Archived farmers still appear in a search and among those who owe. */
function buildGroupFilters(group: FarmerGroup, search: string): FarmerFilters {
  if (group === 'archived') return { archived: true };
  if (group === 'owes') return { archived: null, owesOnly: true };
  return { archived: search === '' ? false : null };
}

export function FarmersScreen(): ReactElement {
  const { t, format } = useLocalizer();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const [group, setGroup] = useState<FarmerGroup>('all');
  const [village, setVillage] = useState<string | null>(null);
  const [sort, setSort] = useState<FarmerSort>('balance');
  const [isSortOpen, setIsSortOpen] = useState(false);
  const listQuery = useFarmerList({ search, village, sort, ...buildGroupFilters(group, search) });
  const { data: farmerCount = 0 } = useFarmerCount({ village, archived: null });
  const { data: archivedCount = 0 } = useFarmerCount({ village, archived: true });
  const { farmerCount: owingCount = 0, outstandingPaise = 0 } =
    useFarmerDues({ village, archived: null }).data ?? {};

  const hasFilters = search !== '' || village !== null || group !== 'all';
  const isLedgerEmpty = !hasFilters && farmerCount === 0 && listQuery.data?.length === 0;
  const addAction: Action = {
    label: t('farmers.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('FarmerForm'),
  };
  const duesHeader = (
    <View className="pb-2">
      <SectionHeader
        title={`${t('common.total')} ${format.rupees(outstandingPaise)}`}
        action={{
          label: t('reminders.collection.title'),
          onPress: () => navigation.navigate('CollectionList'),
        }}
      />
    </View>
  );

  if (isLedgerEmpty) {
    return (
      <Screen title={t('farmers.title')} avoidsKeyboard hasBackButton={false}>
        <ScrollBody>
          <EmptyState
            illustration="farmer"
            title={t('farmers.empty.title')}
            message={t('farmers.empty.message')}
            action={addAction}
          >
            <ImportButtons />
          </EmptyState>
        </ScrollBody>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('farmers.title')}
      hasBackButton={false}
      headerAction={{ icon: 'sort', label: t('farmers.sort.title'), onPress: () => setIsSortOpen(true) }}
      fab={addAction}
      hasAdBanner
    >
      <View className="gap-2.5 px-4 pb-1">
        <SearchBox placeholder={t('farmers.searchPlaceholder')} onSearch={setSearch} />
        <ChipRow>
          <Chip
            label={t('farmers.filter.all', { number: farmerCount - archivedCount })}
            isSelected={group === 'all'}
            onPress={() => setGroup('all')}
          />
          <Chip
            label={t('farmers.filter.owes', { number: owingCount })}
            isSelected={group === 'owes'}
            onPress={() => setGroup('owes')}
          />
          <VillageFilter village={village} onChange={setVillage} />
          {(archivedCount > 0 || group === 'archived') && (
            <Chip
              label={t('common.archived')}
              isSelected={group === 'archived'}
              onPress={() => setGroup('archived')}
            />
          )}
        </ChipRow>
      </View>
      <PagedList
        scrollResetKey={[search, group, village, sort].join()}
        query={listQuery}
        getKey={(farmer) => farmer.id}
        renderRow={(farmer) => <FarmerRow farmer={farmer} />}
        header={group === 'owes' && search === '' ? duesHeader : undefined}
        empty={<NoResultsState />}
        hasFab
      />
      <PickerSheet<FarmerSort>
        title={t('farmers.sort.title')}
        isOpen={isSortOpen}
        onClose={() => setIsSortOpen(false)}
        options={[
          { value: 'balance', label: t('farmers.sort.balance') },
          { value: 'oldestDue', label: t('farmers.sort.oldestDue') },
          { value: 'recent', label: t('farmers.sort.recent') },
          { value: 'name', label: t('common.name') },
        ]}
        value={sort}
        onSelect={setSort}
      />
    </Screen>
  );
}
