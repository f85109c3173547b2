import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { DetailRow } from '@/components/common/DetailRow';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import { ScrollBody } from '@/components/common/ScrollBody';
import { StatTile } from '@/components/common/StatTile';
import { SummaryCard } from '@/components/common/SummaryCard';
import type { RestorePlan } from '@/sync/backup/restoreBackup';

export function RestorePreview({ plan }: { plan: RestorePlan }): ReactElement {
  const { t, format } = useLocalizer();
  const today = useToday();
  return (
    <ScrollBody>
      <SummaryCard>
        <AppText variant="heading" tone="inverse">
          {plan.businessName ?? t('backup.restore.unnamedBusiness')}
        </AppText>
        <AppText tone="inverse">
          {t('backup.restore.madeAt', { time: format.relativeDateTime(new Date(plan.exportedAt), today) })}
        </AppText>
      </SummaryCard>
      <Columns>
        <StatTile label={t('farmers.title')} value={format.number(plan.farmerCount)} />
        <StatTile
          label={t('backup.file.entryCount')}
          value={format.number(plan.changes.length + plan.unchangedCount)}
        />
      </Columns>
      <Card>
        <DetailRow label={t('backup.restore.added')} value={format.number(plan.addedCount)} tone="success" />
        <DetailRow label={t('backup.restore.updated')} value={format.number(plan.updatedCount)} />
        <DetailRow label={t('backup.restore.unchanged')} value={format.number(plan.unchangedCount)} />
      </Card>
      {plan.changes.length === 0 ? (
        <Banner tone="success" message={t('backup.restore.nothingNew')} />
      ) : (
        <Banner icon="shield-check-outline" message={t('backup.restore.mergeHint')} />
      )}
    </ScrollBody>
  );
}
