import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { AmountField } from '@/components/common/form/TextField';
import type { AppForm } from '@/components/common/form/useAppForm';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { getLinkedId } from '@/components/expenses/costLink';
import { CostLinkField } from '@/components/expenses/CostLinkField';
import { formatRupeeInput } from '@/domain/money';

import { useLinkableServiceCosts } from './queries';
import type { ServiceOutput, ServiceValues } from './serviceForm';

interface ServiceCostFieldsProps {
  form: AppForm<ServiceValues, ServiceOutput>;
  tractorId: string;
  /** False once the service has an expense. */
  canLinkExpense: boolean;
}

/** The day's recorded servicing is offered first, so that one bill is not entered twice. */
export function ServiceCostFields({ form, tractorId, canLinkExpense }: ServiceCostFieldsProps): ReactElement {
  const { t, language } = useLocalizer();
  const { control } = form;
  const [date, link] = useWatch({ control, name: ['date', 'link'] });
  const linkedId = getLinkedId(link);
  const { data: linkableCosts = [] } = useLinkableServiceCosts({ tractorId, date, linkedId });

  return (
    <>
      {canLinkExpense && (
        <CostLinkField
          control={control}
          name="link"
          costs={linkableCosts}
          onLink={(cost) =>
            form.setValue('costPaise', formatRupeeInput(cost.amountPaise, language), { shouldValidate: true })
          }
          onUnlink={() => form.setValue('costPaise', '')}
        />
      )}
      {(!canLinkExpense || linkedId === null) && (
        <AmountField
          control={control}
          name="costPaise"
          label={t('maintenance.service.cost')}
          hint={t('maintenance.service.costHint')}
          isOptional
        />
      )}
    </>
  );
}
