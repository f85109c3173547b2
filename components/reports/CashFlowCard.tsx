import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { calculateCashFlowPaise, type CashFlowTerms } from '@/domain/cashFlow';

export function CashFlowCard({ terms }: { terms: CashFlowTerms }): ReactElement {
  const { t, format } = useLocalizer();
  const cashFlowPaise = calculateCashFlowPaise(terms);
  const rows = [
    { label: t('reports.received'), paise: terms.receivedPaise },
    { label: t('reports.cashFlowTerms.goods'), paise: -terms.goodsPaise },
    { label: t('terms.adjustmentKinds.refund'), paise: -terms.refundsPaise },
    { label: t('reports.costs'), paise: -terms.costsPaise },
    {
      label: t(
        terms.driverBalanceChangePaise > 0
          ? 'reports.cashFlowTerms.fromDrivers'
          : 'reports.cashFlowTerms.toDrivers',
      ),
      paise: terms.driverBalanceChangePaise,
    },
  ].filter(({ paise }) => paise !== 0);
  return (
    <Card>
      <AppText variant="caption">{t('reports.cashFlow')}</AppText>
      <AppText variant="heading" tone={cashFlowPaise < 0 ? 'danger' : 'success'}>
        {format.rupees(cashFlowPaise)}
      </AppText>
      {rows.map(({ label, paise }) => (
        <View key={label} className="mt-1 border-t border-border pt-1">
          <DetailRow label={label} value={format.signedRupees(paise)} />
        </View>
      ))}
    </Card>
  );
}
