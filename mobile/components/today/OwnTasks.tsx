import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { listOwnTasks, setTaskStatus } from '@/services/entities/tasks';
import { formatWeekday } from '@/utils/format';
import { Item } from '../data/Item';
import { Panel } from '../layout/Panel';
import { Section } from '../layout/Section';
import { Pill } from '../ui/Pill';

const SHOWN_AT_FIRST = 10;

export function OwnTasks({ today }: { today: string }): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const tasks = useLocalQuery(listOwnTasks, today).data;
  if (!tasks?.length) return null;
  const seeAll = { label: t('common.seeAll'), onPress: () => setLimit(Infinity) };
  return (
    <Section title={t('today.tasks')} action={tasks.length > limit ? seeAll : undefined}>
      <Panel>
        {tasks.slice(0, limit).map(({ id, title, customerName, dueDate, status }) => {
          const isDone = status === 'done';
          const due =
            dueDate === today
              ? t('today.dueToday')
              : t('today.due', { day: formatWeekday(dueDate) });
          return (
            <Item
              key={id}
              title={title}
              subtitle={[customerName, due].filter(Boolean).join(' · ')}
              checked={isDone}
              end={!isDone && dueDate < today && <Pill tone="danger" label={t('today.overdue')} />}
              onPress={() => setTaskStatus(store, id, isDone ? 'open' : 'done')}
            />
          );
        })}
      </Panel>
    </Section>
  );
}
