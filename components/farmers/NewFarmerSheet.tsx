import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { type AppForm, useAppForm } from '@/components/common/form/useAppForm';
import { type SaveResult, useFormSubmission } from '@/components/common/form/useFormSubmission';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import { BottomSheet, type SheetProps } from '@/components/common/overlay/BottomSheet';
import { FarmerIdentityFields } from '@/components/farmers/FarmerIdentityFields';
import {
  buildFarmerFormValues,
  createFarmerSchema,
  type FarmerFormOutput,
  type FarmerFormValues,
  type FarmerIdentity,
} from '@/components/farmers/farmerSchema';
import { findDuplicateWarning } from '@/components/farmers/findDuplicateWarning';
import { saveFarmer } from '@/db/repositories/farmers';
import { parsePhone } from '@/domain/phone';

interface NewFarmerFormProps {
  form: AppForm<FarmerFormValues, FarmerFormOutput>;
  onCreated: (farmerId: string) => void;
}

interface NewFarmerSheetProps extends Omit<SheetProps, 'title'>, Pick<NewFarmerFormProps, 'onCreated'> {
  /** A name or a phone number, read on mount. */
  initialText: string;
}

/** Warnings and failures appear inline, because a sheet covers dialogs and toasts. */
function NewFarmerForm({ form, onCreated }: NewFarmerFormProps): ReactElement {
  const { t } = useLocalizer();
  const ledger = useLedger();
  const today = useToday();
  const { submitForm, failureMessage } = useFormSubmission(form);
  const [warning, setWarning] = useState<ReturnType<typeof findDuplicateWarning>>(null);

  function createFarmer(identity: FarmerIdentity): SaveResult | null {
    const currentWarning = findDuplicateWarning(ledger, identity, t);
    if (currentWarning && currentWarning.message !== warning?.message) {
      setWarning(currentWarning);
      return null;
    }
    const farmer = saveFarmer(ledger, { ...identity, archived: false });
    form.reset(buildFarmerFormValues({}, today));
    return { message: null, leaveScreen: () => onCreated(farmer.id) };
  }

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" className="-mx-4">
        <View className="gap-3 px-4">
          <FarmerIdentityFields form={form} />
        </View>
      </ScrollView>
      {warning && <Banner tone="warning" {...warning} />}
      {failureMessage !== null && <Banner tone="danger" message={failureMessage} />}
      <Button
        label={t(warning ? 'farmers.duplicate.confirm' : 'farmers.save')}
        onPress={() => submitForm(createFarmer)}
      />
    </>
  );
}

/** The form state is held outside the modal, so typed text survives a tap on the backdrop. */
export function NewFarmerSheet({ initialText, onCreated, ...sheetProps }: NewFarmerSheetProps): ReactElement {
  const { t } = useLocalizer();
  const phone = parsePhone(initialText);
  const form = useAppForm(
    createFarmerSchema,
    buildFarmerFormValues(phone ? { phone } : { name: initialText }, useToday()),
  );
  return (
    <BottomSheet {...sheetProps} title={t('farmers.add')}>
      <NewFarmerForm form={form} onCreated={onCreated} />
    </BottomSheet>
  );
}
