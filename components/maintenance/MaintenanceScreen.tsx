import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Fab } from '@/components/common/Fab';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { ScrollBody } from '@/components/common/ScrollBody';
import { EmptyState } from '@/components/common/states/EmptyState';
import { QueryView } from '@/components/common/states/QueryView';
import { PerTractorScreen } from '@/components/fleet/PerTractorScreen';
import type { Tractor } from '@/domain/entities';

import { useTractorTasks } from './queries';
import { SuggestedTasks } from './SuggestedTasks';
import { TaskCard } from './TaskCard';

function TaskList({ tractor }: { tractor: Tractor }): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const tasksQuery = useTractorTasks(tractor);
  return (
    <>
      <QueryView query={tasksQuery} skeleton="cards">
        {(statuses) => (
          <ScrollBody hasFab>
            {statuses.length === 0 && (
              <EmptyState
                isCompact
                illustration="tools"
                title={t('maintenance.empty.title')}
                message={t('maintenance.empty.message')}
              />
            )}
            {statuses.map((status) => (
              <TaskCard key={status.task.id} status={status} />
            ))}
            <SuggestedTasks tractorId={tractor.id} existingTypes={statuses.map(({ task }) => task.type)} />
          </ScrollBody>
        )}
      </QueryView>
      <Fab
        label={t('maintenance.addTask')}
        onPress={() => navigation.navigate('MaintenanceTaskForm', { tractorId: tractor.id })}
      />
    </>
  );
}

export function MaintenanceScreen({ navigation, route }: ScreenProps<'Maintenance'>): ReactElement {
  const { t } = useLocalizer();
  return (
    <PerTractorScreen
      title={t('maintenance.title')}
      tractorId={route.params?.tractorId}
      onSelectTractor={(tractorId) => navigation.setParams({ tractorId })}
      hasWarning={({ mostUrgentTask }) => mostUrgentTask !== null && mostUrgentTask.state !== 'ok'}
    >
      {(tractor) => <TaskList tractor={tractor} />}
    </PerTractorScreen>
  );
}
