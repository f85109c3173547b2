import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { UnscaledText } from '@/components/common/UnscaledText';

import type { TabRoutes } from './routes';

const TABS = {
  Home: { icon: 'home', labelKey: 'common.tabs.home' },
  Sessions: { icon: 'notebook', labelKey: 'common.tabs.sessions' },
  Farmers: { icon: 'account-group', labelKey: 'common.tabs.farmers' },
  Hub: { icon: 'view-grid', labelKey: 'common.tabs.hub' },
  Settings: { icon: 'cog', labelKey: 'common.tabs.settings' },
} as const satisfies Record<keyof TabRoutes, { icon: IconName; labelKey: string }>;

/** Five labels share the screen's width, so they follow the system's font scale only this far. */
const MAX_LABEL_SCALE = 1.15;
const LABEL_FONT_SIZE = 12;
/** The width in dp that the longest language's labels fill at `LABEL_FONT_SIZE`. */
const LABELS_WIDTH = 320;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useLocalizer();
  const { width, fontScale } = useWindowDimensions();
  const labelScale = Math.min(fontScale, width / LABELS_WIDTH, MAX_LABEL_SCALE);
  return (
    <View className="bg-background pt-2.5">
      <View
        role="tablist"
        className="flex-row rounded-t-3xl bg-navigation-background px-1"
        style={{ paddingBottom: insets.bottom + 6 }}
      >
        {state.routes.map((route, index) => {
          const { icon, labelKey } = TABS[route.name as keyof TabRoutes];
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              aria-label={t(labelKey)}
              onPress={() => navigation.navigate(route.name)}
              className="shrink grow items-center px-0.5"
            >
              <View
                className={`-mt-2.5 h-[52px] w-[52px] items-center rounded-full ${isSelected ? 'justify-center border-4 border-navigation-background bg-accent' : 'justify-end pb-0.5'}`}
              >
                <Icon name={icon} tone={isSelected ? 'neutral' : 'inverse'} />
              </View>
              <UnscaledText
                variant="tab"
                tone={isSelected ? 'accent' : 'inverse'}

                numberOfLines={1}
                adjustsFontSizeToFit
                style={{ fontSize: LABEL_FONT_SIZE * labelScale }}
              >
                {t(labelKey)}
              </UnscaledText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
