import type { ReactElement } from 'react';

import { Banner } from '@/components/common/Banner';
import { Columns } from '@/components/common/Columns';
import { DateField } from '@/components/common/form/DateField';
import { FormLoader } from '@/components/common/form/FormLoader';
import { FormScreen } from '@/components/common/form/FormScreen';
import { SwitchField } from '@/components/common/form/SwitchField';
import { useAppForm } from '@/components/common/form/useAppForm';
import type { SaveResult } from '@/components/common/form/useFormSubmission';
import type { Deletion } from '@/components/common/hooks/useDeletion';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useServices } from '@/components/common/hooks/useServices';
import { useToday } from '@/components/common/hooks/useToday';
import type { ScreenProps } from '@/components/common/navigation';
import { useCostLinkOffer } from '@/components/expenses/useCostLinkOffer';
import { TractorField } from '@/components/fleet/TractorField';
import { deleteFuelFill, restoreFuelFill } from '@/db/repositories/fuelFills';
import type { FuelFill } from '@/domain/entities';

import { FuelAmountFields } from './FuelAmountFields';
import { FuelFillExtras } from './FuelFillExtras';
import { createFuelFillSchema, type FuelFillOutput } from './fuelFillSchema';
import { FuelReadingField } from './FuelReadingField';
import { loadFuelFillForm, type FuelFillFormData } from './loadFuelFillForm';
import type { FuelFillPrefill } from './routes';
import { saveFillWithPhoto } from './saveFillWithPhoto';

function FuelFillEditor({
  editedFill,
  defaultValues,
  prefill,
}: FuelFillFormData & { prefill?: FuelFillPrefill }): ReactElement {
  const { t, format } = useLocalizer();
  const ledger = useLedger();
  const services = useServices();
  const today = useToday();
  const offerCostLink = useCostLinkOffer();
  const form = useAppForm(
    (fields, localizer) => createFuelFillSchema(fields, localizer, ledger, editedFill),
    defaultValues,
  );
  const { control, formState } = form;
  const uncertainFields = prefill?.uncertainFields?.filter((field) => !formState.dirtyFields[field]) ?? [];

  async function saveForm(output: FuelFillOutput): Promise<SaveResult> {
    const fill = await saveFillWithPhoto(ledger, services, output, editedFill);
    if (!editedFill) await offerCostLink(fill);
    return {};
  }

  function buildDeletion({ id, totalPaise }: FuelFill): Deletion {
    return {
      title: t('fuel.delete.title'),
      message: defaultValues.hasSupplier
        ? t('fuel.delete.supplierMessage', { amount: format.rupees(totalPaise) })
        : undefined,
      onDelete: () => deleteFuelFill(ledger, id),
      onUndo: () => restoreFuelFill(ledger, id),
    };
  }

  return (
    <FormScreen
      title={t(editedFill ? 'fuel.editFill' : 'fuel.addFill')}
      form={form}
      onSave={saveForm}
      deletion={editedFill ? buildDeletion(editedFill) : undefined}
      hasUnsavedPrefill={prefill !== undefined}
    >
      {prefill && <Banner icon="line-scan" message={t('fuel.form.scanned')} />}
      <Columns>
        <TractorField control={control} name="tractorId" />
        <DateField
          control={control}
          name="date"
          label={t('common.date')}
          maximumDate={today}
          isUncertain={uncertainFields.includes('date')}
        />
      </Columns>
      <FuelAmountFields form={form} uncertainFields={uncertainFields} />
      <FuelReadingField control={control} editedFill={editedFill} />
      <SwitchField
        control={control}
        name="fullTank"
        label={t('fuel.form.fullTank')}
        hint={t('fuel.form.fullTankHint')}
      />
      <FuelFillExtras form={form} />
    </FormScreen>
  );
}

export function FuelFillFormScreen({ route }: ScreenProps<'FuelFillForm'>): ReactElement {
  const { language } = useLocalizer();
  const params = route.params ?? {};
  return (
    <FormLoader loadData={(ledger) => loadFuelFillForm(ledger, params, language)}>
      {(formData) => <FuelFillEditor {...formData} prefill={params.prefill} />}
    </FormLoader>
  );
}
