import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Columns } from '@/components/common/Columns';
import { ChipField } from '@/components/common/form/ChipField';
import { DateField } from '@/components/common/form/DateField';
import { FormLoader } from '@/components/common/form/FormLoader';
import { FormScreen } from '@/components/common/form/FormScreen';
import { AmountField, NumberField, TextField } from '@/components/common/form/TextField';
import { useAppForm } from '@/components/common/form/useAppForm';
import type { SaveResult } from '@/components/common/form/useFormSubmission';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import type { ScreenProps } from '@/components/common/navigation';
import { SectionHeader } from '@/components/common/SectionHeader';
import { buildUnitOptions } from '@/components/common/termOptions';
import { FarmerField } from '@/components/farmers/FarmerField';
import type { Ledger } from '@/db/ledger';
import { findRecord } from '@/db/records';
import { type ContractTermsInput, saveContractDraft } from '@/db/repositories/contracts';
import { DIESEL_SUPPLIERS, UNITS } from '@/domain/entities';

import {
  buildNewContractValues,
  type ContractFormValues,
  convertToFormValues,
  createContractSchema,
} from './contractForm';
import { MilestoneFields } from './MilestoneFields';
import { PercentTotal } from './PercentTotal';

/** Every contract has a fixed price, so that unit would measure no progress. */
const CONTRACT_UNITS = UNITS.filter((unit) => unit !== 'fixed');

interface ContractFormProps {
  contractId?: string;
  defaultValues: ContractFormValues;
}

function ContractForm({ contractId, defaultValues }: ContractFormProps): ReactElement {
  const { t } = useLocalizer();
  const ledger = useLedger();
  const navigation = useNavigation();
  const form = useAppForm(createContractSchema, defaultValues);
  const { control } = form;

  function saveContract(terms: ContractTermsInput): SaveResult {
    const { id } = saveContractDraft(ledger, terms, contractId);
    return contractId
      ? {}
      : { leaveScreen: () => navigation.dispatch(StackActions.replace('Contract', { contractId: id })) };
  }

  return (
    <FormScreen
      title={t(contractId ? 'contracts.edit' : 'contracts.add')}
      form={form}
      onSave={saveContract}
      summary={<PercentTotal control={control} />}
    >
      <FarmerField control={control} name="farmerId" />
      <TextField
        control={control}
        name="title"
        label={t('contracts.fields.title')}
        hint={t('contracts.fields.titleHint')}
      />
      <ChipField
        control={control}
        name="unit"
        label={t('contracts.fields.unit')}
        options={buildUnitOptions(t, CONTRACT_UNITS)}
      />
      <Columns>
        <NumberField control={control} name="area" label={t('contracts.fields.area')} />
        <DateField control={control} name="date" label={t('contracts.fields.date')} />
      </Columns>
      <Columns>
        <AmountField control={control} name="totalValue" label={t('contracts.fields.totalValue')} />
        <AmountField control={control} name="tokenAdvance" label={t('contracts.fields.token')} />
      </Columns>
      <MilestoneFields form={form} />
      <SectionHeader title={t('contracts.terms')} />
      <ChipField
        control={control}
        name="dieselSupplier"
        label={t('contracts.fields.dieselSupplier')}
        options={DIESEL_SUPPLIERS.map((value) => ({ value, label: t(`contracts.dieselSuppliers.${value}`) }))}
      />
      <TextField control={control} name="landDescription" label={t('contracts.fields.land')} isOptional />
      <TextField control={control} name="scope" label={t('contracts.fields.scope')} isOptional multiline />
    </FormScreen>
  );
}

export function ContractFormScreen({ route }: ScreenProps<'ContractForm'>): ReactElement {
  const contractId = route.params?.contractId;
  const localizer = useLocalizer();
  const today = useToday();

  function loadDefaultValues(ledger: Ledger): ContractFormValues | null {
    if (!contractId) return buildNewContractValues(today, ledger.createId, localizer);
    const contract = findRecord(ledger, 'contract', contractId);
    return contract && convertToFormValues(contract, localizer.language);
  }

  return (
    <FormLoader loadData={loadDefaultValues}>
      {(defaultValues) => <ContractForm contractId={contractId} defaultValues={defaultValues} />}
    </FormLoader>
  );
}
