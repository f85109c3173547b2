import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { FieldSchemas } from '@/components/common/form/fieldSchemas';
import type { AppForm } from '@/components/common/form/useAppForm';
import { MINUTES_PER_HOUR, toTotalMinutes } from '@/domain/duration';
import { PAYMENT_MODES, UNITS, type PaymentMode, type Unit, type WorkSession } from '@/domain/entities';
import { MAX_AMOUNT_PAISE, MAX_DURATION_MINUTES, MAX_NOTE_LENGTH } from '@/domain/limits';
import { calculateSessionAmountPaise, type SessionWork } from '@/domain/sessionAmount';
import type { Localizer } from '@/i18n/localizer';

type SessionLinks = Pick<WorkSession, 'implementId' | 'tractorId' | 'driverId' | 'contractId' | 'date'>;

interface WorkValues {
  unit: Unit;
  quantity: string;
  hours: string;
  minutes: string;
  rate: string;
}

export interface SessionValues extends WorkValues, SessionLinks {
  farmerId: string | null;
  note: string;
  receivedPaise: string;
  paymentMode: PaymentMode;
}

export interface SessionOutput extends SessionWork, SessionLinks {
  farmerId: string;
  note: string | null;
  receivedPaise: number | null;
  paymentMode: PaymentMode;
}

export type SessionAppForm = AppForm<SessionValues, SessionOutput>;

export function getRateLabel(unit: Unit, t: TFunction): string {
  return unit === 'fixed' ? t('sessions.form.price') : t(`sessions.ratePer.${unit}`);
}

/** Validates the measure that `unit` uses, and ignores the hidden fields. A contract session needs no rate. */
export function createWorkSchema(
  fields: FieldSchemas,
  { t, format }: Localizer,
  { unit, contractId }: SessionValues,
): z.ZodType<SessionWork, WorkValues> {
  const hiddenField = z.string().transform(() => null);
  const hoursField = fields.optional(fields.integer(t('sessions.form.hours'), { allowsZero: true }));
  const minutesField = fields.optional(
    fields.integer(t('sessions.form.minutes'), { allowsZero: true, max: MINUTES_PER_HOUR - 1 }),
  );
  const rateField = fields.amount(getRateLabel(unit, t), { allowsZero: true });
  const durationLabel = t('sessions.form.duration');
  const isHourly = unit === 'hour';

  return z
    .object({
      unit: z.enum(UNITS),
      quantity: isHourly || unit === 'fixed' ? hiddenField : fields.decimal(t('sessions.form.quantity')),
      hours: isHourly ? hoursField : hiddenField,
      minutes: isHourly ? minutesField : hiddenField,
      rate: contractId ? rateField.or(hiddenField) : rateField,
    })
    .transform(({ quantity, hours, minutes, rate }) => ({
      unit,
      quantity: unit === 'fixed' ? '1' : quantity,
      durationMinutes: isHourly ? toTotalMinutes({ hours: hours ?? 0, minutes: minutes ?? 0 }) : null,
      ratePaise: rate ?? 0,
    }))
    .refine((work) => work.durationMinutes !== 0, {
      path: ['hours'],
      error: t('validation.notPositive', { field: durationLabel }),
    })
    .refine((work) => (work.durationMinutes ?? 0) <= MAX_DURATION_MINUTES, {
      path: ['hours'],
      error: t('validation.tooLarge', { field: durationLabel, limit: format.duration(MAX_DURATION_MINUTES) }),
    })
    .refine((work) => calculateSessionAmountPaise(work) <= MAX_AMOUNT_PAISE, {
      path: ['rate'],
      error: t('validation.tooLarge', { field: t('common.amount'), limit: format.rupees(MAX_AMOUNT_PAISE) }),
    });
}

export function createSessionSchema(
  fields: FieldSchemas,
  localizer: Localizer,
  values: SessionValues,
): z.ZodType<SessionOutput, SessionValues> {
  const { t } = localizer;
  return z
    .object({
      farmerId: fields.choice(t('common.farmer')),
      implementId: z.string().nullable(),
      tractorId: z.string().nullable(),
      driverId: z.string().nullable(),
      contractId: z.string().nullable(),
      date: z.string(),
      note: fields.optional(fields.text(t('common.note'), MAX_NOTE_LENGTH)),
      receivedPaise: fields.optional(fields.amount(t('sessions.form.received'), { allowsZero: true })),
      paymentMode: z.enum(PAYMENT_MODES),
    })
    .and(createWorkSchema(fields, localizer, values));
}
