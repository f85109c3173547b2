import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DateBlock } from '@/components/common/DateBlock';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { ListRow } from '@/components/common/ListRow';
import { RowValue } from '@/components/common/RowValue';
import type { CostEntryDetails } from '@/db/reports/entries';

import { describeCost } from './describeCost';

/** One cost, whichever form it came from. A press opens that form. */
export function CostRow({ entry }: { entry: CostEntryDetails }): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const navigation = useNavigation();
  const { sourceType, sourceId, amountPaise, costPaise } = entry;

  function openSource(): void {
    if (sourceType === 'fuelFill') navigation.navigate('FuelFillForm', { fillId: sourceId });
    else if (sourceType === 'shiftSettlement')
      navigation.navigate('SettlementForm', { settlementId: sourceId });
    else if (sourceType === 'driverEntry') navigation.navigate('DriverEntryForm', { entryId: sourceId });
    else navigation.navigate('ExpenseForm', { expenseId: sourceId });
  }

  return (
    <ListRow
      leading={<DateBlock date={entry.date} />}
      title={t(`terms.expenseCategories.${entry.category}`)}
      subtitle={describeCost(entry, localizer)}
      trailing={
        <RowValue
          value={format.rupees(costPaise)}
          caption={
            costPaise < amountPaise
              ? t('expenses.alreadyCounted', { amount: format.rupees(amountPaise - costPaise) })
              : null
          }
        />
      }
      onPress={openSource}
    />
  );
}
