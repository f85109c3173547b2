import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { IconDisc } from '@/components/common/IconDisc';
import { ListRow } from '@/components/common/ListRow';

const BENEFITS = [
  { name: 'newPhone', icon: 'cellphone-check' },
  { name: 'family', icon: 'account-multiple-outline' },
] as const;

export function BackupBenefits(): ReactElement {
  const { t } = useLocalizer();
  return (
    <View>
      {BENEFITS.map(({ name, icon }) => (
        <ListRow
          key={name}
          leading={<IconDisc icon={icon} tone="success" />}
          title={t(`account.benefits.${name}.title`)}
          subtitle={t(`account.benefits.${name}.message`)}
          hasDivider={false}
        />
      ))}
    </View>
  );
}
