import { useNavigation } from '@react-navigation/native';
import { dayInZone, sumMoney, type MemberProgress, type ReportFilter } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/context/session';
import { useCompanyToday } from '@/hooks/reports/useCompanyToday';
import { useKpiFormat } from '@/hooks/reports/useKpiFormat';
import type { TeamProgress } from '@/hooks/reports/useTeamToday';
import { formatMoment, formatNumber, formatTime, joinFacts } from '@/utils/format';
import { Meter } from '../data/Meter';
import { Hero } from '../layout/Hero';
import { Stack } from '../layout/Stack';
import { ReportSection } from '../reports/ReportSection';
import { Text } from '../ui/Text';
import { HeroFigure } from './HeroFigure';

export function TeamToday({ filter, query }: TeamProgress): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useKpiFormat();
  const today = useCompanyToday();

  function open({ id, role }: MemberProgress): void {
    if (role === 'driver') navigation.navigate('Stops', { ...filter, userId: id });
    else if (role === 'warehouse') navigation.navigate('DayCloses');
    else navigation.navigate('VisitReviews', { ...filter, userId: id });
  }

  function figureOf({ role, sales, stops, done }: MemberProgress): string {
    const progress = stops > 0 ? t('dashboard.stops', { done, stops }) : t('dashboard.noStops');
    return joinFacts(sales !== 0 && format('sales_value', sales), role !== 'warehouse' && progress);
  }

  function noteOn({ role, missed, nowAt }: MemberProgress): string {
    return joinFacts(
      role !== 'rep' && t(`roles.${role}`),
      missed > 0 && t('dashboard.missed', { count: missed }),
      nowAt && t('dashboard.nowAt', { name: nowAt }),
    );
  }

  return (
    <Stack gap="lg">
      {query.data?.length ? <Totals team={query.data} filter={filter} /> : null}
      <ReportSection title={t('today.title')} query={query} empty={t('dashboard.noTeam')}>
        {(team) =>
          team.map((member) => {
            const { id, name, stops, done, inTeam, phones } = member;
            return (
              <Meter
                key={id}
                title={name}
                figure={figureOf(member)}
                share={stops > 0 ? done / stops : undefined}
                note={noteOn(member)}
                onPress={() => open(member)}
              >
                {inTeam && <LastSyncs phones={phones} today={today} />}
              </Meter>
            );
          })
        }
      </ReportSection>
    </Stack>
  );
}

function Totals({ team, filter }: { team: MemberProgress[]; filter: ReportFilter }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useKpiFormat();
  const sum = (figure: 'stops' | 'done' | 'missed'): number =>
    team.reduce((total, member) => total + member[figure], 0);
  return (
    <Hero>
      <HeroFigure
        label={t('dashboard.salesToday')}
        value={format('sales_value', sumMoney(team.map(({ sales }) => sales)))}
        onPress={() => navigation.navigate('Sales', filter)}
      />
      <HeroFigure
        label={t('dashboard.stopsDone')}
        value={t('dashboard.outOf', { done: sum('done'), stops: sum('stops') })}
        onPress={() => navigation.navigate('Stops', filter)}
      />
      <HeroFigure
        label={t('dashboard.stopsMissed')}
        value={formatNumber(sum('missed'))}
        onPress={() => navigation.navigate('Stops', { ...filter, outcome: 'missed' })}
      />
    </Hero>
  );
}

/** A phone not heard from today stands out: its user may be further on than they look. */
function LastSyncs({
  phones,
  today,
}: Pick<MemberProgress, 'phones'> & { today: string }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useProfile().company;
  if (phones.length === 0)
    return (
      <Text variant="small" color="warning">
        {t('dashboard.neverSynced')}
      </Text>
    );
  return phones.map(({ name, syncedAt }, index) => {
    const isFresh = dayInZone(syncedAt, timeZone) >= today;
    const when = isFresh ? formatTime(syncedAt) : formatMoment(syncedAt);
    return (
      <Text key={index} variant="small" color={isFresh ? 'muted' : 'warning'}>
        {joinFacts(t('dashboard.synced', { when }), name)}
      </Text>
    );
  });
}
