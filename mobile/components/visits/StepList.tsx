import { useNavigation } from '@react-navigation/native';
import { isExcusable, type ActivityStep } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import { excuseStep, stepName } from '@/services/entities/steps';
import { completeTaskStep } from '@/services/entities/tasks';
import { Item } from '../data/Item';
import { ReasonSheet } from '../dialogs/ReasonSheet';
import { Panel } from '../layout/Panel';
import { Section } from '../layout/Section';
import { Row, Stack } from '../layout/Stack';
import { Chip } from '../ui/Chips';
import { ProgressBar } from '../ui/ProgressBar';
import { STEP_ICONS } from './stepIcons';
import { STEP_SCREENS } from './stepScreens';

type Props = { steps: ActivityStep[]; /** Its steps can be worked on. */ isActive: boolean };

export function StepList({ steps, isActive }: Props): ReactNode {
  const { t } = useTranslation();
  if (steps.length === 0) return null;
  const done = steps.filter(({ status }) => status === 'done').length;
  const progress = t('steps.progress', { done, total: steps.length });
  return (
    <Section title={progress}>
      <ProgressBar label={progress} share={done / steps.length} />
      <Panel>
        {steps.map((step) => (
          <StepRow key={step.id} step={step} isActive={isActive} />
        ))}
      </Panel>
    </Section>
  );
}

function StepRow({ step, isActive }: { step: ActivityStep; isActive: boolean }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { store } = useSession();
  const [isExcusing, setIsExcusing] = useState(false);
  const { type, mandatory, reason } = step;
  const isDone = step.status === 'done';
  const isTask = type === 'task';
  const mayExcuse = isActive && mandatory && !isDone && isExcusable(type);

  function state(): string | null {
    if (isDone) return reason ? t('steps.closed', { reason }) : t('steps.done');
    if (!isActive) return t('steps.notDone');
    return mandatory ? t('steps.mandatory') : null;
  }

  function open(): unknown {
    return isTask ? completeTaskStep(store, step) : STEP_SCREENS[type]?.(navigate, step);
  }

  return (
    <Row>
      <Stack flex={1}>
        <Item
          icon={isDone ? 'check-circle' : STEP_ICONS[type]}
          iconColor={isDone ? 'success' : isActive ? 'accent' : 'muted'}
          title={stepName(step)}
          subtitle={state()}
          end={isTask || mayExcuse ? false : undefined}
          onPress={isActive && !(isTask && isDone) ? open : undefined}
        />
      </Stack>
      {mayExcuse && (
        <Stack>
          <Chip label={t(`steps.excuses.${type}.action`)} onPress={() => setIsExcusing(true)} />
        </Stack>
      )}
      {mayExcuse && isExcusing && (
        <ReasonSheet
          title={t(`steps.excuses.${type}.title`)}
          reasons={t(`steps.excuses.${type}.reasons`, { returnObjects: true })}
          onGive={(given) => excuseStep(store, step.id, given)}
          onClose={() => setIsExcusing(false)}
        />
      )}
    </Row>
  );
}
