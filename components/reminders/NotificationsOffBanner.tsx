import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/common/Banner';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { usePermission } from '@/components/common/hooks/usePermission';
import { useServices } from '@/components/common/hooks/useServices';

/** Hidden while notifications are permitted. */
export function NotificationsOffBanner(): ReactElement | null {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { status } = usePermission(useServices().notifier);
  if (status === null || status === 'granted') return null;
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      message={t('reminders.permission.off')}
      action={{
        label: t('reminders.permission.turnOn'),
        onPress: () => navigation.navigate('NotificationPermission'),
      }}
    />
  );
}
