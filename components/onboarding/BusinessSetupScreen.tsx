import type { ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { AppText } from '@/components/common/AppText';
import { FormScreen } from '@/components/common/form/FormScreen';
import { NameField } from '@/components/common/form/TextField';
import { useAppForm } from '@/components/common/form/useAppForm';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { Illustration } from '@/components/common/Illustration';
import type { ScreenProps } from '@/components/common/navigation';
import { UpiIdField } from '@/components/settings/UpiIdField';
import { useProfileEditor } from '@/components/settings/useProfileEditor';
import { useAppDispatch } from '@/store';
import { finishOnboarding } from '@/store/preferencesSlice';

export function BusinessSetupScreen({ navigation }: ScreenProps<'BusinessSetup'>): ReactElement {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const { profile, saveProfile } = useProfileEditor();
  const nameLabel = t('settings.profile.businessName');
  const form = useAppForm(
    (fields) =>
      z.object({
        businessName: fields.optional(fields.text(nameLabel)),
        upiId: fields.optional(fields.upiId()),
      }),
    { businessName: profile.businessName ?? '', upiId: profile.upiId ?? '' },
  );

  return (
    <FormScreen
      title={t('onboarding.business.title')}
      hasBackButton={navigation.canGoBack()}
      form={form}
      saveLabel={t('onboarding.business.start')}
      saveVariant="accent"
      onSave={({ businessName, upiId }) => {
        // A blank field keeps the account's value, and a blank form leaves the default profile untouched.
        if (businessName ?? upiId)
          saveProfile({ businessName: businessName ?? profile.businessName, upiId: upiId ?? profile.upiId });
        return { message: null, leaveScreen: () => dispatch(finishOnboarding()) };
      }}
    >
      <View className="items-center gap-3 py-3">
        <Illustration name="ledger" size={112} />
        <AppText tone="secondary" className="text-center">
          {t('onboarding.business.message')}
        </AppText>
      </View>
      <NameField control={form.control} name="businessName" label={nameLabel} isOptional />
      <UpiIdField control={form.control} name="upiId" />
    </FormScreen>
  );
}
