import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DateBlock } from '@/components/common/DateBlock';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { ListRow } from '@/components/common/ListRow';
import { RowValue } from '@/components/common/RowValue';
import { describeDriverEntry } from '@/documents/driverEntryText';
import { getDriverBalanceState, type DriverLedgerEntry } from '@/domain/driverAccount';

export function DriverLedgerRow({ entry }: { entry: DriverLedgerEntry }): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const navigation = useNavigation();
  const { id, kind, changePaise, runningBalancePaise } = entry;

  function openEntry(): void {
    if (kind === 'settlement') navigation.navigate('SettlementForm', { settlementId: id });
    else if (kind === 'wage_expense') navigation.navigate('ExpenseForm', { expenseId: id });
    else navigation.navigate('DriverEntryForm', { entryId: id });
  }

  return (
    <ListRow
      leading={<DateBlock date={entry.date} />}
      title={t(`drivers.kinds.${kind}`)}
      subtitle={describeDriverEntry(entry, localizer).join('\n')}
      trailing={
        <RowValue
          value={format.signedRupees(changePaise)}
          tone={changePaise < 0 ? 'success' : 'neutral'}
          caption={t(`drivers.runningBalance.${getDriverBalanceState(runningBalancePaise)}`, {
            amount: format.rupees(Math.abs(runningBalancePaise)),
          })}
        />
      }
      onPress={openEntry}
    />
  );
}
