import type { AttentionItem } from '@shelfround/domain';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useServerQuery } from '@/hooks/core/useServerQuery';
import { useChosenLocation } from '@/hooks/stock/useChosenLocation';
import { useShownDay } from '@/hooks/today/useShownDay';
import type { MenuEntry } from '@/navigation/menu';
import { countDaysToCheck } from '@/services/entities/dayCloses';
import { countToDispatch } from '@/services/entities/dispatch';
import { hasLoad, listPickLists } from '@/services/entities/pickLists';

/** The note is left out when nothing waits. */
type Props = { children(note?: string): ReactNode };

function ToDecide({ children }: Props): ReactNode {
  const { t } = useTranslation();
  const total = useServerQuery<AttentionItem[]>('/attention').data?.length;
  return children(total ? t('menu.toDecide', { total }) : undefined);
}

function ToDispatch({ children }: Props): ReactNode {
  const { t } = useTranslation();
  const total = useLocalQuery(countToDispatch).data;
  return children(total ? t('menu.toDispatch', { total }) : undefined);
}

function ToLoad({ children }: Props): ReactNode {
  const { query, location } = useChosenLocation('warehouse');
  if (!query.data) return children();
  return <ToLoadFrom warehouseId={location?.id ?? ''}>{children}</ToLoadFrom>;
}

function ToLoadFrom({ warehouseId, children }: Props & { warehouseId: string }): ReactNode {
  const { t } = useTranslation();
  const lists = useLocalQuery(listPickLists, { day: useShownDay().today, warehouseId }).data;
  const count = lists?.filter(hasLoad).length;
  return children(count ? t('menu.toLoad', { count }) : undefined);
}

function ToCheck({ children }: Props): ReactNode {
  const { t } = useTranslation();
  const total = useLocalQuery(countDaysToCheck).data;
  return children(total ? t('menu.toCheck', { total }) : undefined);
}

/** For each screen that is a queue, what words the work waiting in it. Only a tile on show asks. */
export const WAITING_WORK: Partial<Record<MenuEntry['screen'], ComponentType<Props>>> = {
  Attention: ToDecide,
  Dispatch: ToDispatch,
  PickLists: ToLoad,
  DayCloses: ToCheck,
};
