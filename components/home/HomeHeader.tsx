import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SyncStatusLine } from '@/components/account/SyncStatusLine';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { useIsNarrowLayout } from '@/components/common/hooks/useIsNarrowLayout';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { IconButton } from '@/components/common/IconButton';
import { IconDisc } from '@/components/common/IconDisc';

export function HomeHeader({ businessName }: { businessName: string | null }): ReactElement {
  const { t } = useLocalizer();
  const { navigate } = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const avatar = businessName ? <Avatar name={businessName} /> : <IconDisc icon="tractor" tone="success" />;
  return (
    <View className="min-h-16 flex-row items-center gap-3 px-4 py-2">
      {!isNarrow && avatar}
      <View className="flex-1">
        <SyncStatusLine>
          <AppText variant="title" numberOfLines={1}>
            {businessName ?? t('common.appName')}
          </AppText>
        </SyncStatusLine>
      </View>
      <IconButton icon="magnify" label={t('common.search')} onPress={() => navigate('Search')} />
    </View>
  );
}
