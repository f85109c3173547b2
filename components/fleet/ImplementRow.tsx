import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { ListRow } from '@/components/common/ListRow';
import { RowValue } from '@/components/common/RowValue';
import type { Implement } from '@/domain/entities';

import { ImplementDisc } from './ImplementDisc';
import { getImplementName } from './implementName';

export function ImplementRow({ implement }: { implement: Implement }): ReactElement {
  const { t, format } = useLocalizer();
  const navigation = useNavigation();
  const { id, kind, size, defaultUnit, defaultRatePaise, syncState } = implement;
  const unitName = t(`terms.units.${defaultUnit}`);
  return (
    <ListRow
      leading={<ImplementDisc kind={kind} size={52} />}
      title={getImplementName(implement, t)}
      subtitle={size}
      syncState={syncState}
      trailing={
        defaultRatePaise === null ? (
          <AppText variant="label" tone="primary">
            {t('fleet.setRate')}
          </AppText>
        ) : (
          <RowValue
            value={format.rupees(defaultRatePaise)}
            caption={
              defaultUnit === 'fixed' ? unitName : t('fleet.perUnit', { unit: unitName.toLowerCase() })
            }
          />
        )
      }
      hasChevron
      onPress={() => navigation.navigate('ImplementForm', { implementId: id })}
    />
  );
}
