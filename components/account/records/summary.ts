import type { EntityType, Payload } from '@/domain/entities';
import type accountTexts from '@/i18n/locales/en/account.json';
import type { Localizer } from '@/i18n/localizer';

export type FieldName = keyof typeof accountTexts.fields;

export interface DescribedField {
  /** A `FieldName`, or the key of a line. It is the same in every version of a record. */
  key: string;
  label: string;
  value: string;
}

export interface PayloadSummary {
  /** Defaults to the name of the entity type. */
  title?: string | null;
  /** Formatted values in display order; `null` for a blank field. */
  values: Partial<Record<FieldName, string | null>>;
  lines?: DescribedField[];
}

export interface SummaryContext extends Localizer {
  /** Returns the name of the farmer, tractor, implement, driver, task or contract with this `id`. */
  getName: (id: string | null) => string | null;
  formatFlag: (flag: boolean) => string;
  formatAmount: (paise: number | null) => string | null;
}

export type Summarizers<Types extends EntityType> = {
  [Type in Types]: (payload: Payload<Type>, context: SummaryContext) => PayloadSummary;
};
