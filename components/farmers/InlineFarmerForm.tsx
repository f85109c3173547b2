import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useAppForm } from '@/components/common/form/useAppForm';
import { type SaveResult, useFormSubmission } from '@/components/common/form/useFormSubmission';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import { FarmerIdentityFields } from '@/components/farmers/FarmerIdentityFields';
import {
  buildFarmerFormValues,
  createFarmerSchema,
  type FarmerIdentity,
} from '@/components/farmers/farmerSchema';
import { findDuplicateWarning } from '@/components/farmers/findDuplicateWarning';
import { saveFarmer } from '@/db/repositories/farmers';
import type { Farmer } from '@/domain/entities';

interface InlineFarmerFormProps {
  initialName: string;
  onCreated: (farmer: Farmer) => void;
}

/** Creates a farmer inside a sheet. Warnings and failures appear inline, because a sheet covers dialogs and toasts. */
export function InlineFarmerForm({ initialName, onCreated }: InlineFarmerFormProps): ReactElement {
  const { t } = useLocalizer();
  const ledger = useLedger();
  const form = useAppForm(createFarmerSchema, buildFarmerFormValues({ name: initialName }, useToday()));
  const { submitForm, failureMessage } = useFormSubmission(form);
  const [warning, setWarning] = useState<ReturnType<typeof findDuplicateWarning>>(null);

  function createFarmer(identity: FarmerIdentity): SaveResult | null {
    const currentWarning = findDuplicateWarning(ledger, identity, t);
    if (currentWarning && currentWarning.message !== warning?.message) {
      setWarning(currentWarning);
      return null;
    }
    const farmer = saveFarmer(ledger, { ...identity, archived: false });
    return { message: null, leaveScreen: () => onCreated(farmer) };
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
