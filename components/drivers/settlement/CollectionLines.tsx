import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { FieldFrame } from '@/components/common/form/FieldFrame';
import { AmountField } from '@/components/common/form/TextField';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { Icon } from '@/components/common/Icon';
import { TextButton } from '@/components/common/TextButton';
import { useLinkablePayments } from '@/components/drivers/queries';
import type { AccountEntry } from '@/db/schema';
import { MAX_LINE_COUNT } from '@/domain/limits';
import { convertPaiseToRupees, formatRupeeInput } from '@/domain/money';

import { CollectionLineFields } from './CollectionLineFields';
import { LineCard } from './LineCard';
import type { CollectionLineValues, SettlementForm } from './settlementSchema';
import { useTypedShift } from './useTypedShift';

function CashCollectedField({ form }: { form: SettlementForm }): ReactElement {
  const { t, format } = useLocalizer();
  const { cashCollectedPaise, unassignedPaise } = useTypedShift(form);
  return (
    <AmountField
      control={form.control}
      name="cashCollected"
      label={t('drivers.settlement.cashCollected')}
      placeholder={format.decimal(convertPaiseToRupees(cashCollectedPaise))}
      hint={
        unassignedPaise > 0
          ? t('drivers.settlement.unassigned', { amount: format.rupees(unassignedPaise) })
          : null
      }
    />
  );
}

/** The cash that the driver collected, and its split by farmer. Payments already recorded are offered first. */
export function CollectionLines({
  form,
  settlementId,
}: {
  form: SettlementForm;
  settlementId?: string;
}): ReactElement {
  const { t, format, language } = useLocalizer();
  const ledger = useLedger();
  const { control } = form;
  const { fields, append, remove, update } = useFieldArray({ control, name: 'collections' });
  const { data: payments = [] } = useLinkablePayments(useWatch({ control, name: 'date' }), settlementId);
  const unlinkedPayments = payments.filter(
    (payment) => !fields.some((line) => line.paymentId === payment.id),
  );
  const canAddLine = fields.length < MAX_LINE_COUNT;

  function createLinkedLine({ id, farmerId, amountPaise }: AccountEntry): CollectionLineValues {
    return {
      lineId: ledger.createId(),
      farmerId,
      paymentId: id,
      amount: formatRupeeInput(amountPaise, language),
    };
  }

  return (
    <>
      <CashCollectedField form={form} />
      {fields.map((field, index) => (
        <LineCard
          key={field.id}
          title={t(field.paymentId ? 'drivers.settlement.linkedLine' : 'drivers.settlement.collectionLine')}
          onRemove={() => remove(index)}
        >
          <CollectionLineFields
            form={form}
            index={index}
            unlinkedPayments={unlinkedPayments}
            onLink={(payment) => update(index, createLinkedLine(payment))}
          />
        </LineCard>
      ))}
      {canAddLine && unlinkedPayments.length > 0 && (
        <FieldFrame label={t('drivers.settlement.recordedPayments')}>
          <ChipRow>
            {unlinkedPayments.map((payment) => (
              <Chip
                key={payment.id}
                leading={<Icon name="plus" size={18} />}
                label={`${payment.farmerName ?? t('common.farmer')} · ${format.rupees(payment.amountPaise)}`}
                onPress={() => append(createLinkedLine(payment))}
              />
            ))}
          </ChipRow>
        </FieldFrame>
      )}
      {canAddLine && (
        <TextButton
          icon="plus"
          label={t('drivers.settlement.addCollection')}
          className="-my-2"
          onPress={() =>
            append(
              { lineId: ledger.createId(), farmerId: null, paymentId: null, amount: '' },
              { shouldFocus: false },
            )
          }
        />
      )}
    </>
  );
}
