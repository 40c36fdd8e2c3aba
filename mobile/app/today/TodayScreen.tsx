import { useNavigation } from '@react-navigation/native';
import { SELLERS } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { CustomerPicker } from '@/components/customers/CustomerPicker';
import { DaySwitcher } from '@/components/dashboard/DaySwitcher';
import { Shortcuts } from '@/components/dashboard/Shortcuts';
import { EmptyState } from '@/components/data/EmptyState';
import { QueryState } from '@/components/data/QueryState';
import { Screen } from '@/components/layout/Screen';
import { Stack } from '@/components/layout/Stack';
import { Banner } from '@/components/ui/Banner';
import { StopCard } from '@/components/visits/StopCard';
import { useProfile, useSession } from '@/context/session';
import { useLocalQuery, useSteadyQuery } from '@/hooks/core/useLocalQuery';
import { useToday } from '@/hooks/core/useToday';
import { findVisitInProgress, listDayStops, planVisit } from '@/services/entities/visits';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useSession();
  const maySell = SELLERS.includes(useProfile().user.role);
  const today = useToday();
  const [otherDay, setOtherDay] = useState<string | null>(null);
  const [isPlanning, setIsPlanning] = useState(false);
  const day = otherDay ?? today;
  const stops = useSteadyQuery(listDayStops, day);
  const open = useLocalQuery(findVisitInProgress).data;

  return (
    <Screen
      title={t('today.title')}
      actions={
        <>
          {day !== today && (
            <IconButton
              icon="today"
              label={t('today.backToToday')}
              onPress={() => setOtherDay(null)}
            />
          )}
          <IconButton
            icon="menu"
            label={t('menu.title')}
            onPress={() => navigation.navigate('Menu')}
          />
        </>
      }
      footer={
        maySell && (
          <Button
            icon="add-location-alt"
            label={t('today.plan')}
            onPress={() => setIsPlanning(true)}
          />
        )
      }
    >
      <Stack>
        <DaySwitcher
          day={day}
          today={today}
          onChange={(next) => setOtherDay(next === today ? null : next)}
        />
        <Shortcuts />
        {open && (
          <Banner
            tone="warning"
            icon="storefront"
            message={t('visits.openAt.in_progress', {
              name: open.customerName ?? t('customers.gone'),
            })}
            action={{
              label: t('visits.open'),
              onPress: () => navigation.navigate('Visit', { id: open.id }),
            }}
          />
        )}
      </Stack>
      {!stops.data && <QueryState query={stops} />}
      {stops.data?.length === 0 && (
        <EmptyState
          icon="event-available"
          title={t('today.emptyTitle')}
          message={maySell ? t('today.emptyMessage') : undefined}
        />
      )}
      <Stack>
        {stops.data?.map((stop) => (
          <StopCard
            key={stop.id}
            stop={stop}
            onPress={() => navigation.navigate('Visit', { id: stop.id })}
          />
        ))}
      </Stack>
      {isPlanning && (
        <CustomerPicker
          onPick={({ id }) => planVisit(store, id, day)}
          onClose={() => setIsPlanning(false)}
        />
      )}
    </Screen>
  );
}
