import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { ChipField } from '@/components/common/form/ChipField';
import type { FieldSchemas } from '@/components/common/form/fieldSchemas';
import { FormLoader } from '@/components/common/form/FormLoader';
import { FormScreen } from '@/components/common/form/FormScreen';
import { FormTotal } from '@/components/common/form/FormTotal';
import { SwitchField } from '@/components/common/form/SwitchField';
import { AmountField, NameField } from '@/components/common/form/TextField';
import { useAppForm } from '@/components/common/form/useAppForm';
import type { SaveResult } from '@/components/common/form/useFormSubmission';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { buildDeletionHandlers } from '@/components/common/recordDeletion';
import { findRecord, saveRecord } from '@/db/records';
import { calculateMonthlyEmiPaise } from '@/domain/borrowing';
import { INSTALMENT_FREQUENCIES, type InstalmentFrequency, type Loan, type Payload } from '@/domain/entities';
import { formatRupeeInput, parseRupeeInput } from '@/domain/money';
import type { Localizer } from '@/i18n/localizer';

interface LoanFormValues {
  lender: string;
  instalment: string;
  frequency: InstalmentFrequency;
  outstanding: string;
  isClosed: boolean;
}

function createLoanSchema(
  fields: FieldSchemas,
  { t }: Localizer,
): z.ZodType<Payload<'loan'>, LoanFormValues> {
  return z
    .object({
      lender: fields.text(t('credit.loans.lender')),
      instalment: fields.amount(t('credit.loans.instalment')),
      frequency: z.enum(INSTALMENT_FREQUENCIES),
      outstanding: fields.amount(t('credit.loans.outstanding'), { allowsZero: true }),
      isClosed: z.boolean(),
    })
    .transform(({ instalment, outstanding, ...loan }) => ({
      ...loan,
      instalmentPaise: instalment,
      outstandingPaise: outstanding,
    }));
}

function LoanForm({ loan }: { loan?: Loan }): ReactElement {
  const { t, format, language } = useLocalizer();
  const ledger = useLedger();
  const form = useAppForm(createLoanSchema, {
    lender: loan?.lender ?? '',
    instalment: loan ? formatRupeeInput(loan.instalmentPaise, language) : '',
    frequency: loan?.frequency ?? 'monthly',
    outstanding: loan ? formatRupeeInput(loan.outstandingPaise, language) : '',
    isClosed: loan?.isClosed ?? false,
  });
  const { control } = form;
  const [instalment, frequency] = useWatch({ control, name: ['instalment', 'frequency'] });
  const monthlyEmiPaise = calculateMonthlyEmiPaise({
    instalmentPaise: parseRupeeInput(instalment, language) ?? 0,
    frequency,
  });

  function saveLoan(payload: Payload<'loan'>): SaveResult {
    saveRecord(ledger, 'loan', payload, loan?.id);
    return {};
  }

  return (
    <FormScreen
      title={t(loan ? 'credit.loans.edit' : 'credit.loans.add')}
      form={form}
      onSave={saveLoan}
      deletion={
        loan && {
          title: t('credit.loans.deleteTitle'),
          ...buildDeletionHandlers(ledger, 'loan', loan.id),
        }
      }
      summary={<FormTotal label={t('credit.loans.perMonth')} value={format.rupees(monthlyEmiPaise)} />}
    >
      <NameField control={control} name="lender" label={t('credit.loans.lender')} />
      <AmountField control={control} name="instalment" label={t('credit.loans.instalment')} />
      <ChipField
        control={control}
        name="frequency"
        label={t('credit.loans.frequency')}
        options={INSTALMENT_FREQUENCIES.map((value) => ({
          value,
          label: t(`credit.loans.frequencies.${value}`),
        }))}
      />
      <AmountField control={control} name="outstanding" label={t('credit.loans.outstanding')} />
      {loan && (
        <SwitchField
          control={control}
          name="isClosed"
          label={t('credit.loans.closed')}
          hint={t('credit.loans.closedHint')}
        />
      )}
    </FormScreen>
  );
}

export function LoanFormScreen({ route }: ScreenProps<'LoanForm'>): ReactElement {
  const loanId = route.params?.loanId;
  if (!loanId) return <LoanForm />;
  return (
    <FormLoader loadData={(ledger) => findRecord(ledger, 'loan', loanId)}>
      {(loan) => <LoanForm loan={loan} />}
    </FormLoader>
  );
}
