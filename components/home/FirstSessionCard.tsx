import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Chevron } from '@/components/common/Chevron';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { Illustration } from '@/components/common/Illustration';

export function FirstSessionCard(): ReactElement {
  const { t } = useLocalizer();
  const { navigate } = useNavigation();
  return (
    <Card onPress={() => navigate('SessionForm')} className="flex-row items-center gap-3">
      <Illustration name="ledger" size={60} />
      <View className="flex-1">
        <AppText variant="strong">{t('home.firstSession.title')}</AppText>
        <AppText variant="caption">{t('home.firstSession.message')}</AppText>
      </View>
      <Chevron />
    </Card>
  );
}
