import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { Columns } from '@/components/common/Columns';
import { ChipField } from '@/components/common/form/ChipField';
import { AmountField, TextField } from '@/components/common/form/TextField';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { buildCategoryOptions } from '@/components/common/termOptions';
import { TextButton } from '@/components/common/TextButton';
import { getLinkedId } from '@/components/expenses/costLink';
import { CostLinkField } from '@/components/expenses/CostLinkField';
import { useLinkableCosts } from '@/components/expenses/queries';
import { findRecord } from '@/db/records';
import { MAX_LINE_COUNT } from '@/domain/limits';
import { formatRupeeInput } from '@/domain/money';

import { LineCard } from './LineCard';
import { createBlankExpenseLine } from './settlementDraft';
import { LINE_LINK_TYPES, type SettlementForm } from './settlementSchema';

function ExpenseLineFields({ form, index }: { form: SettlementForm; index: number }): ReactElement {
  const { t, language } = useLocalizer();
  const ledger = useLedger();
  const { control } = form;
  const line = `expenses.${index}` as const;
  const [date, category, link] = useWatch({ control, name: ['date', `${line}.category`, `${line}.link`] });
  const { data: linkableCosts = [] } = useLinkableCosts({
    date,
    category,
    targetTypes: LINE_LINK_TYPES,
    linkedId: getLinkedId(link),
  });

  /** Correcting the category keeps a saved link to an expense, or the cost would count twice. */
  function resetLink(): void {
    const isSavedLink = form.formState.defaultValues?.expenses?.some((savedLine) => savedLine?.link === link);
    if (link !== null && isSavedLink && findRecord(ledger, 'expense', link)) return;
    form.setValue(`${line}.link`, null);
    form.clearErrors(`${line}.link`);
  }

  return (
    <>
      <ChipField
        control={control}
        name={`${line}.category`}
        label={t('expenses.category')}
        hint={category === 'wages' ? t('drivers.settlement.wagesLineHint') : null}
        options={buildCategoryOptions(t)}
        onChange={resetLink}
      />
      <Columns minColumnWidth={120}>
        <AmountField control={control} name={`${line}.amount`} label={t('common.amount')} />
        <TextField control={control} name={`${line}.label`} label={t('common.note')} />
      </Columns>
      <CostLinkField
        control={control}
        name={`${line}.link`}
        costs={linkableCosts}
        onLink={(cost) =>
          form.setValue(`${line}.amount`, formatRupeeInput(cost.amountPaise, language), {
            shouldValidate: true,
          })
        }
      />
    </>
  );
}

/** What the driver paid during the shift, one card per item. */
export function ExpenseLines({ form }: { form: SettlementForm }): ReactElement {
  const { t } = useLocalizer();
  const ledger = useLedger();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'expenses' });

  return (
    <>
      {fields.map((field, index) => (
        <LineCard
          key={field.id}
          title={t('drivers.settlement.expenseLine', { number: index + 1 })}
          onRemove={() => remove(index)}
        >
          <ExpenseLineFields form={form} index={index} />
        </LineCard>
      ))}
      {fields.length < MAX_LINE_COUNT && (
        <TextButton
          icon="plus"
          label={t('expenses.add')}
          className="-my-2"
          onPress={() => append(createBlankExpenseLine(ledger))}
        />
      )}
    </>
  );
}
