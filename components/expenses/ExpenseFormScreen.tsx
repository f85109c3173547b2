import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ChipField } from '@/components/common/form/ChipField';
import { DateField } from '@/components/common/form/DateField';
import { FormLoader } from '@/components/common/form/FormLoader';
import { FormScreen } from '@/components/common/form/FormScreen';
import { AmountField, TextField } from '@/components/common/form/TextField';
import { useAppForm } from '@/components/common/form/useAppForm';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import type { ScreenProps } from '@/components/common/navigation';
import { buildDeletionHandlers } from '@/components/common/recordDeletion';
import { buildCategoryOptions } from '@/components/common/termOptions';
import { DriverField } from '@/components/drivers/DriverField';
import { TractorField } from '@/components/fleet/TractorField';
import type { CostEntryDetails } from '@/db/reports/entries';
import { isLineEntryId } from '@/db/repositories/expenseLines';
import { saveExpense } from '@/db/repositories/expenses';
import { formatRupeeInput } from '@/domain/money';

import { getLinkedId } from './costLink';
import { CostLinkField } from './CostLinkField';
import {
  createExpenseSchema,
  EXPENSE_LINK_TYPES,
  loadExpenseValues,
  type ExpenseValues,
} from './expenseForm';
import { useLinkableCosts } from './queries';
import { RecordedServiceBanner } from './RecordedServiceBanner';

interface ExpenseFormProps {
  initialValues: ExpenseValues;
  expenseId?: string;
}

function ExpenseForm({ initialValues, expenseId }: ExpenseFormProps): ReactElement {
  const { t, language } = useLocalizer();
  const ledger = useLedger();
  const today = useToday();
  const form = useAppForm(
    (fields, localizer) => createExpenseSchema(ledger, fields, localizer),
    initialValues,
  );
  const { control } = form;
  const [category, date, link] = useWatch({ control, name: ['category', 'date', 'link'] });
  const { data: linkableCosts = [] } = useLinkableCosts({
    date,
    category,
    targetTypes: EXPENSE_LINK_TYPES,
    linkedId: getLinkedId(link),
  });

  /** Correcting the category keeps a saved link to a settlement line, or the cost would count twice. */
  function resetLink(): void {
    if (link !== initialValues.link || !isLineEntryId(link)) form.resetField('link', { defaultValue: null });
  }

  function copyLinkedCost({ amountPaise, tractorId }: CostEntryDetails): void {
    form.setValue('amount', formatRupeeInput(amountPaise, language), { shouldValidate: true });
    form.setValue('tractorId', tractorId);
  }

  return (
    <FormScreen
      title={t(expenseId ? 'expenses.edit' : 'expenses.add')}
      form={form}
      onSave={(expense) => {
        saveExpense(ledger, expense, expenseId);
        return {};
      }}
      deletion={
        expenseId
          ? {
              title: t('expenses.deleteTitle'),
              ...buildDeletionHandlers(ledger, 'expense', expenseId),
            }
          : undefined
      }
    >
      <ChipField
        control={control}
        name="category"
        label={t('expenses.category')}
        options={buildCategoryOptions(t)}
        onChange={resetLink}
      />
      <AmountField control={control} name="amount" label={t('common.amount')} />
      <DateField control={control} name="date" label={t('common.date')} maximumDate={today} />
      <CostLinkField control={control} name="link" costs={linkableCosts} onLink={copyLinkedCost} />
      {!expenseId && category === 'service' && <RecordedServiceBanner date={date} />}
      {category === 'wages' && (
        <DriverField control={control} name="driverId" hint={t('expenses.wagesHint')} />
      )}
      <TractorField control={control} name="tractorId" isOptional />
      <TextField control={control} name="note" label={t('common.note')} isOptional multiline />
    </FormScreen>
  );
}

export function ExpenseFormScreen({ route: { params } }: ScreenProps<'ExpenseForm'>): ReactElement {
  const { language } = useLocalizer();
  return (
    <FormLoader loadData={(ledger) => loadExpenseValues(ledger, params, language)}>
      {(values) => <ExpenseForm initialValues={values} expenseId={params?.expenseId} />}
    </FormLoader>
  );
}
