import { type ReactElement, useState } from 'react';

import { ConflictChoice } from '@/components/account/ConflictChoice';
import { type DescribedConflict, type DescribedVersion, useConflict } from '@/components/account/queries';
import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/states/EmptyState';
import { QueryView } from '@/components/common/states/QueryView';
import { findConflict } from '@/sync/conflicts';
import { keepVersion } from '@/sync/conflictVersions';

export function ConflictScreen({ navigation, route }: ScreenProps<'Conflict'>): ReactElement {
  const { recordId } = route.params;
  const { t } = useLocalizer();
  const { runAction } = useFeedback();
  const ledger = useLedger();
  const conflictQuery = useConflict(recordId);
  // The query returns `null` after the choice, so this copy is rendered during the closing transition.
  const [resolvedConflict, setResolvedConflict] = useState<DescribedConflict | null>(null);

  async function saveChoice(conflict: DescribedConflict, version: DescribedVersion): Promise<void> {
    // The second tap of a double tap finds the conflict already resolved.
    if (!findConflict(ledger, recordId)) return;
    if (await runAction(() => keepVersion(ledger, conflict, version), t('common.saved'))) {
      setResolvedConflict(conflict);
      navigation.goBack();
    }
  }

  function renderChoice(conflict: DescribedConflict): ReactElement {
    return <ConflictChoice conflict={conflict} onKeep={(version) => saveChoice(conflict, version)} />;
  }

  // A pull that makes the versions equal ends the conflict, and the record still exists.
  const noConflictState = (
    <EmptyState
      illustration="cloud"
      title={t('account.conflict.resolvedTitle')}
      message={t('account.conflict.resolvedMessage')}
      action={{ label: t('common.close'), onPress: navigation.goBack }}
    />
  );
  const shownConflict = resolvedConflict ?? conflictQuery.data;
  return (
    <Screen title={t('account.conflict.title')}>
      {shownConflict ? (
        renderChoice(shownConflict)
      ) : (
        <QueryView query={conflictQuery} notFound={noConflictState}>
          {renderChoice}
        </QueryView>
      )}
    </Screen>
  );
}
