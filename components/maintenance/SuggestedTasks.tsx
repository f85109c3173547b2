import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { IconDisc } from '@/components/common/IconDisc';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import type { MaintenanceType } from '@/domain/entities';
import { STANDARD_INTERVAL_HOURS, STANDARD_MAINTENANCE_TYPES } from '@/domain/maintenance';

import { describeInterval, getTaskName, TASK_ICONS } from './taskPresentation';

interface SuggestedTasksProps {
  tractorId: string;
  existingTypes: MaintenanceType[];
}

/** Offers the standard tasks that the tractor does not have. */
export function SuggestedTasks({ tractorId, existingTypes }: SuggestedTasksProps): ReactElement | null {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const missingTypes = STANDARD_MAINTENANCE_TYPES.filter((type) => !existingTypes.includes(type));
  if (missingTypes.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t('maintenance.suggested')} />
      {missingTypes.map((type) => (
        <ListRow
          key={type}
          leading={<IconDisc icon={TASK_ICONS[type]} />}
          title={getTaskName({ type, label: null }, t)}
          subtitle={describeInterval(
            { intervalHours: STANDARD_INTERVAL_HOURS[type], intervalDays: null },
            localizer,
          )}
          trailing={
            <AppText variant="strong" tone="primary">
              {t('common.add')}
            </AppText>
          }
          onPress={() => navigation.navigate('MaintenanceTaskForm', { tractorId, type })}
        />
      ))}
    </View>
  );
}
