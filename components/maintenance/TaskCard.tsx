import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { TextButton } from '@/components/common/TextButton';
import { Touchable } from '@/components/common/Touchable';
import type { TaskStatus } from '@/db/repositories/maintenanceTasks';

import { describeNextDue } from './taskPresentation';
import { TaskProgress } from './TaskProgress';

export function TaskCard({ status }: { status: TaskStatus }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const taskId = status.task.id;
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('MaintenanceTask', { taskId })}>
        <TaskProgress status={status} />
      </Touchable>
      <View className="-mb-2.5 flex-row items-center gap-3">
        <AppText
          variant="caption"
          className="flex-1 py-1"
        >{`${t('maintenance.nextDue')}: ${describeNextDue(status, localizer)}`}</AppText>
        <TextButton
          icon="check"
          label={t('maintenance.markDone')}
          className="max-w-[50%]"
          onPress={() => navigation.navigate('ServiceForm', { taskId })}
        />
      </View>
    </Card>
  );
}
