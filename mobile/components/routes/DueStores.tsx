import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import { useSteadyQuery } from '@/hooks/core/useLocalQuery';
import { useDueStores, type Planner } from '@/hooks/routes/usePlanner';
import { listStops, type DueStore } from '@/services/entities/plans';
import { Button } from '../buttons/Button';
import { Item } from '../data/Item';
import { QueryState } from '../data/QueryState';
import { Panel } from '../layout/Panel';
import { Section } from '../layout/Section';
import { Pill } from '../ui/Pill';

/** About a full day. */
const PAGE = 30;

type Props = { planner: Planner; mostDrawn: number };

/** Its read is the planner's longest, so the rest is drawn meanwhile. */
export function DueStores(props: Props): ReactNode {
  const { query, due } = useDueStores(props.planner);
  if (!props.planner.query.data) return null;
  if (!query.data) return <QueryState query={query} />;
  return due.length > 0 && <DueList {...props} due={due} />;
}

function DueList({ planner: { add }, mostDrawn, due }: Props & { due: DueStore[] }): ReactNode {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE);
  const { store } = useSession();
  const overdue = new Map(due.slice(0, limit).map(({ id, daysOverdue }) => [id, daysOverdue]));
  const ids = [...overdue.keys()];
  const query = useSteadyQuery(listStops, ids);
  if (!query.data) return <QueryState query={query} />;
  // A store leaves at the tap, before the next rows are read.
  const shown = query.data.flatMap((stop) => {
    const daysOverdue = overdue.get(stop.id);
    return daysOverdue === undefined ? [] : { ...stop, daysOverdue };
  });
  const hasMore = due.length > limit;
  return (
    <Section
      title={t('planner.due', { count: due.length })}
      action={{
        label: hasMore ? t('planner.addFirst', { total: limit }) : t('planner.addAll'),
        onPress: () => listStops(store, ids).then(add),
      }}
    >
      <Panel>
        {shown.slice(0, mostDrawn).map((stop) => (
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
            onPress={() => add([stop])}
          />
        ))}
      </Panel>
      {hasMore && (
        <Button kind="plain" label={t('planner.showMore')} onPress={() => setLimit(limit + PAGE)} />
      )}
    </Section>
  );
}
