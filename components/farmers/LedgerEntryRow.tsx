import type { ReactElement } from 'react';

import { DateBlock } from '@/components/common/DateBlock';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { ListRow } from '@/components/common/ListRow';
import { RowValue } from '@/components/common/RowValue';
import { useEntryNavigation } from '@/components/farmers/useEntryNavigation';
import type { FarmerLedgerEntry } from '@/db/repositories/farmerLedger';
import { describeAccountEntry, describeRunningBalance } from '@/documents/accountEntryText';
import { isCharge } from '@/domain/allocation';

const MAX_NOTE_PREVIEW_LENGTH = 40;

function truncateNote(note: string | null): string {
  const characters = [...(note ?? '')];
  return (
    characters.slice(0, MAX_NOTE_PREVIEW_LENGTH).join('') +
    (characters.length > MAX_NOTE_PREVIEW_LENGTH ? '…' : '')
  );
}

function EntryAmount({ entry }: { entry: FarmerLedgerEntry }): ReactElement {
  const localizer = useLocalizer();
  const amount = localizer.format.rupees(entry.amountPaise);
  const caption = describeRunningBalance(entry.runningBalancePaise, localizer);
  if (entry.amountPaise === 0) return <RowValue value={amount} caption={caption} />;
  if (isCharge(entry.kind)) return <RowValue value={`+ ${amount}`} tone="danger" caption={caption} />;
  return <RowValue value={`− ${amount}`} tone="success" caption={caption} />;
}

export function LedgerEntryRow({ entry }: { entry: FarmerLedgerEntry }): ReactElement {
  const openEntry = useEntryNavigation();
  const { title, detail } = describeAccountEntry(entry, useLocalizer());
  return (
    <ListRow
      title={title}
      subtitle={detail || truncateNote(entry.note)}
      leading={<DateBlock date={entry.date} />}
      trailing={<EntryAmount entry={entry} />}
      onPress={() => openEntry(entry)}
    />
  );
}
