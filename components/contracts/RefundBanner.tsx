import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/common/Banner';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useFarmerBalance } from '@/components/farmers/queries';

import { useRefundablePaise } from './queries';

/** Shown on an ended contract while the farmer's account holds an advance that no other contract needs. */
export function RefundBanner({ farmerId }: { farmerId: string }): ReactElement | null {
  const { t, format } = useLocalizer();
  const navigation = useNavigation();
  const { data: farmer } = useFarmerBalance(farmerId);
  const { data: refundablePaise = 0 } = useRefundablePaise(farmerId);
  if (!farmer || refundablePaise === 0) return null;

  return (
    <Banner
      tone="warning"
      icon="cash-refund"
      title={t('contracts.closure.refund', {
        name: farmer.name,
        amount: format.rupees(refundablePaise),
      })}
      action={{
        label: t('contracts.closure.recordRefund'),
        onPress: () => navigation.navigate('AdjustmentForm', { farmerId, kind: 'refund' }),
      }}
    />
  );
}
