import { z } from 'zod';

import type { FieldSchemas } from '@/components/common/form/fieldSchemas';
import type { BusinessDate } from '@/domain/dates';
import type { Farmer } from '@/domain/entities';
import { formatPhone } from '@/domain/phone';
import type { Localizer } from '@/i18n/localizer';

export type FarmerIdentityValues = Record<'name' | 'fatherName' | 'village' | 'phone', string>;
export type FarmerIdentity = Pick<Farmer, keyof FarmerIdentityValues>;

export type FarmerFormValues = FarmerIdentityValues & { openingDuePaise: string; openingDueDate: string };
export type FarmerFormOutput = FarmerIdentity & { openingDuePaise: number | null; openingDueDate: string };

export function createFarmerSchema(
  fields: FieldSchemas,
  { t }: Localizer,
): z.ZodType<FarmerFormOutput, FarmerFormValues> {
  return z.object({
    name: fields.text(t('common.name')),
    fatherName: fields.optional(fields.text(t('farmers.form.fatherName'))),
    village: fields.optional(fields.text(t('common.village'))),
    phone: fields.optional(fields.phone()),
    openingDuePaise: fields.optional(
      fields.amount(t('terms.adjustmentKinds.opening_due'), { allowsZero: true }),
    ),
    openingDueDate: z.string(),
  });
}

export function buildFarmerFormValues(
  farmer: Partial<FarmerIdentity>,
  today: BusinessDate,
): FarmerFormValues {
  return {
    name: farmer.name ?? '',
    fatherName: farmer.fatherName ?? '',
    village: farmer.village ?? '',
    phone: farmer.phone ? formatPhone(farmer.phone) : '',
    openingDuePaise: '',
    openingDueDate: today,
  };
}
