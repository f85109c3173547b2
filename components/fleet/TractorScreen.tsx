import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { Screen } from '@/components/common/Screen';
import { QueryView } from '@/components/common/states/QueryView';
import { updateRecord } from '@/db/records';

import { describeTractor } from './describeTractor';
import { useTractorReport } from './queries';
import { TractorDetails } from './TractorDetails';

export function TractorScreen({ navigation, route }: ScreenProps<'Tractor'>): ReactElement {
  const { tractorId } = route.params;
  const { t } = useLocalizer();
  const ledger = useLedger();
  const { runAction } = useFeedback();
  const reportQuery = useTractorReport(tractorId);
  const tractor = reportQuery.data?.tractor;

  function unarchiveTractor(): void {
    void runAction(
      () => updateRecord(ledger, 'tractor', tractorId, { archived: false }),
      t('common.restored'),
    );
  }

  const mainButton = tractor?.archived ? (
    <Button label={t('common.unarchive')} icon="archive-arrow-up-outline" onPress={unarchiveTractor} />
  ) : (
    <Button
      variant="accent"
      icon="plus"
      label={t('fuel.addFill')}
      onPress={() => navigation.navigate('FuelFillForm', { tractorId })}
    />
  );

  return (
    <Screen
      title={tractor?.name ?? t('common.tractor')}
      subtitle={tractor && describeTractor(tractor, t)}
      headerAction={
        tractor && {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: () => navigation.navigate('TractorForm', { tractorId }),
        }
      }
      footer={tractor && mainButton}
    >
      <QueryView query={reportQuery} skeleton="cards">
        {(report) => <TractorDetails {...report} />}
      </QueryView>
    </Screen>
  );
}
