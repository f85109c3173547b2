import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Columns } from '@/components/common/Columns';
import { ChipField } from '@/components/common/form/ChipField';
import { DateField } from '@/components/common/form/DateField';
import { FormLoader } from '@/components/common/form/FormLoader';
import { FormScreen } from '@/components/common/form/FormScreen';
import { SwitchField } from '@/components/common/form/SwitchField';
import { AmountField, TextField } from '@/components/common/form/TextField';
import { useAppForm } from '@/components/common/form/useAppForm';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import type { ScreenProps } from '@/components/common/navigation';
import { buildPaymentModeOptions } from '@/components/common/termOptions';
import { TextButton } from '@/components/common/TextButton';
import { FarmerField } from '@/components/farmers/FarmerField';
import { BalancePreview } from '@/components/payments/BalancePreview';
import {
  createPaymentSchema,
  getSuggestedPaymentPaise,
  loadPaymentDraft,
  type PaymentDraft,
} from '@/components/payments/paymentDraft';
import { PaymentLinkField } from '@/components/payments/PaymentLinkField';
import { useBalanceBeforePayment } from '@/components/payments/queries';
import { useEntryDeletion } from '@/components/payments/useEntryDeletion';
import { usePaymentSave } from '@/components/payments/usePaymentSave';
import { describeRunningBalance } from '@/documents/accountEntryText';
import { formatPositiveRupeeInput, parseRupeeInput } from '@/domain/money';

function PaymentForm({ draft }: { draft: PaymentDraft }): ReactElement {
  const localizer = useLocalizer();
  const { t, format, language } = localizer;
  const ledger = useLedger();
  const navigation = useNavigation();
  const today = useToday();
  const { payment } = draft;
  const form = useAppForm(createPaymentSchema, draft.values);
  const { control } = form;
  const [farmerId, amountText, mode, discountsRemainder] = useWatch({
    control,
    name: ['farmerId', 'amountPaise', 'mode', 'discountsRemainder'],
  });
  const [isAmountChosen, setIsAmountChosen] = useState(draft.isAmountChosen);
  const { data: balancePaise = null } = useBalanceBeforePayment(farmerId, payment?.id);
  const handleSave = usePaymentSave(draft);
  const deletion = useEntryDeletion('payment', payment?.id);

  const amountPaise = parseRupeeInput(amountText, language) ?? 0;
  const remainderPaise = (balancePaise ?? 0) - amountPaise;
  const canDiscountRemainder = !payment && amountPaise > 0 && remainderPaise > 0;

  function suggestAmount(): void {
    if (isAmountChosen) return;
    const values = form.getValues();
    const suggestedPaise = getSuggestedPaymentPaise(ledger, values.farmerId, values.linkId, localizer);
    form.setValue('amountPaise', formatPositiveRupeeInput(suggestedPaise, language));
    form.clearErrors('amountPaise');
  }

  function resetFarmerValues(): void {
    form.setValue('linkId', null);
    form.setValue('discountsRemainder', false);
    suggestAmount();
  }

  return (
    <FormScreen
      title={t(payment ? 'payments.edit' : 'payments.add')}
      form={form}
      onSave={handleSave}
      deletion={deletion}
      summary={
        balancePaise !== null && (
          <BalancePreview balancePaise={canDiscountRemainder && discountsRemainder ? 0 : remainderPaise} />
        )
      }
    >
      <FarmerField
        control={control}
        name="farmerId"
        onChange={(chosenId) => chosenId !== farmerId && resetFarmerValues()}
      />
      <Columns>
        <AmountField
          control={control}
          name="amountPaise"
          label={t('common.amount')}
          hint={balancePaise === null ? null : describeRunningBalance(balancePaise, localizer)}
          onChangeText={() => setIsAmountChosen(true)}
        />
        <DateField control={control} name="date" label={t('common.date')} maximumDate={today} />
      </Columns>
      <ChipField
        control={control}
        name="mode"
        label={t('payments.mode')}
        options={buildPaymentModeOptions(t)}
      />
      {mode === 'in_kind' && !payment && farmerId !== null && (
        <TextButton
          icon="gas-station-outline"
          label={t('payments.diesel')}
          onPress={() => navigation.dispatch(StackActions.replace('FuelFillForm', { farmerId }))}
        />
      )}
      <TextField
        control={control}
        name="reference"
        label={t(mode === 'in_kind' ? 'payments.goods' : 'payments.reference')}
        isOptional
      />
      <PaymentLinkField control={control} initialValues={draft.values} onChange={suggestAmount} />
      {canDiscountRemainder && (
        <SwitchField
          control={control}
          name="discountsRemainder"
          label={t('payments.settleWithDiscount', { amount: format.rupees(remainderPaise) })}
          hint={t('payments.settleHint')}
        />
      )}
    </FormScreen>
  );
}

export function PaymentFormScreen({ route }: ScreenProps<'PaymentForm'>): ReactElement {
  const localizer = useLocalizer();
  return (
    <FormLoader loadData={(ledger) => loadPaymentDraft(ledger, route.params ?? {}, localizer)}>
      {(draft) => <PaymentForm draft={draft} />}
    </FormLoader>
  );
}
