import type { ReactElement } from 'react';

import { ChooseFileButton } from '@/components/backup/ChooseFileButton';
import { JobProgress } from '@/components/backup/JobProgress';
import { RejectedFileState } from '@/components/backup/RejectedFileState';
import { RestorePreview } from '@/components/backup/RestorePreview';
import { useRestore } from '@/components/backup/useRestore';
import { Button } from '@/components/common/Button';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { EmptyState } from '@/components/common/states/EmptyState';

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>): ReactElement {
  const { t } = useLocalizer();
  const { plan, rejectedFile, status, chooseFile, applyPlan } = useRestore(() =>
    navigation.popTo('Tabs', { screen: 'Home' }),
  );

  function renderFooter(): ReactElement {
    if (status) return <JobProgress status={status} />;
    if (!plan?.changes.length)
      return <ChooseFileButton hasFile={Boolean(plan ?? rejectedFile)} onPress={chooseFile} />;
    return (
      <Button
        variant="accent"
        icon="backup-restore"
        label={t('backup.restore.confirm')}
        onPress={() => applyPlan(plan)}
      />
    );
  }

  function renderBody(): ReactElement {
    if (plan) return <RestorePreview plan={plan} />;
    if (rejectedFile) return <RejectedFileState {...rejectedFile} />;
    return (
      <ScrollBody>
        <EmptyState
          illustration="ledger"
          title={t('backup.restore.heading')}
          message={t('backup.restore.message')}
        />
      </ScrollBody>
    );
  }

  return (
    <Screen title={t('backup.restore.title')} footer={renderFooter()}>
      {renderBody()}
    </Screen>
  );
}
