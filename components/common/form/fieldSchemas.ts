import { z } from 'zod';

import { countDecimalPlaces, formatDecimalInput, parseDecimalInput } from '@/domain/decimalInput';
import { MAX_AMOUNT_PAISE, MAX_DECIMAL_PLACES, MAX_NAME_LENGTH, MAX_QUANTITY } from '@/domain/limits';
import { convertRupeesToPaise, PAISE_PER_RUPEE } from '@/domain/money';
import { parsePhone } from '@/domain/phone';
import { isValidUpiId } from '@/domain/upi';
import type { Localizer } from '@/i18n/localizer';

type TextSchema<Output> = z.ZodType<Output, string>;

interface NumberRules {
  max?: number;
  allowsZero?: boolean;
}

/** Schemas from typed text to stored values. Each message names the field's `label` and its limit. */
export interface FieldSchemas {
  /** Trimmed text of up to `maxLength` characters (default: a name's limit). */
  text: (label: string, maxLength?: number) => TextSchema<string>;
  /** Rupees, as integer paise. */
  amount: (label: string, rules?: Pick<NumberRules, 'allowsZero'>) => TextSchema<number>;
  /** A canonical decimal with up to 3 places (default `max`: a quantity's limit). */
  decimal: (label: string, rules?: NumberRules) => TextSchema<string>;
  integer: (label: string, rules?: NumberRules) => TextSchema<number>;
  /** E.164. */
  phone: () => TextSchema<string>;
  upiId: () => TextSchema<string>;
  /** A picker's value, which must not be `null`. */
  choice: (label: string) => z.ZodType<string, string | null>;
  /** Blank text becomes `null`; other text must pass `schema`. */
  optional: <Output>(schema: TextSchema<Output>) => TextSchema<Output | null>;
}

export function createFieldSchemas({ t, format, language }: Localizer): FieldSchemas {
  function createNumberSchema(
    field: string,
    decimalPlaces: number,
    rules: NumberRules,
    limit?: string,
  ): TextSchema<string> {
    const { max = MAX_QUANTITY, allowsZero = false } = rules;

    function findProblem(text: string, decimal: string | null): string | null {
      if (text.trim() === '') return t('validation.required', { field });
      if (decimal === null) {
        return t('validation.notNumber', {
          field,
          example: formatDecimalInput(decimalPlaces > 0 ? '12.5' : '12', language),
        });
      }
      if (countDecimalPlaces(decimal) > decimalPlaces) {
        return decimalPlaces === 0
          ? t('validation.notWhole', { field })
          : t('validation.tooManyDecimals', { field, limit: decimalPlaces });
      }
      if (Number(decimal) === 0 && !allowsZero) return t('validation.notPositive', { field });
      if (Number(decimal) > max)
        return t('validation.tooLarge', { field, limit: limit ?? format.number(max) });
      return null;
    }

    return z.string().transform((text, context) => {
      const decimal = parseDecimalInput(text, language);
      const message = findProblem(text, decimal);
      if (message !== null) context.addIssue({ code: 'custom', message });
      return decimal ?? z.NEVER;
    });
  }

  return {
    text: (field, maxLength = MAX_NAME_LENGTH) =>
      z
        .string()
        .trim()
        .min(1, t('validation.required', { field }))
        .max(maxLength, t('validation.tooLong', { field, limit: format.number(maxLength) })),
    amount: (field, rules) =>
      createNumberSchema(
        field,
        2,
        { ...rules, max: MAX_AMOUNT_PAISE / PAISE_PER_RUPEE },
        format.rupees(MAX_AMOUNT_PAISE),
      ).transform(convertRupeesToPaise),
    decimal: (field, rules = {}) => createNumberSchema(field, MAX_DECIMAL_PLACES, rules),
    integer: (field, rules = {}) => createNumberSchema(field, 0, rules).transform(Number),
    phone: () =>
      z
        .string()
        .transform(parsePhone)
        .pipe(z.string(t('validation.phone'))),
    upiId: () =>
      z
        .string()
        .trim()
        .refine((text) => text.length <= MAX_NAME_LENGTH && isValidUpiId(text), t('validation.upiId')),
    choice: (field) =>
      z
        .string()
        .nullable()
        .pipe(z.string(t('validation.notChosen', { field }))),
    optional: (schema) =>
      z
        .string()
        .transform((text) => (text.trim() === '' ? null : text))
        .pipe(schema.nullable()),
  };
}
