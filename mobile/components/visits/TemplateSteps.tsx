import { STEP_TYPES, type StepType, type TemplateStep } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { listMonitorings } from '@/services/entities/monitorings';
import { Button } from '../buttons/Button';
import { Item } from '../data/Item';
import { ReorderList } from '../data/ReorderList';
import { Sheet } from '../dialogs/Sheet';
import { Panel } from '../layout/Panel';
import { Stack } from '../layout/Stack';
import { STEP_ICONS } from './stepIcons';

type Props = { steps: TemplateStep[]; onChange(steps: TemplateStep[]): void };

function keyOf({ type, monitoringId }: TemplateStep): string {
  return monitoringId ?? type;
}

function stepOf(type: StepType, monitoringId: string | null = null): TemplateStep {
  return { type, monitoringId, mandatory: false };
}

/** A template's steps in order. Ticking one makes it mandatory. */
export function TemplateSteps({ steps, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const monitorings = useLocalQuery(listMonitorings, { search: '', limit: -1 }).data ?? [];
  const rows = steps.map((step) => ({ id: keyOf(step), step }));
  const unused = [
    ...STEP_TYPES.map((type) => stepOf(type)),
    ...monitorings.map(({ id }) => stepOf('monitoring', id)),
  ].filter((step) => !rows.some(({ id }) => id === keyOf(step)));

  function nameOf({ type, monitoringId }: TemplateStep): string {
    if (monitoringId)
      return (
        monitorings.find(({ id }) => id === monitoringId)?.name ?? t('templates.goneMonitoring')
      );
    return type === 'monitoring' || type === 'task'
      ? t(`templates.all.${type}`)
      : t(`steps.types.${type}`);
  }

  function toggle(step: TemplateStep): void {
    const flipped = { ...step, mandatory: !step.mandatory };
    onChange(steps.map((other) => (keyOf(other) === keyOf(step) ? flipped : other)));
  }

  function add(step: TemplateStep): void {
    onChange([...steps, step]);
    setIsAdding(false);
  }

  return (
    <Stack>
      {rows.length > 0 && (
        <ReorderList
          items={rows}
          nameOf={({ step }) => nameOf(step)}
          onReorder={(ordered) => onChange(ordered.map(({ step }) => step))}
          onRemove={({ id }) => onChange(steps.filter((step) => keyOf(step) !== id))}
          renderItem={({ step }) => (
            <Item
              title={nameOf(step)}
              subtitle={t(step.mandatory ? 'steps.mandatory' : 'common.optional')}
              checked={step.mandatory}
              onPress={() => toggle(step)}
            />
          )}
        />
      )}
      <Button
        kind="secondary"
        icon="add"
        label={t('templates.addStep')}
        disabled={unused.length === 0}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <Sheet title={t('templates.addStep')} onClose={() => setIsAdding(false)}>
          <Panel>
            {unused.map((step) => (
              <Item
                key={keyOf(step)}
                icon={STEP_ICONS[step.type]}
                title={nameOf(step)}
                end={false}
                onPress={() => add(step)}
              />
            ))}
          </Panel>
        </Sheet>
      )}
    </Stack>
  );
}
