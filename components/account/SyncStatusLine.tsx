import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useBackupSummary } from '@/components/account/useBackupSummary';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';

/** Opens the backup status. `children`, such as the business name, sit above the line and share its 48 dp target. */
export function SyncStatusLine({ children }: PropsWithChildren): ReactElement {
  const navigation = useNavigation();
  const summary = useBackupSummary();
  const needsAttention = summary?.tone === 'warning' || summary?.tone === 'danger';

  return (
    <Touchable onPress={() => navigation.navigate('SyncStatus')} className="justify-center">
      {children}
      <View className="min-h-5 flex-row items-center gap-1">
        {summary && <Icon name={summary.icon} size={16} tone={summary.tone} />}
        <AppText variant="caption" tone={needsAttention ? summary.tone : 'secondary'} className="shrink">
          {summary?.title}
        </AppText>
      </View>
    </Touchable>
  );
}
