import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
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
  return (
    <Touchable
      onPress={() => navigate(route)}
      style={CARD_SHADOW}
      className="grow items-center rounded-2xl border border-border bg-background px-1.5 py-3"
    >
      <Illustration name={illustration} />
      <AppText variant="strong" className="mt-1 self-stretch text-center">
        {title}
      </AppText>
      {needsAttention ? (
        <Badge label={status} tone="warning" />
      ) : (
        <AppText variant="caption" className="self-stretch text-center">
          {status}
        </AppText>
      )}
    </Touchable>
  );
}
