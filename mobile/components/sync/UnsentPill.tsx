import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../ui/Pill';

export function UnsentPill({ state }: { state: 'queued' | 'failed' }): ReactNode {
  const { t } = useTranslation();
  return (
    <Pill label={t(`sync.states.${state}`)} tone={state === 'failed' ? 'danger' : 'warning'} />
  );
}
