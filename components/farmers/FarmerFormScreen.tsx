import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { DateField } from '@/components/common/form/DateField';
import { FormLoader } from '@/components/common/form/FormLoader';
import { FormScreen } from '@/components/common/form/FormScreen';
import { AmountField } from '@/components/common/form/TextField';
import { useAppForm } from '@/components/common/form/useAppForm';
import type { SaveResult } from '@/components/common/form/useFormSubmission';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import type { ScreenProps } from '@/components/common/navigation';
import { TextButton } from '@/components/common/TextButton';
import { FarmerIdentityFields } from '@/components/farmers/FarmerIdentityFields';
import {
  buildFarmerFormValues,
  createFarmerSchema,
  type FarmerFormOutput,
  type FarmerIdentity,
} from '@/components/farmers/farmerSchema';
import { saveNewFarmer } from '@/components/farmers/saveNewFarmer';
import { useContactPicker } from '@/components/farmers/useContactPicker';
import { useDuplicateConfirmation } from '@/components/farmers/useDuplicateConfirmation';
import { updateRecord } from '@/db/records';
import { type FarmerBalance, findFarmerBalance } from '@/db/repositories/farmerBalances';
import { parsePhone } from '@/domain/phone';

function NewFarmerForm(): ReactElement {
  const { t } = useLocalizer();
  const ledger = useLedger();
  const navigation = useNavigation();
  const today = useToday();
  const confirmIdentity = useDuplicateConfirmation();
  const form = useAppForm(createFarmerSchema, buildFarmerFormValues({}, today));
  const { control } = form;
  const hasOpeningDue = useWatch({ control, name: 'openingDuePaise' }) !== '';
  const openContactPicker = useContactPicker(({ name, phoneNumbers }) => {
    form.setValue('name', name, { shouldDirty: true });
    form.setValue('phone', phoneNumbers.find((phone) => parsePhone(phone) !== null) ?? '', {
      shouldDirty: true,
    });
  });

  async function createFarmer(output: FarmerFormOutput): Promise<SaveResult | null> {
    if (!(await confirmIdentity(output))) return null;
    const farmerId = saveNewFarmer(ledger, output);
    return { leaveScreen: () => navigation.dispatch(StackActions.replace('FarmerLedger', { farmerId })) };
  }

  return (
    <FormScreen title={t('farmers.add')} form={form} onSave={createFarmer}>
      <TextButton
        icon="contacts-outline"
        label={t('farmers.form.fromContacts')}
        onPress={openContactPicker}
        className="-mb-2"
      />
      <FarmerIdentityFields form={form} />
      <AmountField
        control={control}
        name="openingDuePaise"
        label={t('terms.adjustmentKinds.opening_due')}
        hint={t('farmers.form.openingDueHint')}
        isOptional
      />
      {hasOpeningDue && (
        <DateField
          control={control}
          name="openingDueDate"
          label={t('farmers.form.dueSince')}
          maximumDate={today}
        />
      )}
    </FormScreen>
  );
}

function EditFarmerForm({ farmer }: { farmer: FarmerBalance }): ReactElement {
  const { t } = useLocalizer();
  const ledger = useLedger();
  const confirmIdentity = useDuplicateConfirmation();
  const form = useAppForm(createFarmerSchema, buildFarmerFormValues(farmer, useToday()));

  async function updateFarmer(identity: FarmerIdentity): Promise<SaveResult | null> {
    const needsDuplicateCheck = identity.name !== farmer.name || identity.phone !== farmer.phone;
    if (needsDuplicateCheck && !(await confirmIdentity(identity, farmer.id))) return null;
    updateRecord(ledger, 'farmer', farmer.id, identity);
    return {};
  }

  return (
    <FormScreen title={t('farmers.edit')} form={form} onSave={updateFarmer}>
      <FarmerIdentityFields form={form} />
    </FormScreen>
  );
}

export function FarmerFormScreen({ route }: ScreenProps<'FarmerForm'>): ReactElement {
  const farmerId = route.params?.farmerId;
  if (!farmerId) return <NewFarmerForm />;
  return (
    <FormLoader loadData={(ledger) => findFarmerBalance(ledger, farmerId)}>
      {(farmer) => <EditFarmerForm farmer={farmer} />}
    </FormLoader>
  );
}
