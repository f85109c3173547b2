import { z } from 'zod';

import type { FieldSchemas } from '@/components/common/form/fieldSchemas';
import type { AppForm } from '@/components/common/form/useAppForm';
import { HOUR_METER_RULES } from '@/components/fleet/HourMeterField';
import type { Ledger } from '@/db/ledger';
import type { FuelFillInput } from '@/db/repositories/fuelFills';
import { findFillReadingViolation } from '@/db/repositories/meterReadings';
import type { FuelFill } from '@/domain/entities';
import { isFuelTotalConsistent } from '@/domain/fuelAmounts';
import { calculateAmountPaise } from '@/domain/money';
import type { Localizer } from '@/i18n/localizer';
import type { CapturedImage } from '@/services/photos/Photos';

import { describeReadingViolation } from './describeReadingViolation';

export const METER_CONDITIONS = ['working', 'broken', 'new'] as const;
export type MeterCondition = (typeof METER_CONDITIONS)[number];

export interface FuelFillValues {
  tractorId: string | null;
  date: string;
  litres: string;
  pricePerLitrePaise: string;
  totalPaise: string;
  hourMeter: string;
  meterCondition: MeterCondition;
  fullTank: boolean;
  isAfterMissedFill: boolean;
  hasSupplier: boolean;
  supplierFarmerId: string | null;
  photoId: string | null;
  /** An image in the cache directory. Saving the fill stores it in place of `photoId`. */
  newPhoto: CapturedImage | null;
}

export type FuelFillOutput = FuelFillInput & Pick<FuelFillValues, 'newPhoto'>;
export type FuelFillForm = AppForm<FuelFillValues, FuelFillOutput>;

/** `editedFill` is `null` for a new fill. */
export function createFuelFillSchema(
  fields: FieldSchemas,
  localizer: Localizer,
  ledger: Ledger,
  editedFill: FuelFill | null,
): z.ZodType<FuelFillOutput, FuelFillValues> {
  const { t, format } = localizer;
  return z
    .object({
      tractorId: fields.choice(t('common.tractor')),
      date: z.string(),
      litres: fields.decimal(t('fuel.form.litres')),
      pricePerLitrePaise: fields.amount(t('fuel.form.price')),
      totalPaise: fields.amount(t('common.total')),
      hourMeter: fields.optional(fields.decimal(t('fleet.hourMeter'), HOUR_METER_RULES)),
      meterCondition: z.enum(METER_CONDITIONS),
      fullTank: z.boolean(),
      isAfterMissedFill: z.boolean(),
      hasSupplier: z.boolean(),
      supplierFarmerId: z.string().nullable(),
      photoId: z.string().nullable(),
      newPhoto: z.custom<CapturedImage | null>(),
    })
    .transform(({ meterCondition, hasSupplier, ...fill }, context) => {
      function addIssue(field: keyof FuelFillValues, message: string): void {
        context.addIssue({ code: 'custom', path: [field], message });
      }
      const { tractorId, date, hourMeter } = fill;
      const isNewMeter = meterCondition === 'new';

      if (!isFuelTotalConsistent(fill)) {
        const amount = format.rupees(calculateAmountPaise(fill.litres, fill.pricePerLitrePaise));
        addIssue('totalPaise', t('fuel.form.totalMismatch', { amount }));
      }
      if (hourMeter !== null) {
        const violation = findFillReadingViolation(
          ledger,
          { tractorId, date, record: editedFill },
          { hourMeter, isNewMeter },
        );
        if (violation) addIssue('hourMeter', describeReadingViolation(violation, localizer));
      } else if (meterCondition !== 'broken') {
        addIssue('hourMeter', t('validation.required', { field: t('fleet.hourMeter') }));
      }
      if (hasSupplier && fill.supplierFarmerId === null) {
        addIssue('supplierFarmerId', t('validation.notChosen', { field: t('common.farmer') }));
      }
      return { ...fill, isNewMeter, supplierFarmerId: hasSupplier ? fill.supplierFarmerId : null };
    });
}
