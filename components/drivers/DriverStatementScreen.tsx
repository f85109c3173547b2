import { useState, type ReactElement } from 'react';

import { ChipGroup } from '@/components/common/ChipGroup';
import { Footer } from '@/components/common/Footer';
import { FieldFrame } from '@/components/common/form/FieldFrame';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import { MonthStepper } from '@/components/common/MonthStepper';
import type { ScreenProps } from '@/components/common/navigation';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { QueryView } from '@/components/common/states/QueryView';
import { DocumentButton } from '@/components/documents/DocumentButton';
import { DocumentLanguageField } from '@/components/documents/DocumentLanguageField';
import { useDocumentExport } from '@/components/documents/useDocumentExport';
import { loadDriverLedgerPeriod } from '@/db/repositories/driverLedger';
import type { DriverBalance } from '@/db/repositories/drivers';
import { getProfile } from '@/db/repositories/profile';
import { ALL_TIME } from '@/domain/aging';
import { getMonthRange } from '@/domain/dates';

import { DriverBalanceCard } from './DriverBalanceCard';
import { useDriver } from './queries';

function StatementOptions({ driver }: { driver: DriverBalance }): ReactElement {
  const { t } = useLocalizer();
  const ledger = useLedger();
  const today = useToday();
  const [isAllTime, setIsAllTime] = useState(false);
  const [monthDate, setMonthDate] = useState(today);

  const documentExport = useDocumentExport(async (localizer) => {
    const { renderDriverStatement } = await import('@/documents/driverStatement');
    const period = loadDriverLedgerPeriod(ledger, driver.id, isAllTime ? ALL_TIME : getMonthRange(monthDate));
    const periodName = isAllTime ? localizer.t('statement.allTime') : localizer.format.monthYear(monthDate);
    const statement = { issuer: getProfile(ledger), driver, period, periodName, today };
    return {
      html: renderDriverStatement(statement, localizer),
      title: `${driver.name} - ${periodName}`,
      phone: driver.phone,
    };
  });

  return (
    <>
      <ScrollBody>
        <DriverBalanceCard driver={driver} />
        <FieldFrame label={t('statement.period')}>
          <ChipGroup
            options={[
              { value: false, label: t('drivers.statement.oneMonth') },
              { value: true, label: t('statement.allTime') },
            ]}
            value={isAllTime}
            onChange={setIsAllTime}
          />
        </FieldFrame>
        {!isAllTime && <MonthStepper date={monthDate} onChange={setMonthDate} />}
        <DocumentLanguageField documentExport={documentExport} />
      </ScrollBody>
      <Footer>
        <DocumentButton documentExport={documentExport} destination="printer" />
        <DocumentButton documentExport={documentExport} destination="whatsApp" />
      </Footer>
    </>
  );
}

export function DriverStatementScreen({ route }: ScreenProps<'DriverStatement'>): ReactElement {
  const { t } = useLocalizer();
  const driverQuery = useDriver(route.params.driverId);
  return (
    <Screen title={t('drivers.statement.title')} subtitle={driverQuery.data?.name}>
      <QueryView query={driverQuery}>{(driver) => <StatementOptions driver={driver} />}</QueryView>
    </Screen>
  );
}
