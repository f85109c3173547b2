import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { Icon } from '@/components/common/Icon';
import { IconDisc } from '@/components/common/IconDisc';
import { SummaryCard } from '@/components/common/SummaryCard';
import { Touchable } from '@/components/common/Touchable';
import type { Profile } from '@/domain/entities';

interface ProfileCardProps {
  profile: Profile;
  onPress: () => void;
}

export function ProfileCard({
  profile: { businessName, ownerName },
  onPress,
}: ProfileCardProps): ReactElement {
  const { t } = useLocalizer();
  const title = t('settings.profile.title');
  return (
    <Touchable aria-label={title} onPress={onPress}>
      <SummaryCard className="flex-row items-center gap-3">
        {businessName ? <Avatar name={businessName} /> : <IconDisc icon="tractor" tone="success" />}
        <View className="flex-1">
          <AppText variant="title" tone="inverse">
            {businessName ?? title}
          </AppText>
          <AppText variant="caption" tone="inverse">
            {businessName ? (ownerName ?? title) : t('settings.profile.prompt')}
          </AppText>
        </View>
        <Icon name="pencil-outline" tone="inverse" />
      </SummaryCard>
    </Touchable>
  );
}
