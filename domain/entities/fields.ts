import { z } from 'zod';

import { MAX_AMOUNT_PAISE, MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_QUANTITY } from '../limits';

export const idSchema = z.guid();
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const noteSchema = z.string().max(MAX_NOTE_LENGTH);
export const paiseSchema = z.int().min(0).max(MAX_AMOUNT_PAISE);
export const positivePaiseSchema = paiseSchema.min(1);

/** A local calendar date, `YYYY-MM-DD`. */
export const dateSchema = z.iso.date();
export const timestampSchema = z.iso.datetime({ offset: true });
export const phoneSchema = z.e164();

/** An exact non-negative decimal with up to 3 places, such as `"2.5"`. */
export const decimalSchema = z.string().regex(/^\d{1,6}(\.\d{1,3})?$/);
export const quantitySchema = decimalSchema.refine(
  (quantity) => Number(quantity) > 0 && Number(quantity) <= MAX_QUANTITY,
);

/** Accepts a value, `null` or an absent key. An absent key parses as `null`. */
export function makeNullable<Schema extends z.ZodType>(schema: Schema): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}
