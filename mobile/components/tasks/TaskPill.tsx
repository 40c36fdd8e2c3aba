import type { Task } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../ui/Pill';

const TONES = { open: 'info', overdue: 'danger', done: 'success' } as const;

export function TaskPill({
  task: { status, dueDate },
  today,
}: {
  task: Task;
  today: string;
}): ReactNode {
  const { t } = useTranslation();
  const state = status === 'open' && dueDate < today ? 'overdue' : status;
  return <Pill label={t(`tasks.states.${state}`)} tone={TONES[state]} />;
}
