import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { SelectField } from '@/components/common/form/SelectField';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { Option } from '@/components/common/option';
import type { PaymentFormOutput, PaymentFormValues } from '@/components/payments/paymentDraft';
import { findPaymentTarget, getLinkId } from '@/components/payments/paymentTargets';
import { usePaymentTargets } from '@/components/payments/queries';

interface PaymentLinkFieldProps {
  control: Control<PaymentFormValues, unknown, PaymentFormOutput>;
  initialValues: PaymentFormValues;
  onChange: () => void;
}

/** Hidden while the farmer has nothing to link a payment to. */
export function PaymentLinkField({
  control,
  initialValues,
  onChange,
}: PaymentLinkFieldProps): ReactElement | null {
  const { t, format } = useLocalizer();
  const farmerId = useWatch({ control, name: 'farmerId' });
  const { data: targets } = usePaymentTargets(farmerId);
  if (!targets) return null;

  const options: Option<string | null>[] = targets.map(({ link, title, unpaidPaise }) => ({
    value: getLinkId(link),
    label: title,
    description: t('payments.amountLeft', { amount: format.rupees(unpaidPaise) }),
  }));
  const initialLinkId = farmerId === initialValues.farmerId ? initialValues.linkId : null;
  if (initialLinkId !== null && !findPaymentTarget(targets, initialLinkId)) {
    options.unshift({ value: initialLinkId, label: t('payments.currentLink') });
  }
  if (options.length === 0) return null;

  return (
    <SelectField
      control={control}
      name="linkId"
      label={t('payments.link')}
      options={[{ value: null, label: t('payments.oldestFirst') }, ...options]}
      onChange={onChange}
    />
  );
}
