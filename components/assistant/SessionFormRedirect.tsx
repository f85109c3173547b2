import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { buildSessionPrefill, type SessionExtraction } from '@/components/assistant/buildSessionPrefill';
import { type FarmerMatch, matchFarmer } from '@/components/assistant/matchFarmer';
import { Avatar } from '@/components/common/Avatar';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { TextButton } from '@/components/common/TextButton';
import { describeFarmer } from '@/components/farmers/describeFarmer';
import type { SessionFormParams } from '@/components/sessions/routes';

interface SessionFormRedirectProps {
  extraction: SessionExtraction;
  /** Applies when no name was extracted. */
  defaultFarmerId?: string | null;
}

/** Replaces this screen with the prefilled session form. If the name is ambiguous, it first asks who is meant. */
export function SessionFormRedirect({
  extraction,
  defaultFarmerId,
}: SessionFormRedirectProps): ReactElement | null {
  const localizer = useLocalizer();
  const { t } = localizer;
  const ledger = useLedger();
  const navigation = useNavigation();
  const { farmerName } = extraction.extracted;
  const [{ candidates, isCertain }] = useState<FarmerMatch>(() =>
    farmerName ? matchFarmer(ledger, farmerName) : { candidates: [], isCertain: false },
  );
  const needsChoice = candidates.length > 0 && !isCertain;

  function openForm(farmerId: string | null | undefined): void {
    const prefill = buildSessionPrefill(ledger, extraction, localizer);
    const params: SessionFormParams = farmerId
      ? { farmerId, prefill }
      : { prefill: { ...prefill, farmerName } };
    navigation.dispatch(StackActions.replace('SessionForm', params));
  }

  const openFormUnlessAmbiguous = useEffectEvent(() => {
    if (!needsChoice) openForm(farmerName ? candidates[0]?.id : defaultFarmerId);
  });
  useEffect(() => openFormUnlessAmbiguous(), []);

  if (!needsChoice) return null;
  return (
    <View>
      <SectionHeader title={t('assistant.whichFarmer', { name: farmerName })} />
      {candidates.map((farmer) => (
        <ListRow
          key={farmer.id}
          title={farmer.name}
          subtitle={describeFarmer(farmer, t)}
          leading={<Avatar name={farmer.name} />}
          hasChevron
          onPress={() => openForm(farmer.id)}
        />
      ))}
      <TextButton icon="plus" label={t('assistant.newFarmer')} onPress={() => openForm(null)} />
    </View>
  );
}
