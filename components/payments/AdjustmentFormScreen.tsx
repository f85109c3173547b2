import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Banner } from '@/components/common/Banner';
import { DateField } from '@/components/common/form/DateField';
import { FormLoader } from '@/components/common/form/FormLoader';
import { FormScreen } from '@/components/common/form/FormScreen';
import { AmountField, TextField } from '@/components/common/form/TextField';
import { useAppForm } from '@/components/common/form/useAppForm';
import type { SaveResult } from '@/components/common/form/useFormSubmission';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import type { ScreenProps } from '@/components/common/navigation';
import { useConfirmation } from '@/components/common/overlay/DialogProvider';
import { BalancePreview } from '@/components/payments/BalancePreview';
import { useEntryDeletion } from '@/components/payments/useEntryDeletion';
import { saveAdjustment } from '@/db/repositories/payments';
import { getBalanceChangePaise, isCharge } from '@/domain/allocation';
import type { FarmerAdjustment } from '@/domain/entities';
import { MAX_NOTE_LENGTH } from '@/domain/limits';
import { formatPositiveRupeeInput, parseRupeeInput } from '@/domain/money';

import { type AdjustmentDraft, loadAdjustmentDraft } from './adjustmentDraft';

type AdjustmentFields = Pick<FarmerAdjustment, 'amountPaise' | 'date' | 'note'>;

function AdjustmentForm(draft: AdjustmentDraft): ReactElement {
  const { adjustment, farmer, kind, balancePaise, settlingPaise, initialAmountPaise } = draft;
  const { t, format, language } = useLocalizer();
  const ledger = useLedger();
  const today = useToday();
  const requestConfirmation = useConfirmation();
  const deletion = useEntryDeletion('farmerAdjustment', adjustment?.id);
  // A discount or write-off above the dues would create an advance that the farmer never paid.
  const acceptedPaise = Math.max(settlingPaise, adjustment?.amountPaise ?? 0);
  const form = useAppForm(
    (fields) =>
      z.object({
        amountPaise: fields
          .amount(t('common.amount'))
          .refine(
            (paise) => isCharge(kind) || paise <= acceptedPaise,
            t('payments.aboveDue', { amount: format.rupees(acceptedPaise) }),
          ),
        date: z.string(),
        note: fields.optional(fields.text(t('common.note'), MAX_NOTE_LENGTH)),
      }),
    {
      amountPaise: formatPositiveRupeeInput(initialAmountPaise, language),
      date: adjustment?.date ?? today,
      note: adjustment?.note ?? '',
    },
  );
  const { control } = form;
  const amountPaise = parseRupeeInput(useWatch({ control, name: 'amountPaise' }), language) ?? 0;
  const newBalancePaise = balancePaise + getBalanceChangePaise({ kind, amountPaise });

  function confirmLargeRefund(): Promise<boolean> {
    return requestConfirmation({
      title: t('payments.refundAboveAdvance.title'),
      message: t('payments.refundAboveAdvance.message', { amount: format.rupees(newBalancePaise) }),
      confirmLabel: t('payments.adjustment.refund.action'),
    });
  }

  async function handleSave(fields: AdjustmentFields): Promise<SaveResult | null> {
    if (kind === 'refund' && fields.amountPaise > acceptedPaise && !(await confirmLargeRefund())) return null;
    saveAdjustment(ledger, { ...fields, farmerId: farmer.id, kind }, adjustment?.id);
    return {};
  }

  return (
    <FormScreen
      title={t(adjustment ? `terms.adjustmentKinds.${kind}` : `payments.adjustment.${kind}.action`)}
      subtitle={farmer.name}
      form={form}
      onSave={handleSave}
      deletion={deletion}
      summary={<BalancePreview balancePaise={newBalancePaise} />}
    >
      <Banner message={t(`payments.adjustment.${kind}.description`)} />
      <AmountField control={control} name="amountPaise" label={t('common.amount')} />
      <DateField
        control={control}
        name="date"
        label={t(kind === 'opening_due' ? 'farmers.form.dueSince' : 'common.date')}
        maximumDate={today}
      />
      <TextField control={control} name="note" label={t('common.note')} isOptional multiline />
    </FormScreen>
  );
}

export function AdjustmentFormScreen({ route }: ScreenProps<'AdjustmentForm'>): ReactElement {
  return (
    <FormLoader loadData={(ledger) => loadAdjustmentDraft(ledger, route.params)}>
      {(draft) => <AdjustmentForm {...draft} />}
    </FormLoader>
  );
}
