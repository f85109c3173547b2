import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { IconDisc } from '@/components/common/IconDisc';
import { ListRow } from '@/components/common/ListRow';
import { RowValue } from '@/components/common/RowValue';
import type { ServiceDetails } from '@/db/repositories/serviceRecords';

export function ServiceRow({ service }: { service: ServiceDetails }): ReactElement {
  const { t, format } = useLocalizer();
  const navigation = useNavigation();
  const { id, taskId, date, hourMeter, costPaise, syncState } = service;
  return (
    <ListRow
      leading={<IconDisc icon="check" tone="success" size={40} />}
      title={format.date(date)}
      subtitle={hourMeter && t('fuel.row.meter', { hours: format.hours(hourMeter) })}
      trailing={costPaise !== null && <RowValue value={format.rupees(costPaise)} />}
      syncState={syncState}
      hasChevron
      onPress={() => navigation.navigate('ServiceForm', { taskId, serviceId: id })}
    />
  );
}
