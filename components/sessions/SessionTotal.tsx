import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { createFieldSchemas } from '@/components/common/form/fieldSchemas';
import { FormTotal } from '@/components/common/form/FormTotal';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { createWorkSchema, type SessionAppForm } from '@/components/sessions/sessionSchema';
import { calculateSessionAmountPaise } from '@/domain/sessionAmount';

/** The live amount. It parses with the form's own schema, so it shows exactly what a save would bill. */
export function SessionTotal({ form }: { form: SessionAppForm }): ReactElement | null {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const values = { ...form.getValues(), ...useWatch({ control: form.control }) };
  if (values.contractId !== null) return null;

  const work = createWorkSchema(createFieldSchemas(localizer), localizer, values).safeParse(values).data;
  return (
    <FormTotal
      label={t('common.amount')}
      caption={work && format.workCalculation(work)}
      value={format.rupees(work ? calculateSessionAmountPaise(work) : 0)}
    />
  );
}
