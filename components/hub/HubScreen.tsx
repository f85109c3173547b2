import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/components/common/hooks/useIsOnline';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { SectionHeader } from '@/components/common/SectionHeader';
import { QueryView } from '@/components/common/states/QueryView';
import { TileGrid } from '@/components/common/TileGrid';
import { buildHubGroups } from '@/components/hub/hubGroups';
import { HubTile } from '@/components/hub/HubTile';
import { useHubSummary } from '@/components/hub/queries';

export function HubScreen(): ReactElement {
  const localizer = useLocalizer();
  const isOnline = useIsOnline();
  return (
    <Screen title={localizer.t('common.tabs.hub')} hasBackButton={false}>
      <QueryView query={useHubSummary()} skeleton="tiles">
        {(summary) => (
          <ScrollBody>
            {buildHubGroups(summary, isOnline, localizer).map(({ title, tiles }) => (
              <View key={title} className="gap-2">
                <SectionHeader title={title} />
                <TileGrid>
                  {tiles.map((tile) => (
                    <HubTile key={tile.route} {...tile} />
                  ))}
                </TileGrid>
              </View>
            ))}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
