import { useNavigation } from '@react-navigation/native';
import { lacksTerritory, SELLERS } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/buttons/IconButton';
import { DaySwitcher } from '@/components/dashboard/DaySwitcher';
import { KpiStrip } from '@/components/dashboard/KpiStrip';
import { MenuGrid } from '@/components/dashboard/MenuGrid';
import { EmptyState } from '@/components/data/EmptyState';
import { QueryState } from '@/components/data/QueryState';
import { RoundSection } from '@/components/deliveries/DeliverySections';
import { Screen } from '@/components/layout/Screen';
import { Stack } from '@/components/layout/Stack';
import { DayActions } from '@/components/today/DayActions';
import { OpenVisits } from '@/components/today/OpenVisits';
import { OwnTasks } from '@/components/today/OwnTasks';
import { SetupChecklist } from '@/components/today/SetupChecklist';
import { Timeline } from '@/components/today/Timeline';
import { Banner } from '@/components/ui/Banner';
import { useProfile } from '@/context/session';
import { useSteadyQuery } from '@/hooks/core/useLocalQuery';
import { useDayEvents } from '@/hooks/today/useCalendar';
import { useShownDay } from '@/hooks/today/useShownDay';
import { MENU } from '@/navigation/menu';
import { listRound } from '@/services/entities/deliveries';
import { listDayStops } from '@/services/entities/visits';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useProfile();
  const { role } = user;
  const maySell = SELLERS.includes(role) && !lacksTerritory(user);
  const { day, today, setDay } = useShownDay();
  const stops = useSteadyQuery(listDayStops, day);
  const round = useSteadyQuery(listRound, day).data ?? [];
  const { events, isDenied, allow } = useDayEvents(day);

  return (
    <Screen
      title={t('today.title')}
      refreshes
      actions={
        <>
          {day !== today && (
            <IconButton icon="today" label={t('today.backToToday')} onPress={() => setDay(today)} />
          )}
          <IconButton
            icon="menu"
            label={t('menu.title')}
            onPress={() => navigation.navigate('Menu')}
          />
        </>
      }
      footer={
        maySell && <DayActions round={round} stops={stops.data ?? []} isToday={day === today} />
      }
    >
      {lacksTerritory(user) && (
        <Banner tone="warning" icon="public" message={t('territories.noneHeld')} />
      )}
      {role === 'admin' && <SetupChecklist />}
      <Stack>
        <KpiStrip />
        <MenuGrid entries={MENU.filter(({ onTodayFor }) => onTodayFor?.includes(role))} />
        <DaySwitcher day={day} today={today} onChange={setDay} />
        <OpenVisits />
      </Stack>
      <RoundSection stops={round} />
      {stops.data ? <Timeline stops={stops.data} events={events} /> : <QueryState query={stops} />}
      {maySell && stops.data?.length === 0 && round.length === 0 && (
        <EmptyState
          icon="event-available"
          title={t('today.emptyTitle')}
          message={t('today.emptyMessage')}
        />
      )}
      {isDenied && (
        <Banner
          tone="neutral"
          icon="event-busy"
          message={t('calendar.hint')}
          action={{ label: t('calendar.allow'), onPress: allow }}
        />
      )}
      <OwnTasks today={today} />
    </Screen>
  );
}
