import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { Illustration } from '@/components/common/Illustration';
import type { ScreenProps } from '@/components/common/navigation';
import { SafeScreen } from '@/components/common/SafeScreen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { LanguageGrid } from '@/components/settings/LanguageGrid';

export function ChooseLanguageScreen({ navigation }: ScreenProps<'ChooseLanguage'>): ReactElement {
  const { t } = useLocalizer();
  return (
    <SafeScreen>
      <ScrollBody>
        <View className="items-center pb-2 pt-6">
          <Illustration name="tractor" size={112} />
          <AppText role="heading" variant="display" className="mt-2">
            {t('common.appName')}
          </AppText>
          <AppText tone="secondary" className="text-center">
            {t('onboarding.chooseLanguage')}
          </AppText>
        </View>
        <LanguageGrid />
      </ScrollBody>
      <View className="px-4 py-3">
        <Button
          variant="accent"
          label={t('common.continue')}
          onPress={() => navigation.navigate('OnboardingSignIn')}
        />
      </View>
    </SafeScreen>
  );
}
