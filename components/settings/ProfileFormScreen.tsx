import type { ReactElement } from 'react';
import { z } from 'zod';

import { FormScreen } from '@/components/common/form/FormScreen';
import { NameField, TextField } from '@/components/common/form/TextField';
import { useAppForm } from '@/components/common/form/useAppForm';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { MAX_NOTE_LENGTH } from '@/domain/limits';
import { formatPhone } from '@/domain/phone';

import { useProfileEditor } from './useProfileEditor';

export function ProfileFormScreen(): ReactElement {
  const { t } = useLocalizer();
  const { profile, saveProfile } = useProfileEditor();
  const form = useAppForm(
    (fields) =>
      z.object({
        businessName: fields.text(t('settings.profile.businessName')),
        ownerName: fields.optional(fields.text(t('settings.profile.ownerName'))),
        phone: fields.optional(fields.phone()),
        address: fields.optional(fields.text(t('settings.profile.address'), MAX_NOTE_LENGTH)),
      }),
    {
      businessName: profile.businessName ?? '',
      ownerName: profile.ownerName ?? '',
      phone: profile.phone ? formatPhone(profile.phone) : '',
      address: profile.address ?? '',
    },
  );
  const { control } = form;
  return (
    <FormScreen title={t('settings.profile.title')} form={form} onSave={saveProfile}>
      <NameField control={control} name="businessName" label={t('settings.profile.businessName')} />
      <NameField control={control} name="ownerName" label={t('settings.profile.ownerName')} isOptional />
      <TextField control={control} name="phone" label={t('common.phone')} isOptional inputMode="tel" />
      <TextField
        control={control}
        name="address"
        label={t('settings.profile.address')}
        hint={t('settings.profile.addressHint')}
        isOptional
        multiline
      />
    </FormScreen>
  );
}
