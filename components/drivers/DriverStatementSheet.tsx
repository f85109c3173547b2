import type { ReactElement } from 'react';

import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useServices } from '@/components/common/hooks/useServices';
import { useToday } from '@/components/common/hooks/useToday';
import { ActionSheet, type SheetAction } from '@/components/common/overlay/ActionSheet';
import { loadDriverLedgerPeriod } from '@/db/repositories/driverLedger';
import type { DriverBalance } from '@/db/repositories/drivers';
import { getProfile } from '@/db/repositories/profile';
import { renderDriverStatement } from '@/documents/driverStatement';
import { ALL_TIME } from '@/domain/aging';
import { addMonths, getMonthRange, type DateRange } from '@/domain/dates';

interface DriverStatementSheetProps {
  driver: DriverBalance;
  isOpen: boolean;
  onClose: () => void;
}

/** Asks for a period, and sends the driver's ledger for it as a PDF. */
export function DriverStatementSheet({ driver, ...sheetProps }: DriverStatementSheetProps): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const ledger = useLedger();
  const today = useToday();
  const { pdf, sharing } = useServices();
  const { runAction } = useFeedback();

  async function shareStatement(periodName: string, range: DateRange): Promise<void> {
    const period = loadDriverLedgerPeriod(ledger, driver.id, range);
    const html = renderDriverStatement(
      { issuer: getProfile(ledger), driver, period, periodName, today },
      localizer,
    );
    const file = await pdf.createFile({ html, fileName: `${driver.name} ${today}.pdf` });
    await sharing.shareFileOnWhatsApp({
      file,
      title: t('drivers.statement.title'),
      phone: driver.phone ?? undefined,
    });
  }

  function buildAction(label: string, range: DateRange): SheetAction {
    return {
      label,
      icon: 'file-document-outline',
      onPress: () => runAction(() => shareStatement(label, range)),
    };
  }

  const monthActions = [today, addMonths(today, -1)].map((date) =>
    buildAction(format.monthYear(date), getMonthRange(date)),
  );
  return (
    <ActionSheet
      {...sheetProps}
      title={t('documents.sendOnWhatsApp')}
      actions={[...monthActions, buildAction(t('statement.allTime'), ALL_TIME)]}
    />
  );
}
