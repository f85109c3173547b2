import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ArchivableList } from '@/components/common/ArchivableList';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { QueryView } from '@/components/common/states/QueryView';
import { TopTabs } from '@/components/common/TopTabs';

import { ImplementRow } from './ImplementRow';
import { NoTractorState } from './NoTractorState';
import { useImplements, useTractorOverviews } from './queries';
import { TractorCard } from './TractorCard';

const TABS = ['tractors', 'implements'] as const;

export function FleetScreen({ navigation }: ScreenProps<'Fleet'>): ReactElement {
  const { t } = useLocalizer();
  const [tab, setTab] = useState<(typeof TABS)[number]>('tractors');
  const tractorsQuery = useTractorOverviews();
  const implementsQuery = useImplements();

  const hasTractors = Boolean(tractorsQuery.data?.length);
  const addActions = {
    tractors: hasTractors
      ? { label: t('fleet.addTractor'), onPress: () => navigation.navigate('TractorForm') }
      : undefined,
    implements: { label: t('fleet.addImplement'), onPress: () => navigation.navigate('ImplementForm') },
  };

  return (
    <Screen title={t('fleet.title')} fab={addActions[tab]} hasAdBanner>
      <TopTabs
        options={TABS.map((value) => ({ value, label: t(`fleet.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'tractors' && (
        <QueryView query={tractorsQuery} skeleton="cards">
          {(tractors) => (
            <ScrollBody hasFab={hasTractors}>
              {!hasTractors && <NoTractorState />}
              <ArchivableList
                items={tractors}
                renderItem={(tractor) => <TractorCard key={tractor.id} tractor={tractor} />}
              />
            </ScrollBody>
          )}
        </QueryView>
      )}
      {tab === 'implements' && (
        <QueryView query={implementsQuery} skeleton="list">
          {(farmImplements) => (
            <ScrollBody hasFab>
              <View>
                <ArchivableList
                  items={farmImplements}
                  renderItem={(implement) => <ImplementRow key={implement.id} implement={implement} />}
                />
              </View>
            </ScrollBody>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
