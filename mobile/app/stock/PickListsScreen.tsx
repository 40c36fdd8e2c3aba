import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DaySwitcher } from '@/components/dashboard/DaySwitcher';
import { Card } from '@/components/data/Card';
import { EmptyState } from '@/components/data/EmptyState';
import { QueryState } from '@/components/data/QueryState';
import { PendingScreen, Screen } from '@/components/layout/Screen';
import { Stack } from '@/components/layout/Stack';
import { LocationChip } from '@/components/stock/LocationChip';
import { Pill } from '@/components/ui/Pill';
import { useSteadyQuery } from '@/hooks/core/useLocalQuery';
import { useSyncOnOpen } from '@/hooks/core/useSyncOnOpen';
import { useChosenLocation, type LocationChoice } from '@/hooks/stock/useChosenLocation';
import { useShownDay } from '@/hooks/today/useShownDay';
import { hasLoad, listPickLists, type PickList } from '@/services/entities/pickLists';

export function PickListsScreen(): ReactNode {
  useSyncOnOpen();
  const { t } = useTranslation();
  const choice = useChosenLocation('warehouse');
  if (!choice.query.data) return <PendingScreen title={t('picking.title')} query={choice.query} />;
  return <PickLists choice={choice} />;
}

function PickLists({ choice }: { choice: LocationChoice }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { day, today, setDay } = useShownDay();
  const request = { day, warehouseId: choice.location?.id ?? '' };
  const query = useSteadyQuery(listPickLists, request);
  return (
    <Screen title={t('picking.title')} refreshes>
      <Stack>
        <DaySwitcher day={day} today={today} onChange={setDay} />
        <LocationChip choice={choice} kind="warehouse" />
        {query.data?.map((list) => (
          <Card
            key={list.id}
            title={list.driverName}
            pill={<PickPill list={list} />}
            lines={[
              {
                icon: 'local-shipping',
                text: [
                  list.van?.name,
                  t('picking.stops', { count: list.stops }),
                  t('stock.products', { count: list.lines.length }),
                ]
                  .filter(Boolean)
                  .join(' · '),
              },
            ]}
            onPress={() => navigation.navigate('PickList', { ...request, driverId: list.id })}
          />
        ))}
      </Stack>
      {!query.data && <QueryState query={query} />}
      {query.data?.length === 0 && (
        <EmptyState
          icon="checklist"
          title={t('picking.emptyTitle')}
          message={t('picking.emptyMessage')}
        />
      )}
    </Screen>
  );
}

function PickPill({ list }: { list: PickList }): ReactNode {
  const { t } = useTranslation();
  if (!list.van) return <Pill tone="neutral" label={t('picking.noVan')} />;
  if (list.lines.some(({ short }) => short > 0))
    return <Pill tone="danger" label={t('picking.short')} />;
  return hasLoad(list) ? (
    <Pill tone="warning" label={t('picking.toLoad')} />
  ) : (
    <Pill tone="success" label={t('picking.loaded')} />
  );
}
