import type { ReactElement } from 'react';

import { Columns } from '@/components/common/Columns';
import { DateField } from '@/components/common/form/DateField';
import { FormLoader } from '@/components/common/form/FormLoader';
import { FormScreen } from '@/components/common/form/FormScreen';
import { AmountField } from '@/components/common/form/TextField';
import { useAppForm } from '@/components/common/form/useAppForm';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import type { ScreenProps } from '@/components/common/navigation';
import { TractorField } from '@/components/fleet/TractorField';
import { deleteSettlement, restoreSettlement, saveSettlement } from '@/db/repositories/settlements';

import { CollectionLines } from './CollectionLines';
import { ExpenseLines } from './ExpenseLines';
import { loadSettlementDraft, type SettlementDraft } from './settlementDraft';
import { createSettlementSchema } from './settlementSchema';
import { SettlementSummary } from './SettlementSummary';
import { WageFields } from './WageFields';

function SettlementEditor({ driver, settlementId, initialValues }: SettlementDraft): ReactElement {
  const { t } = useLocalizer();
  const ledger = useLedger();
  const today = useToday();
  const form = useAppForm(
    (fields, localizer) => createSettlementSchema(ledger, fields, localizer),
    initialValues,
  );
  const { control } = form;

  return (
    <FormScreen
      title={t(settlementId ? 'drivers.settlement.edit' : 'drivers.settlement.add')}
      subtitle={driver.name}
      form={form}
      summary={<SettlementSummary form={form} />}
      onSave={(settlement) => {
        saveSettlement(ledger, { ...settlement, driverId: driver.id }, settlementId);
        return {};
      }}
      deletion={
        settlementId
          ? {
              title: t('drivers.deleteEntryTitle'),
              message: t('drivers.settlement.deleteMessage'),
              onDelete: () => deleteSettlement(ledger, settlementId),
              onUndo: () => restoreSettlement(ledger, settlementId),
            }
          : undefined
      }
    >
      <Columns>
        <DateField control={control} name="date" label={t('common.date')} maximumDate={today} />
        <TractorField control={control} name="tractorId" isOptional />
      </Columns>
      <CollectionLines form={form} settlementId={settlementId} />
      <ExpenseLines form={form} />
      <AmountField
        control={control}
        name="cashHandedOver"
        label={t('drivers.settlement.cashHandedOver')}
        isOptional
      />
      <WageFields form={form} driverId={driver.id} settlementId={settlementId} />
    </FormScreen>
  );
}

export function SettlementFormScreen({ route }: ScreenProps<'SettlementForm'>): ReactElement {
  const { language } = useLocalizer();
  return (
    <FormLoader loadData={(ledger) => loadSettlementDraft(ledger, route.params, language)}>
      {(draft) => <SettlementEditor {...draft} />}
    </FormLoader>
  );
}
