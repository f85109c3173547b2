import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { DescribedIssue } from '@/components/account/queries';
import { useRecordEditor } from '@/components/account/records/useRecordEditor';
import { AppText } from '@/components/common/AppText';
import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { IconButton } from '@/components/common/IconButton';
import { IconDisc } from '@/components/common/IconDisc';
import { ListRow } from '@/components/common/ListRow';
import type { Localizer } from '@/i18n/localizer';
import { retryRejectedRecord } from '@/sync/rejections';

function describeReason({ rejectedFieldPath, description }: DescribedIssue, { t }: Localizer): string {
  if (rejectedFieldPath === null) return t('account.conflict.changedTwice');
  const field = description.fields.find(({ key }) => rejectedFieldPath === `payload.${key}`);
  return field ? t('account.status.checkField', { field: field.label }) : t('account.status.checkEntry');
}

/** A conflict opens the choice between its versions. A rejected record opens its form, or can be sent again. */
export function SyncIssueRow({ issue }: { issue: DescribedIssue }): ReactElement {
  const localizer = useLocalizer();
  const navigation = useNavigation();
  const ledger = useLedger();
  const { runAction } = useFeedback();
  const openRecordEditor = useRecordEditor();
  const { record, description } = issue;
  const isConflict = issue.rejectedFieldPath === null;
  const tone = isConflict ? 'warning' : 'danger';

  const retryButton = (
    <IconButton
      icon="refresh"
      label={localizer.t('common.retry')}
      onPress={() => runAction(() => retryRejectedRecord(ledger, record.entityType, record.id))}
    />
  );

  return (
    <ListRow
      leading={<IconDisc icon={description.icon} tone={tone} />}
      title={description.title}
      subtitle={
        <>
          {`${description.subtitle}\n`}
          <AppText variant="label" tone={tone}>
            {describeReason(issue, localizer)}
          </AppText>
        </>
      }
      hasChevron={isConflict}
      actions={isConflict ? null : retryButton}
      onPress={() =>
        isConflict ? navigation.navigate('Conflict', { recordId: record.id }) : openRecordEditor(issue)
      }
    />
  );
}
