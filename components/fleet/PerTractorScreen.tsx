import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ChipGroup } from '@/components/common/ChipGroup';
import { Icon } from '@/components/common/Icon';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { QueryView } from '@/components/common/states/QueryView';
import type { TractorOverview } from '@/db/reports/fleet';

import { NoTractorState } from './NoTractorState';
import { useTractorOverviews } from './queries';
import { buildTractorOptions } from './tractorOptions';

interface PerTractorScreenProps {
  title: string;
  /** Defaults to the first tractor that has a warning, and otherwise to the first active one. */
  tractorId: string | undefined;
  onSelectTractor: (tractorId: string) => void;
  hasWarning: (tractor: TractorOverview) => boolean;
  children: (tractor: TractorOverview) => ReactNode;
}

/** A screen that shows one tractor at a time, chosen from a row of chips. */
export function PerTractorScreen({
  title,
  tractorId,
  onSelectTractor,
  hasWarning,
  children,
}: PerTractorScreenProps): ReactElement {
  const tractorsQuery = useTractorOverviews();
  const tractors = tractorsQuery.data ?? [];
  const warningIds = tractors.filter(hasWarning).map(({ id }) => id);
  // Set once, so that clearing a warning does not switch to another tractor.
  const [defaultTractorId, setDefaultTractorId] = useState<string>();
  if (defaultTractorId === undefined && warningIds.length > 0) setDefaultTractorId(warningIds[0]);

  const selectedTractor =
    tractors.find(({ id }) => id === (tractorId ?? defaultTractorId)) ??
    tractors.find(({ archived }) => !archived);
  const options = buildTractorOptions(tractors, selectedTractor?.id ?? null).map((option) => ({
    ...option,
    leading: warningIds.includes(option.value) && <Icon name="alert" size={18} tone="warning" />,
  }));

  return (
    <Screen title={title} hasAdBanner>
      <QueryView query={tractorsQuery}>
        {() =>
          selectedTractor ? (
            <>
              <View className="px-4 pb-2">
                <ChipGroup options={options} value={selectedTractor.id} onChange={onSelectTractor} />
              </View>
              <View key={selectedTractor.id} className="flex-1">
                {children(selectedTractor)}
              </View>
            </>
          ) : (
            <ScrollBody>
              <NoTractorState />
            </ScrollBody>
          )
        }
      </QueryView>
    </Screen>
  );
}
