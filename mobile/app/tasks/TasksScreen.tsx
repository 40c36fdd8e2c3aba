import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/data/Card';
import { ListScreen } from '@/components/data/ListScreen';
import { TaskPill } from '@/components/tasks/TaskPill';
import { Chips } from '@/components/ui/Chips';
import { useSyncOnOpen } from '@/hooks/core/useSyncOnOpen';
import { useList } from '@/hooks/core/useList';
import { useToday } from '@/hooks/core/useToday';
import { listTeamTasks } from '@/services/entities/teamTasks';
import { formatWeekday } from '@/utils/format';

const FILTERS = ['open', 'overdue', 'done'] as const;

export function TasksScreen(): ReactNode {
  useSyncOnOpen();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('open');
  const list = useList(listTeamTasks, {
    status: filter === 'done' ? 'done' : 'open',
    dueBefore: filter === 'overdue' ? today : undefined,
  });
  return (
    <ListScreen
      title={t('tasks.title')}
      list={list}
      searchLabel={t('tasks.search')}
      filters={
        <Chips
          choices={FILTERS.map((value) => ({ value, label: t(`tasks.states.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
      topKey={filter}
      empty={{
        icon: 'assignment',
        title: t(`tasks.empty.${filter}`),
        message: t('tasks.emptyMessage'),
      }}
      add={{ label: t('tasks.add'), onPress: () => navigation.navigate('TaskForm') }}
      renderItem={(task) => (
        <Card
          title={task.title}
          pill={<TaskPill task={task} today={today} />}
          lines={[
            { icon: 'storefront', text: task.customerName },
            { icon: 'person', text: task.assigneeName, end: formatWeekday(task.dueDate) },
          ]}
          onPress={() => navigation.navigate('Task', { id: task.id })}
        />
      )}
    />
  );
}
