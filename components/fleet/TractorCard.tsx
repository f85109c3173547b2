import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { Illustration } from '@/components/common/Illustration';
import { ListRow } from '@/components/common/ListRow';
import { formatConsumption } from '@/components/fuel/formatConsumption';
import { describeCountdown, getTaskName, STATE_TONES } from '@/components/maintenance/taskPresentation';
import type { TractorOverview } from '@/db/reports/fleet';

import { describeTractor } from './describeTractor';
import { Figure } from './Figure';

export function TractorCard({ tractor }: { tractor: TractorOverview }): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const navigation = useNavigation();
  const { mostUrgentTask, openAlertCount } = tractor;
  return (
    <Card className="gap-3" onPress={() => navigation.navigate('Tractor', { tractorId: tractor.id })}>
      <View className="-mt-2.5">
        <ListRow
          leading={<Illustration name="tractor" size={56} />}
          title={tractor.name}
          subtitle={describeTractor(tractor, t)}
          syncState={tractor.syncState}
          hasChevron
        />
      </View>
      <Columns minColumnWidth={110}>
        <Figure label={t('fleet.hourMeter')} value={format.hours(tractor.hourMeter)} />
        <Figure label={t('fleet.dieselUse')} value={formatConsumption(tractor.litresPerHour, localizer)} />
      </Columns>
      {(mostUrgentTask !== null || openAlertCount > 0) && (
        <View className="flex-row flex-wrap gap-2">
          {mostUrgentTask && (
            <Badge
              tone={STATE_TONES[mostUrgentTask.state]}
              label={`${getTaskName(mostUrgentTask.task, t)} · ${describeCountdown(mostUrgentTask, localizer)}`}
            />
          )}
          {openAlertCount > 0 && <Badge tone="warning" label={t('fleet.dieselAlert')} />}
        </View>
      )}
    </Card>
  );
}
