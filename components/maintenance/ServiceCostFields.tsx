import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ChipField } from '@/components/common/form/ChipField';
import { AmountField } from '@/components/common/form/TextField';
import type { AppForm } from '@/components/common/form/useAppForm';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { SettledCostsBanner } from '@/components/expenses/SettledCostsBanner';
import { formatPositiveRupeeInput } from '@/domain/money';

import { useLinkableExpenses } from './queries';
import type { ServiceOutput, ServiceValues } from './serviceForm';

interface ServiceCostFieldsProps {
  form: AppForm<ServiceValues, ServiceOutput>;
  tractorId: string;
  /** False once the service has an expense. */
  canLinkExpense: boolean;
}

/** The day's servicing expenses are offered first, so that one bill is not entered twice. */
export function ServiceCostFields({ form, tractorId, canLinkExpense }: ServiceCostFieldsProps): ReactElement {
  const { t, format, language } = useLocalizer();
  const { control } = form;
  const [date, selectedId] = useWatch({ control, name: ['date', 'expenseId'] });
  const { data: expenses = [] } = useLinkableExpenses({ tractorId, date, selectedId });

  function copyExpenseAmount(expenseId: string | null): void {
    const expense = expenses.find(({ id }) => id === expenseId);
    form.setValue('costPaise', formatPositiveRupeeInput(expense?.amountPaise, language));
  }

  const expenseOptions = expenses.map(({ id, amountPaise, category }) => ({
    value: id,
    label: `${format.rupees(amountPaise)} · ${t(`terms.expenseCategories.${category}`)}`,
  }));
  return (
    <>
      {canLinkExpense && expenses.length > 0 && (
        <ChipField<ServiceValues, ServiceOutput, string | null>
          control={control}
          name="expenseId"
          label={t('maintenance.service.existingExpense')}
          options={[{ value: null, label: t('maintenance.service.newExpense') }, ...expenseOptions]}
          onChange={copyExpenseAmount}
        />
      )}
      {selectedId === null && <SettledCostsBanner date={date} category="service" />}
      {(!canLinkExpense || selectedId === null) && (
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
