import type { ReactElement } from 'react';

import { ChooseFileButton } from '@/components/backup/ChooseFileButton';
import { JobProgress } from '@/components/backup/JobProgress';
import { RejectedFileState } from '@/components/backup/RejectedFileState';
import { Button } from '@/components/common/Button';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { Screen } from '@/components/common/Screen';
import { ImportIntro } from '@/components/farmerImport/ImportIntro';
import { ImportPreview } from '@/components/farmerImport/ImportPreview';
import { useFarmerImport } from '@/components/farmerImport/useFarmerImport';

export function FarmerImportScreen({ navigation }: ScreenProps<'FarmerImport'>): ReactElement {
  const { t } = useLocalizer();
  const { plan, rejectedFile, status, chooseFile, changeTable, applyPlan } = useFarmerImport(() =>
    navigation.popTo('Tabs', { screen: 'Farmers' }),
  );

  function renderFooter(): ReactElement {
    if (status) return <JobProgress status={status} />;
    if (plan?.farmers.some((farmer) => !farmer.isExisting)) {
      return (
        <Button
          variant="accent"
          icon="account-multiple-plus-outline"
          label={t('farmerImport.confirm')}
          onPress={() => applyPlan(plan)}
        />
      );
    }
    return <ChooseFileButton hasFile={Boolean(plan ?? rejectedFile)} onPress={chooseFile} />;
  }

  function renderBody(): ReactElement {
    if (plan)
      return <ImportPreview plan={plan} onTableChange={(table) => changeTable(plan.fileName, table)} />;
    return rejectedFile ? <RejectedFileState {...rejectedFile} /> : <ImportIntro />;
  }

  return (
    <Screen title={t('farmerImport.title')} subtitle={plan?.fileName} footer={renderFooter()}>
      {renderBody()}
    </Screen>
  );
}
