import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { CustomerFact } from '@/components/customers/CustomerFact';
import { Fact } from '@/components/data/Fact';
import { Panel } from '@/components/layout/Panel';
import { PendingScreen, Screen } from '@/components/layout/Screen';
import { Stack } from '@/components/layout/Stack';
import { RefusalBanner } from '@/components/sync/RefusalBanner';
import { TaskPill } from '@/components/tasks/TaskPill';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useToday } from '@/hooks/core/useToday';
import { setTaskStatus } from '@/services/entities/tasks';
import { findTeamTask } from '@/services/entities/teamTasks';
import { formatDate } from '@/utils/format';

export function TaskScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useSession();
  const today = useToday();
  const query = useLocalQuery(findTeamTask, id);
  const task = query.data;
  if (!task) return <PendingScreen title={t('tasks.one')} query={query} />;

  const { customerId, customerName } = task;
  const isDone = task.status === 'done';
  return (
    <Screen
      title={t('tasks.one')}
      actions={
        <IconButton
          icon="edit"
          label={t('common.edit')}
          onPress={() => navigation.navigate('TaskForm', { id })}
        />
      }
      footer={
        <Button
          kind={isDone ? 'secondary' : 'primary'}
          label={t(isDone ? 'tasks.reopen' : 'tasks.markDone')}
          onPress={() => setTaskStatus(store, id, isDone ? 'open' : 'done')}
        />
      }
    >
      <RefusalBanner recordId={id} />
      <Stack align="flex-start">
        <Text variant="title">{task.title}</Text>
        <TaskPill task={task} today={today} />
      </Stack>
      <Panel>
        {customerId && <CustomerFact of={{ customerId, customerName }} />}
        <Fact label={t('tasks.assignee')} value={task.assigneeName ?? ''} />
        <Fact label={t('tasks.due')} value={formatDate(task.dueDate)} />
      </Panel>
    </Screen>
  );
}
