import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { useIsNarrowLayout } from '@/components/common/hooks/useIsNarrowLayout';
import { Illustration } from '@/components/common/Illustration';
import { CARD_SHADOW } from '@/components/common/theme';
import { Touchable } from '@/components/common/Touchable';
import type { HubTileContent } from '@/components/hub/hubGroups';

export function HubTile({
  route,
  illustration,
  title,
  status,
  needsAttention,
}: HubTileContent): ReactElement {
  const { navigate } = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const textClassName = isNarrow ? 'self-stretch' : 'self-stretch text-center';
  return (
    <Touchable
      onPress={() => navigate(route)}
      style={CARD_SHADOW}
      className={`grow items-center rounded-2xl border border-border bg-background py-3 ${isNarrow ? 'flex-row gap-3 px-3' : 'gap-1 px-1.5'}`}
    >
      <Illustration name={illustration} />
      <View className={isNarrow ? 'flex-1 items-start' : 'items-center self-stretch'}>
        <AppText variant="strong" className={textClassName}>
          {title}
        </AppText>
        {needsAttention ? (
          <Badge label={status} tone="warning" />
        ) : (
          <AppText variant="caption" className={textClassName}>
            {status}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
