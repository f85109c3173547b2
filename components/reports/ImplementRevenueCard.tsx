import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { MeterRow } from '@/components/common/MeterRow';
import { getImplementName } from '@/components/fleet/implementName';
import type { ImplementRevenue } from '@/db/reports/breakdowns';

export function ImplementRevenueCard({ rows }: { rows: ImplementRevenue[] }): ReactElement | null {
  const { t, format } = useLocalizer();
  if (rows.every((row) => row.implement === null)) return null;
  const greatestPaise = Math.max(1, ...rows.map((row) => row.revenuePaise));
  return (
    <Card>
      <AppText role="heading" variant="strong" className="mb-1">
        {t('reports.revenueByImplement')}
      </AppText>
      {rows.map(({ implement, revenuePaise }) => (
        <MeterRow
          key={String(implement?.id)}
          label={implement ? getImplementName(implement, t) : t('reports.noImplement')}
          value={format.rupees(revenuePaise)}
          fraction={revenuePaise / greatestPaise}
        />
      ))}
    </Card>
  );
}
