import type { ReactElement } from 'react';
import { z } from 'zod';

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
import { saveRecord } from '@/db/records';
import { MAX_NOTE_LENGTH } from '@/domain/limits';
import { formatPositiveRupeeInput } from '@/domain/money';

import { DriverBalanceCard } from './DriverBalanceCard';
import { loadDriverEntryDraft, type DriverEntryDraft } from './driverEntryDraft';

function DriverEntryForm({ driver, entry }: DriverEntryDraft): ReactElement {
  const { t, format, language } = useLocalizer();
  const ledger = useLedger();
  const today = useToday();
  const { id, kind } = entry;
  const form = useAppForm(
    (fields) =>
      z.object({
        amount: fields.amount(t('common.amount')),
        date: z.string(),
        note: fields.optional(fields.text(t('common.note'), MAX_NOTE_LENGTH)),
      }),
    {
      amount: formatPositiveRupeeInput(entry.amountPaise, language),
      date: entry.date,
      note: entry.note ?? '',
    },
  );
  const { control } = form;

  return (
    <FormScreen
      title={t(`drivers.kinds.${kind}`)}
      subtitle={driver.name}
      form={form}
      onSave={({ amount, date, note }) => {
        saveRecord(ledger, 'driverEntry', { ...entry, amountPaise: amount, date, note }, id);
        return {};
      }}
      deletion={
        id
          ? {
              title: t('drivers.deleteEntryTitle'),
              ...buildDeletionHandlers(ledger, 'driverEntry', id),
            }
          : undefined
      }
    >
      {!id && <DriverBalanceCard driver={driver} />}
      <AmountField
        control={control}
        name="amount"
        label={t('common.amount')}
        hint={t(`drivers.entryHints.${kind}`, { date: format.date(entry.date) })}
      />
      {/* A wage's id derives from its date, so that date cannot change. */}
      {kind !== 'wage' && (
        <DateField control={control} name="date" label={t('common.date')} maximumDate={today} />
      )}
      <TextField control={control} name="note" label={t('common.note')} isOptional multiline />
    </FormScreen>
  );
}

export function DriverEntryFormScreen({ route }: ScreenProps<'DriverEntryForm'>): ReactElement {
  return (
    <FormLoader loadData={(ledger) => loadDriverEntryDraft(ledger, route.params)}>
      {(draft) => <DriverEntryForm {...draft} />}
    </FormLoader>
  );
}
