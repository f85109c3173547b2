import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useServices } from '@/components/common/hooks/useServices';
import { IconDisc } from '@/components/common/IconDisc';
import { QuickAction, QuickActionRow } from '@/components/common/QuickAction';
import type { DriverBalance } from '@/db/repositories/drivers';

export function DriverActions({ driver }: { driver: DriverBalance }): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { links } = useServices();
  const { runAction } = useFeedback();
  const { id: driverId, phone } = driver;

  return (
    <QuickActionRow>
      <QuickAction
        label={t('terms.expenseCategories.wages')}
        onPress={() => navigation.navigate('WagesForm', { driverId })}
      >
        <IconDisc icon="calendar-check-outline" size={52} />
      </QuickAction>
      <QuickAction
        label={t('drivers.takeCash')}
        onPress={() => navigation.navigate('DriverEntryForm', { driverId, kind: 'handover' })}
      >
        <IconDisc icon="hand-coin-outline" size={52} />
      </QuickAction>
      {driver.hasEntries && (
        <QuickAction
          label={t('statement.title')}
          onPress={() => navigation.navigate('DriverStatement', { driverId })}
        >
          <IconDisc icon="file-document-outline" size={52} />
        </QuickAction>
      )}
      {phone !== null && (
        <QuickAction label={t('common.call')} onPress={() => runAction(() => links.callPhone(phone))}>
          <IconDisc icon="phone" size={52} />
        </QuickAction>
      )}
    </QuickActionRow>
  );
}
