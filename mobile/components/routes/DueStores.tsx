import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DueStop } from '@/services/entities/plans';
import { Button } from '../buttons/Button';
import { Item } from '../data/Item';
import { Panel } from '../layout/Panel';
import { Section } from '../layout/Section';
import { Pill } from '../ui/Pill';

/** About a full day. */
const PAGE = 30;

export function DueStores({
  due,
  onAdd,
}: {
  due: DueStop[];
  onAdd(stops: DueStop[]): void;
}): ReactNode {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE);
  if (due.length === 0) return null;
  const shown = due.slice(0, limit);
  const hasMore = due.length > limit;
  return (
    <Section
      title={t('planner.due', { count: due.length })}
      action={{
        label: hasMore ? t('planner.addFirst', { total: limit }) : t('planner.addAll'),
        onPress: () => onAdd(shown),
      }}
    >
      <Panel>
        {shown.map((stop) => (
          <Item
            key={stop.id}
            icon="add-circle-outline"
            title={stop.name}
            subtitle={stop.address}
            end={
              stop.daysOverdue > 0 && (
                <Pill tone="danger" label={t('planner.late', { count: stop.daysOverdue })} />
              )
            }
            onPress={() => onAdd([stop])}
          />
        ))}
      </Panel>
      {hasMore && (
        <Button kind="plain" label={t('planner.showMore')} onPress={() => setLimit(limit + PAGE)} />
      )}
    </Section>
  );
}
