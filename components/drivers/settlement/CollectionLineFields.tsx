import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/common/Banner';
import { DetailRow } from '@/components/common/DetailRow';
import { AmountField } from '@/components/common/form/TextField';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { FarmerField } from '@/components/farmers/FarmerField';
import { useFarmerBalance } from '@/components/farmers/queries';
import type { AccountEntry } from '@/db/schema';
import { parseRupeeInput } from '@/domain/money';

import type { SettlementForm } from './settlementSchema';

interface CollectionLineFieldsProps {
  form: SettlementForm;
  index: number;
  /** The day's cash payments that no line links yet. */
  unlinkedPayments: AccountEntry[];
  onLink: (payment: AccountEntry) => void;
}

/** A line that links a recorded payment is read-only. Any other line credits the farmer that it names. */
export function CollectionLineFields({
  form: { control },
  index,
  unlinkedPayments,
  onLink,
}: CollectionLineFieldsProps): ReactElement {
  const { t, format, language } = useLocalizer();
  const line = `collections.${index}` as const;
  const [farmerId, paymentId, amount] = useWatch({
    control,
    name: [`${line}.farmerId`, `${line}.paymentId`, `${line}.amount`],
  });
  const { data: farmer } = useFarmerBalance(farmerId);

  if (paymentId) {
    return (
      <DetailRow
        label={farmer?.name ?? t('common.farmer')}
        value={format.rupees(parseRupeeInput(amount, language) ?? 0)}
      />
    );
  }

  const payment = unlinkedPayments.find((candidate) => candidate.farmerId === farmerId);
  return (
    <>
      <FarmerField control={control} name={`${line}.farmerId`} />
      {payment && (
        <Banner
          tone="warning"
          message={t('drivers.settlement.paymentExists', { amount: format.rupees(payment.amountPaise) })}
          action={{ label: t('drivers.settlement.linkPayment'), onPress: () => onLink(payment) }}
        />
      )}
      <AmountField
        control={control}
        name={`${line}.amount`}
        label={t('drivers.settlement.farmerPaid')}
        hint={t('drivers.settlement.creditHint')}
      />
    </>
  );
}
