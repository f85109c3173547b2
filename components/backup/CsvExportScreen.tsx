import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { JobProgress } from '@/components/backup/JobProgress';
import { type StartPhase, useBatchJob } from '@/components/backup/useBatchJob';
import { Button } from '@/components/common/Button';
import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useServices } from '@/components/common/hooks/useServices';
import { useToday } from '@/components/common/hooks/useToday';
import type { IconName } from '@/components/common/Icon';
import { IconDisc } from '@/components/common/IconDisc';
import { OptionRow } from '@/components/common/OptionRow';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { StatementPeriodField } from '@/components/statement/StatementPeriodField';
import { exportLedgerCsv } from '@/documents/ledgerCsv';
import { SHEET_KINDS, type SheetKind } from '@/documents/ledgerSheets';
import type { DateRange } from '@/domain/dates';

const ICONS: Record<SheetKind, IconName> = {
  sessions: 'notebook-outline',
  payments: 'cash',
  expenses: 'receipt-text-outline',
  otherEntries: 'file-sign',
  balances: 'account-group-outline',
};

export function CsvExportScreen(): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { files, sharing } = useServices();
  const { showError } = useFeedback();
  const ledger = useLedger();
  const today = useToday();
  const { status, runJob } = useBatchJob();
  const [kind, setKind] = useState<SheetKind>('sessions');
  const [range, setRange] = useState<DateRange | null>(null);

  function selectKind(nextKind: SheetKind): void {
    setKind(nextKind);
    // Balances have no period, and the period field starts at "all time" when it is shown again.
    if (nextKind === 'balances') setRange(null);
  }

  async function shareCsv(startPhase: StartPhase): Promise<void> {
    const chunks = await exportLedgerCsv(ledger, { kind, range }, localizer, await startPhase('writing'));
    if (chunks === null) return showError(t('backup.export.empty'));
    const title = t(`backup.export.kinds.${kind}`);
    const name = `${title} ${range ? `${range.from} ${range.to}` : today}.csv`;
    await sharing.shareFile({
      file: await files.writeCacheFile({ name, mimeType: 'text/csv', chunks }),
      title,
    });
  }

  const footer = status ? (
    <JobProgress status={status} />
  ) : (
    <Button
      variant="accent"
      icon="share-variant"
      label={t('backup.export.share')}
      onPress={() => runJob(shareCsv)}
    />
  );

  return (
    <Screen title={t('backup.export.title')} subtitle={t('backup.export.subtitle')} footer={footer}>
      <ScrollBody>
        <View role="radiogroup">
          {SHEET_KINDS.map((sheetKind) => (
            <OptionRow
              key={sheetKind}
              label={t(`backup.export.kinds.${sheetKind}`)}
              leading={
                <IconDisc
                  icon={ICONS[sheetKind]}
                  tone={sheetKind === kind ? 'success' : 'neutral'}
                  size={44}
                />
              }
              isSelected={sheetKind === kind}
              onPress={() => selectKind(sheetKind)}
            />
          ))}
        </View>
        {kind !== 'balances' && <StatementPeriodField range={range} onChange={setRange} />}
      </ScrollBody>
    </Screen>
  );
}
