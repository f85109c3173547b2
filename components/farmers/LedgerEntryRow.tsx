import type { ReactElement } from 'react';

import { DateBlock } from '@/components/common/DateBlock';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { ListRow } from '@/components/common/ListRow';
import { RowValue } from '@/components/common/RowValue';
import { truncateText } from '@/components/common/truncateText';
import { BALANCE_TONES } from '@/components/farmers/balanceTone';
import { useEntryNavigation } from '@/components/farmers/useEntryNavigation';
import type { FarmerLedgerEntry } from '@/db/repositories/farmerLedger';
import { describeAccountEntry, describeRunningBalance } from '@/documents/accountEntryText';
import { getBalanceChangePaise } from '@/domain/allocation';
import { getBalanceStatus } from '@/domain/balanceStatus';

const MAX_NOTE_PREVIEW_LENGTH = 40;

function EntryAmount({ entry }: { entry: FarmerLedgerEntry }): ReactElement {
  const localizer = useLocalizer();
  const changePaise = getBalanceChangePaise(entry);
  return (
    <RowValue
      value={localizer.format.signedRupees(changePaise)}
      tone={BALANCE_TONES[getBalanceStatus(changePaise)]}
      caption={describeRunningBalance(entry.runningBalancePaise, localizer)}
    />
  );
}

export function LedgerEntryRow({ entry }: { entry: FarmerLedgerEntry }): ReactElement {
  const openEntry = useEntryNavigation();
  const { title, detail } = describeAccountEntry(entry, useLocalizer());
  return (
    <ListRow
      title={title}
      subtitle={detail || truncateText(entry.note ?? '', MAX_NOTE_PREVIEW_LENGTH)}
      leading={<DateBlock date={entry.date} />}
      trailing={<EntryAmount entry={entry} />}
      onPress={() => openEntry(entry)}
    />
  );
}
