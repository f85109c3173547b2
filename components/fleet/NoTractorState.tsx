import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { EmptyState } from '@/components/common/states/EmptyState';

export function NoTractorState(): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="tractor"
      title={t('fleet.empty.title')}
      message={t('fleet.empty.message')}
      action={{
        label: t('fleet.addTractor'),
        icon: 'plus',
        onPress: () => navigation.navigate('TractorForm'),
      }}
    />
  );
}
