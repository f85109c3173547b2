import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import type { Localizer } from '@/i18n/localizer';

import { useLocalizer } from '../hooks/useLocalizer';
import { createFieldSchemas, type FieldSchemas } from './fieldSchemas';

/** `Values` is what the fields hold; `Output` is what the schema makes of it. */
export type AppForm<Values extends FieldValues, Output> = UseFormReturn<Values, unknown, Output>;

export function useAppForm<Values extends FieldValues, Output>(
  createSchema: (
    fields: FieldSchemas,
    localizer: Localizer,
    values: NoInfer<Values>,
  ) => z.ZodType<Output, Values>,
  defaultValues: NoInfer<Values>,
): AppForm<Values, Output> {
  const localizer = useLocalizer();
  return useForm<Values, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Values>,
    // The schema is built per validation, not per render, and in the current language.
    resolver: (values, ...resolverArguments) =>
      zodResolver(createSchema(createFieldSchemas(localizer), localizer, values))(
        values,
        ...resolverArguments,
      ),
  });
}
