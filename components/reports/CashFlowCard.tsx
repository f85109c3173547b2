import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { MoneyTotals } from '@/domain/totals';

export function CashFlowCard({ totals }: { totals: MoneyTotals }): ReactElement {
  const { t, format } = useLocalizer();
  const { cashFlowPaise, receivedPaise, refundsPaise, costsPaise } = totals;
  return (
    <Card>
      <AppText variant="caption">{t('reports.cashFlow')}</AppText>
      <AppText variant="heading" tone={cashFlowPaise < 0 ? 'danger' : 'success'}>
        {format.rupees(cashFlowPaise)}
      </AppText>
      <DetailRow label={t('reports.received')} value={`+ ${format.rupees(receivedPaise)}`} />
      {refundsPaise > 0 && (
        <DetailRow label={t('terms.adjustmentKinds.refund')} value={`− ${format.rupees(refundsPaise)}`} />
      )}
      <DetailRow label={t('reports.costs')} value={`− ${format.rupees(costsPaise)}`} />
    </Card>
  );
}
