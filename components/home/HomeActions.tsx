import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { Illustration } from '@/components/common/Illustration';
import { QuickAction, QuickActionRow } from '@/components/common/QuickAction';

const ACTIONS = [
  { labelKey: 'home.actions.session', illustration: 'tractor', route: 'SessionForm' },
  { labelKey: 'home.actions.payment', illustration: 'money', route: 'PaymentForm' },
  { labelKey: 'home.actions.fuelFill', illustration: 'fuel', route: 'FuelFillForm' },
  { labelKey: 'voice.title', illustration: 'microphone', route: 'VoiceLog' },
] as const;

export function HomeActions(): ReactElement {
  const { t } = useLocalizer();
  const { navigate } = useNavigation();
  return (
    <QuickActionRow>
      {ACTIONS.map(({ labelKey, illustration, route }) => (
        <QuickAction key={route} label={t(labelKey)} onPress={() => navigate(route)}>
          <Illustration name={illustration} size={60} />
        </QuickAction>
      ))}
    </QuickActionRow>
  );
}
