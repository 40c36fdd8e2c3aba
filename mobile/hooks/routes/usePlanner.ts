import { MAX_ROUTE_STOPS, Refusal } from '@shelfround/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotices } from '@/context/notices';
import { useSession } from '@/context/session';
import {
  listPlannedStops,
  listScheduled,
  proposeStops,
  savePlans,
  type DueStore,
  type Plan,
  type PlanDay,
  type RouteStop,
} from '@/services/entities/plans';
import { useLocalQuery } from '../core/useLocalQuery';
import { useToday } from '../core/useToday';

export type Planner = PlanDay & {
  query: UseQueryResult<RouteStop[]>;
  stops: RouteStop[];
  unsaved: Plan[];
  add(stops: RouteStop[]): void;
  remove(id: string): void;
  reorder(stops: RouteStop[]): void;
  save(): Promise<void>;
};

/** One day's route. Edits to other days are kept, so that a week is planned with one save. */
export function usePlanner({ userId, day }: PlanDay): Planner {
  const { t } = useTranslation();
  const { store } = useSession();
  const { notifyError } = useNotices();
  const [plans, setPlans] = useState<Plan[]>([]);
  const query = useLocalQuery(listPlannedStops, { userId, day });

  const saved = query.data ?? [];
  const planIn = (all: Plan[]): Plan =>
    all.find((plan) => plan.userId === userId && plan.day === day) ?? {
      userId,
      day,
      stops: saved,
      startedWith: saved.map(({ id }) => id),
    };
  const { stops } = planIn(plans);

  function change(edit: (current: RouteStop[]) => RouteStop[]): void {
    setPlans((all) => {
      const plan = planIn(all);
      return [...all.filter((other) => other !== plan), { ...plan, stops: edit(plan.stops) }];
    });
  }

  return {
    userId,
    day,
    query,
    stops,
    unsaved: plans,
    add(added) {
      if (stops.length + without(added, stops).length <= MAX_ROUTE_STOPS)
        change((current) => [...current, ...without(added, current)]);
      else notifyError(new Refusal('route_full', t('routes.full', { max: MAX_ROUTE_STOPS })));
    },
    remove: (id) => change((current) => without(current, [{ id }])),
    // Stops may have been added or removed while the server was working out this order.
    reorder: (ordered) =>
      change((current) => [
        ...without(ordered, without(ordered, current)),
        ...without(current, ordered),
      ]),
    save: () => savePlans(store, plans),
  };
}

/** The stores that are due on a planner's day and not yet on its route. */
export function useDueStores({ userId, day, stops, unsaved }: Planner): {
  query: UseQueryResult;
  due: DueStore[];
} {
  const today = useToday();
  const query = useLocalQuery(listScheduled, { userId, day }, today);
  const proposed = useMemo(() => {
    const own = unsaved.filter((plan) => plan.userId === userId);
    return day < today ? [] : proposeStops(query.data ?? [], { day, today }, own);
  }, [query.data, unsaved, userId, day, today]);
  return { query, due: without(proposed, stops) };
}

function without<T extends { id: string }>(stops: T[], others: { id: string }[]): T[] {
  const ids = new Set(others.map(({ id }) => id));
  return stops.filter(({ id }) => !ids.has(id));
}
