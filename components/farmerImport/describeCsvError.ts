import type { TFunction } from 'i18next';

import { truncateText } from '@/components/common/truncateText';
import type { FarmerCsvError } from '@/documents/farmerTable/parseRow';
import type { FarmerField } from '@/documents/farmerTable/vocabulary';

const MAX_QUOTED_LENGTH = 40;

const FIELD_LABEL_KEYS = {
  name: 'common.name',
  openingDue: 'terms.adjustmentKinds.opening_due',
  village: 'common.village',
  phone: 'common.phone',
  fatherName: 'account.fields.fatherName',
  dueDate: 'farmers.form.dueSince',
} as const;

export function getFieldLabel(field: FarmerField, t: TFunction): string {
  return t(FIELD_LABEL_KEYS[field]);
}

export function truncateCell(text: string): string {
  return truncateText(text, MAX_QUOTED_LENGTH);
}

export function describeCsvError(
  { reason, field, value = '', otherRowNumber }: FarmerCsvError,
  t: TFunction,
): string {
  return t(`farmerImport.errors.${reason}`, {
    field: field && getFieldLabel(field, t),
    value: truncateCell(value),
    otherRow: otherRowNumber,
  });
}
