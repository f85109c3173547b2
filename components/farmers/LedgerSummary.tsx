import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconAction } from '@/components/common/action';
import { BalanceCard } from '@/components/common/BalanceCard';
import { Banner } from '@/components/common/Banner';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { IconDisc } from '@/components/common/IconDisc';
import { QuickAction, QuickActionRow } from '@/components/common/QuickAction';
import { BALANCE_TONES } from '@/components/farmers/balanceTone';
import { useFarmerContact } from '@/components/farmers/useFarmerContact';
import type { FarmerBalance } from '@/db/repositories/farmerBalances';
import { getBalanceStatus } from '@/domain/balanceStatus';
import type { Localizer } from '@/i18n/localizer';

function describeTotals(
  { chargedPaise, receivedPaise, balancePaise }: FarmerBalance,
  { t, format }: Localizer,
): string {
  const totals = t('farmers.ledger.totals', {
    billed: format.rupees(chargedPaise),
    received: format.rupees(receivedPaise),
  });
  const waivedPaise = chargedPaise - receivedPaise - balancePaise;
  return waivedPaise === 0
    ? totals
    : `${totals}\n${t('farmers.ledger.waived', { amount: format.rupees(waivedPaise) })}`;
}

export function LedgerSummary({ farmer }: { farmer: FarmerBalance }): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const navigation = useNavigation();
  const { callFarmer } = useFarmerContact();
  const status = getBalanceStatus(farmer.balancePaise);
  const params = { farmerId: farmer.id };
  const actions: IconAction[] = [
    {
      icon: 'file-document-outline',
      label: t('statement.title'),
      onPress: () => navigation.navigate('Statement', params),
    },
    { icon: 'phone', label: t('common.call'), onPress: () => callFarmer(farmer) },
    {
      icon: 'bell-outline',
      label: t('farmers.ledger.remind'),
      onPress: () => navigation.navigate('ReminderForm', params),
    },
    {
      icon: 'qrcode',
      label: t('farmers.ledger.showQr'),
      onPress: () => navigation.navigate('PaymentQr', params),
    },
  ];
  return (
    <View className="gap-3 pb-1">
      <BalanceCard
        tone={BALANCE_TONES[status]}
        label={t(`farmers.balance.${status}`)}
        amount={format.rupees(Math.abs(farmer.balancePaise))}
        caption={describeTotals(farmer, localizer)}
      />
      {farmer.archived && <Banner icon="archive-outline" message={t('farmers.archivedMessage')} />}
      <QuickActionRow>
        {actions.map(({ icon, label, onPress }) => (
          <QuickAction key={icon} label={label} onPress={onPress}>
            <IconDisc icon={icon} size={56} />
          </QuickAction>
        ))}
      </QuickActionRow>
    </View>
  );
}
