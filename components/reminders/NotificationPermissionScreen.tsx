import type { ReactElement } from 'react';

import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useServices } from '@/components/common/hooks/useServices';
import { PermissionScreen } from '@/components/common/states/PermissionScreen';

export function NotificationPermissionScreen(): ReactElement {
  const { t } = useLocalizer();
  const { notifier } = useServices();
  return (
    <PermissionScreen
      source={notifier}
      screenTitle={t('reminders.title')}
      illustration="bell"
      title={t('reminders.permission.title')}
      message={t('reminders.permission.message')}
      benefits={[
        {
          icon: 'phone',
          title: t('reminders.permission.duesTitle'),
          description: t('reminders.permission.duesDescription'),
        },
        {
          icon: 'oil',
          title: t('reminders.permission.serviceTitle'),
          description: t('reminders.permission.serviceDescription'),
        },
      ]}
      declineLabel={t('reminders.permission.notNow')}
    />
  );
}
