import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { DateField } from '@/components/common/form/DateField';
import { FormTotal } from '@/components/common/form/FormTotal';
import { KeyboardScreen } from '@/components/common/form/KeyboardScreen';
import { AmountField, NameField } from '@/components/common/form/TextField';
import { useAppForm } from '@/components/common/form/useAppForm';
import { type SaveResult, useFormSubmission } from '@/components/common/form/useFormSubmission';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLedgerQuery } from '@/components/common/hooks/useLedgerQuery';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useServices } from '@/components/common/hooks/useServices';
import { useToday } from '@/components/common/hooks/useToday';
import { SectionHeader } from '@/components/common/SectionHeader';
import { VillageSuggestions } from '@/components/farmers/FarmerIdentityFields';
import { FarmerRow } from '@/components/farmers/FarmerRow';
import {
  buildFarmerFormValues,
  createFarmerSchema,
  type FarmerFormOutput,
} from '@/components/farmers/farmerSchema';
import { saveNewFarmer } from '@/components/farmers/saveNewFarmer';
import { useDuplicateConfirmation } from '@/components/farmers/useDuplicateConfirmation';
import { findFarmerBalances } from '@/db/repositories/farmerBalances';
import { sumPaise } from '@/domain/money';

/** Enough rows to find the current line of the notebook again. */
const LATEST_ROW_COUNT = 5;

const NEXT_KEY_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;

export function NotebookEntryScreen(): ReactElement {
  const { t, format } = useLocalizer();
  const { haptics } = useServices();
  const ledger = useLedger();
  const today = useToday();
  const confirmIdentity = useDuplicateConfirmation();
  const form = useAppForm(createFarmerSchema, buildFarmerFormValues({}, today));
  const { control } = form;
  const { submitForm, failureMessage } = useFormSubmission(form);
  const [addedIds, setAddedIds] = useState<string[]>([]);
  const { data: addedFarmers = [] } = useLedgerQuery(['notebookFarmers', addedIds], () =>
    findFarmerBalances(ledger, addedIds),
  );

  async function addFarmer(output: FarmerFormOutput): Promise<SaveResult | null> {
    if (!(await confirmIdentity(output))) return null;
    const farmerId = saveNewFarmer(ledger, output);
    setAddedIds((ids) => [farmerId, ...ids]);
    // A notebook lists one village after another, so the village and the date carry over.
    form.setFocus('name');
    form.reset(buildFarmerFormValues({ village: output.village }, output.openingDueDate), {
      keepFieldsRef: true,
    });
    // A toast would cover the next entry. The running total confirms the save.
    haptics.notifySuccess();
    return { message: null, staysOpen: true };
  }

  const footer = (
    <>
      {failureMessage !== null && <Banner tone="danger" message={failureMessage} />}
      <FormTotal
        label={t('common.total')}
        caption={t('farmerImport.notebook.addedCount', { number: format.number(addedFarmers.length) })}
        value={format.rupees(sumPaise(addedFarmers.map((farmer) => farmer.balancePaise)))}
      />
      <Button
        variant="accent"
        label={t('farmerImport.notebook.saveAndNext')}
        onPress={() => submitForm(addFarmer)}
      />
    </>
  );

  return (
    <KeyboardScreen title={t('farmerImport.notebook.title')} footer={footer}>
      <NameField
        {...NEXT_KEY_PROPS}
        control={control}
        name="name"
        label={t('common.name')}
        autoFocus
        onSubmitEditing={() =>
          form.setFocus(form.getValues('village') === '' ? 'village' : 'openingDuePaise')
        }
      />
      <NameField
        {...NEXT_KEY_PROPS}
        control={control}
        name="village"
        label={t('common.village')}
        isOptional
        onSubmitEditing={() => form.setFocus('openingDuePaise')}
      />
      <VillageSuggestions form={form} />
      <Columns>
        <AmountField
          control={control}
          name="openingDuePaise"
          label={t('terms.adjustmentKinds.opening_due')}
          enterKeyHint="done"
          submitBehavior="submit"
          onSubmitEditing={() => submitForm(addFarmer)}
        />
        <DateField
          control={control}
          name="openingDueDate"
          label={t('farmers.form.dueSince')}
          maximumDate={today}
        />
      </Columns>
      {addedFarmers.length > 0 && (
        <View>
          <SectionHeader title={t('farmerImport.notebook.latest')} />
          {addedFarmers.slice(0, LATEST_ROW_COUNT).map((farmer) => (
            <FarmerRow key={farmer.id} farmer={farmer} />
          ))}
        </View>
      )}
    </KeyboardScreen>
  );
}
