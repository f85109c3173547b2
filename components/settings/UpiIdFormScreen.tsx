import type { ReactElement } from 'react';
import { z } from 'zod';

import { Banner } from '@/components/common/Banner';
import { FormScreen } from '@/components/common/form/FormScreen';
import { useAppForm } from '@/components/common/form/useAppForm';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';

import { UpiIdField } from './UpiIdField';
import { useProfileEditor } from './useProfileEditor';

export function UpiIdFormScreen(): ReactElement {
  const { t } = useLocalizer();
  const { profile, saveProfile } = useProfileEditor();
  const form = useAppForm((fields) => z.object({ upiId: fields.optional(fields.upiId()) }), {
    upiId: profile.upiId ?? '',
  });
  return (
    <FormScreen title={t('settings.upi.title')} form={form} onSave={saveProfile}>
      <Banner icon="qrcode" message={t('settings.upi.message')} />
      <UpiIdField control={form.control} name="upiId" />
    </FormScreen>
  );
}
