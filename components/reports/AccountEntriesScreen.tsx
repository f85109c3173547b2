import type { ReactElement } from 'react';

import { DateBlock } from '@/components/common/DateBlock';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { ListRow } from '@/components/common/ListRow';
import type { ScreenProps } from '@/components/common/navigation';
import { PagedList } from '@/components/common/PagedList';
import { RowValue } from '@/components/common/RowValue';
import { Screen } from '@/components/common/Screen';
import { useEntryNavigation } from '@/components/farmers/useEntryNavigation';
import { EntriesTotal } from '@/components/reports/EntriesTotal';
import { NoEntriesState } from '@/components/reports/NoEntriesState';
import { useAccountEntries } from '@/components/reports/queries';
import type { AccountEntryDetails } from '@/db/repositories/accountEntries';
import { describeAccountEntry } from '@/documents/accountEntryText';

const TITLE_KEYS = {
  revenue: 'reports.revenue',
  received: 'reports.received',
  writeOffs: 'terms.adjustmentKinds.write_off',
} as const;

function AccountEntryRow({ entry }: { entry: AccountEntryDetails }): ReactElement {
  const localizer = useLocalizer();
  const openEntry = useEntryNavigation();
  const { title, detail } = describeAccountEntry(entry, localizer);
  const signedPaise = entry.kind === 'discount' ? -entry.amountPaise : entry.amountPaise;
  return (
    <ListRow
      leading={<DateBlock date={entry.date} />}
      title={entry.farmerName ?? localizer.t('common.farmer')}
      subtitle={detail ? `${title} · ${detail}` : title}
      trailing={<RowValue value={localizer.format.rupees(signedPaise)} />}
      onPress={() => openEntry(entry)}
    />
  );
}

/** The entries behind a revenue, received or written-off figure. */
export function AccountEntriesScreen({ route }: ScreenProps<'AccountEntries'>): ReactElement {
  const { t, format } = useLocalizer();
  const { figure, range } = route.params;
  return (
    <Screen title={t(TITLE_KEYS[figure])} hasAdBanner>
      <PagedList
        query={useAccountEntries(route.params)}
        skeleton="detail"
        header={<EntriesTotal range={range} selectPaise={(totals) => totals[`${figure}Paise`]} />}
        getKey={(entry) => entry.id}
        getSectionTitle={(entry) => format.monthYear(entry.date)}
        renderRow={(entry) => <AccountEntryRow entry={entry} />}
        empty={<NoEntriesState />}
      />
    </Screen>
  );
}
