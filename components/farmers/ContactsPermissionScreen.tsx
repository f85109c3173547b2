import type { ReactElement } from 'react';

import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useServices } from '@/components/common/hooks/useServices';
import { PermissionScreen } from '@/components/common/states/PermissionScreen';

export function ContactsPermissionScreen(): ReactElement {
  const { t } = useLocalizer();
  const { contacts } = useServices();
  return (
    <PermissionScreen
      source={contacts}
      screenTitle={t('farmers.add')}
      illustration="contacts"
      title={t('farmers.contacts.title')}
      message={t('farmers.contacts.message')}
      benefits={[
        {
          icon: 'shield-check-outline',
          title: t('farmers.contacts.privacyTitle'),
          description: t('farmers.contacts.privacyDescription'),
        },
      ]}
      declineLabel={t('farmers.contacts.typeInstead')}
    />
  );
}
