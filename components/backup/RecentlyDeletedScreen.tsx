import type { ReactElement } from 'react';

import { type DeletedItem, useDeletedItems } from '@/components/backup/queries';
import { AppText } from '@/components/common/AppText';
import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import { IconButton } from '@/components/common/IconButton';
import { IconDisc } from '@/components/common/IconDisc';
import { ListRow } from '@/components/common/ListRow';
import { useConfirmation } from '@/components/common/overlay/DialogProvider';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/states/EmptyState';
import { restoreDeletedRecord } from '@/db/repositories/deletedRecords';
import { toBusinessDate } from '@/domain/dates';

function DeletedRow({ record, description }: DeletedItem): ReactElement {
  const { t } = useLocalizer();
  const { runAction } = useFeedback();
  const ledger = useLedger();
  const requestConfirmation = useConfirmation();
  const restoreLabel = t('backup.deleted.restore', { name: description.title });

  async function confirmRestore(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'restore',
      title: restoreLabel,
      details: description.fields,
      confirmLabel: t('backup.deleted.confirm'),
    });
    if (isConfirmed) await runAction(() => restoreDeletedRecord(ledger, record), t('common.restored'));
  }

  return (
    <ListRow
      leading={<IconDisc icon={description.icon} />}
      title={description.title}
      subtitle={
        <>
          {description.subtitle}
          {description.amount !== null && <AppText variant="label">{`\n${description.amount}`}</AppText>}
        </>
      }
      actions={<IconButton icon="restore" label={restoreLabel} onPress={confirmRestore} />}
      onPress={confirmRestore}
    />
  );
}

export function RecentlyDeletedScreen(): ReactElement {
  const { t, format } = useLocalizer();
  const today = useToday();
  const itemsQuery = useDeletedItems();
  return (
    <Screen title={t('backup.deleted.title')}>
      <PagedList
        query={itemsQuery}
        getKey={({ record }) => record.id}
        getSectionTitle={({ record }) =>
          t('backup.deleted.deletedOn', {
            date: format.relativeDate(toBusinessDate(new Date(record.updatedAt)), today),
          })
        }
        renderRow={(item) => <DeletedRow {...item} />}
        empty={
          <EmptyState
            illustration="trash"
            title={t('backup.deleted.emptyTitle')}
            message={t('backup.deleted.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
