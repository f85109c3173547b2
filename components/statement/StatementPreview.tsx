import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BalanceCard } from '@/components/common/BalanceCard';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { BALANCE_TONES } from '@/components/farmers/balanceTone';
import type { FarmerStatement } from '@/db/repositories/farmerStatement';
import { getBalanceStatus } from '@/domain/balanceStatus';

/** The figures that the PDF will show, and a prompt while it would lack the UPI link. */
export function StatementPreview({ statement }: { statement: FarmerStatement }): ReactElement {
  const { t, format } = useLocalizer();
  const navigation = useNavigation();
  const { farmer, profile, range } = statement;
  const status = getBalanceStatus(farmer.balancePaise);
  return (
    <>
      <Card>
        <DetailRow label={t('statement.entryCount')} value={format.number(statement.entries.length)} />
        {range && (
          <DetailRow
            label={t('statement.broughtForward')}
            value={format.rupees(statement.broughtForwardPaise)}
          />
        )}
        <DetailRow label={t('statement.charged')} value={format.rupees(statement.chargesPaise)} />
        <DetailRow
          label={t('statement.credited')}
          value={format.rupees(statement.creditsPaise)}
          tone="success"
        />
        <View className="pt-2">
          <BalanceCard
            tone={BALANCE_TONES[status]}
            label={t(`statement.today.${status}`)}
            amount={format.rupees(Math.abs(farmer.balancePaise))}
            caption={
              profile.upiId && status === 'owes'
                ? t('statement.upi.payTo', { upiId: profile.upiId })
                : undefined
            }
          />
        </View>
      </Card>
      {profile.upiId === null && (
        <Banner
          tone="warning"
          icon="qrcode"
          message={t('statement.upi.missingMessage')}
          action={{ label: t('statement.upi.add'), onPress: () => navigation.navigate('UpiIdForm') }}
        />
      )}
    </>
  );
}
