import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AccountSettingsSection } from '@/components/account/AccountSettingsSection';
import { DataSettingsSection } from '@/components/backup/DataSettingsSection';
import { AppText } from '@/components/common/AppText';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useServices } from '@/components/common/hooks/useServices';
import { MenuRow } from '@/components/common/MenuRow';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { SectionHeader } from '@/components/common/SectionHeader';
import { QueryView } from '@/components/common/states/QueryView';

import { LANGUAGE_NAMES } from './languageNames';
import { ProfileCard } from './ProfileCard';
import { useProfile } from './queries';

export function SettingsScreen(): ReactElement {
  const { t, format, language } = useLocalizer();
  const { device } = useServices();
  const { navigate } = useNavigation();
  const profileQuery = useProfile();
  return (
    <Screen title={t('common.tabs.settings')} hasBackButton={false}>
      <QueryView query={profileQuery}>
        {(profile) => (
          <ScrollBody>
            <ProfileCard profile={profile} onPress={() => navigate('ProfileForm')} />
            <View>
              <SectionHeader title={t('settings.businessSection')} />
              <MenuRow
                icon="qrcode"
                title={t('settings.upi.title')}
                subtitle={profile.upiId ?? t('settings.notSet')}
                onPress={() => navigate('UpiIdForm')}
              />
              <MenuRow
                icon="ruler-square"
                title={t('settings.bigha.title')}
                subtitle={
                  profile.bighaSquareFeet === null
                    ? t('settings.notSet')
                    : t('settings.bigha.squareFeet', { size: format.number(profile.bighaSquareFeet) })
                }
                onPress={() => navigate('BighaSizeForm')}
              />
            </View>
            <View>
              <SectionHeader title={t('settings.appSection')} />
              <MenuRow
                icon="translate"
                title={t('settings.language')}
                subtitle={LANGUAGE_NAMES[language].native}
                onPress={() => navigate('LanguageSettings')}
              />
            </View>
            <DataSettingsSection />
            <AccountSettingsSection />
            <AppText variant="caption" className="mt-2 text-center">
              {t('settings.version', { version: device.appVersion })}
            </AppText>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
