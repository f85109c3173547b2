import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';

import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { DateField } from '@/components/common/form/DateField';
import { NumberField, TextField } from '@/components/common/form/TextField';
import type { AppForm } from '@/components/common/form/useAppForm';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { SectionHeader } from '@/components/common/SectionHeader';
import { TextButton } from '@/components/common/TextButton';
import type { ContractTermsInput } from '@/db/repositories/contracts';
import { calculateMilestoneShares, calculateRemainingPercent } from '@/domain/contractTerms';
import { addDays } from '@/domain/dates';
import { formatDecimalInput } from '@/domain/decimalInput';
import { MAX_LINE_COUNT } from '@/domain/limits';

import { type ContractFormValues, MILESTONE_INTERVAL_DAYS } from './contractForm';
import { useTypedPaymentTerms } from './useTypedPaymentTerms';

export function MilestoneFields({
  form,
}: {
  form: AppForm<ContractFormValues, ContractTermsInput>;
}): ReactElement {
  const { t, format, language } = useLocalizer();
  const ledger = useLedger();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'milestones' });
  const terms = useTypedPaymentTerms(control);
  const shares = calculateMilestoneShares(terms);

  function addMilestone(): void {
    const { milestones, date } = form.getValues();
    const remainingPercent = calculateRemainingPercent(terms.milestones);
    append({
      id: ledger.createId(),
      title: '',
      percent: Number(remainingPercent) > 0 ? formatDecimalInput(remainingPercent, language) : '',
      dueDate: addDays(milestones.at(-1)?.dueDate ?? date, MILESTONE_INTERVAL_DAYS),
    });
  }

  return (
    <>
      <SectionHeader title={t('contracts.milestones.title')} />
      {fields.map((field, index) => (
        <Card key={field.id} className="gap-2">
          <TextField
            control={control}
            name={`milestones.${index}.title`}
            label={t('contracts.milestones.name', { number: index + 1 })}
          />
          <Columns>
            <NumberField
              control={control}
              name={`milestones.${index}.percent`}
              label={t('contracts.milestones.percent')}
              suffix="%"
              hint={terms.totalValuePaise > 0 ? format.rupees(shares[index]?.sharePaise ?? 0) : null}
            />
            <DateField
              control={control}
              name={`milestones.${index}.dueDate`}
              label={t('contracts.milestones.dueDate')}
            />
          </Columns>
          {fields.length > 1 && (
            <TextButton
              label={t('contracts.milestones.remove', { number: index + 1 })}
              icon="close"
              tone="danger"
              className="-my-2 self-end"
              onPress={() => remove(index)}
            />
          )}
        </Card>
      ))}
      {fields.length < MAX_LINE_COUNT && (
        <TextButton label={t('contracts.milestones.add')} icon="plus" onPress={addMilestone} />
      )}
    </>
  );
}
