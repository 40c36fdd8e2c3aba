import { useNavigation } from '@react-navigation/native';
import { isOffice, monthOf, targetPace, type Kpi, type Role } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useCompanyToday } from '@/hooks/reports/useCompanyToday';
import { useKpiFormat } from '@/hooks/reports/useKpiFormat';
import { useMonthKpis } from '@/hooks/reports/useMonthKpis';
import { listTargets } from '@/services/entities/targets';
import { formatShortMonth } from '@/utils/format';
import { Touchable } from '../buttons/Touchable';
import { Hero } from '../layout/Hero';
import { ProgressBar } from '../ui/ProgressBar';
import { HeroFigure } from './HeroFigure';

const OF_TEAM: Kpi[] = ['sales_value', 'visits', 'compliance', 'perfect_store'];

const SHOWN: Record<Role, Kpi[] | null> = {
  rep: ['sales_value', 'visits', 'compliance', 'numeric_distribution'],
  driver: ['sales_value', 'visits', 'strike_rate'],
  warehouse: null,
  supervisor: OF_TEAM,
  admin: OF_TEAM,
};

/** This month's figures: the user's own with a bar for each target, or for the office the team's. */
export function KpiStrip(): ReactNode {
  const kpis = SHOWN[useProfile().user.role];
  return kpis && <Figures kpis={kpis} />;
}

function Figures({ kpis }: { kpis: Kpi[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useKpiFormat();
  const { user } = useProfile();
  const today = useCompanyToday();
  const [month, ofTeam] = [monthOf(today), isOffice(user)];
  const { figures, isCounting } = useMonthKpis({ month, kpis, ofTeam });
  const targets = useLocalQuery(listTargets, month, user.id).data;

  return (
    <Touchable
      testID="kpi strip"
      aria-busy={isCounting}
      accessibilityHint={t(ofTeam ? 'kpis.teamThisMonth' : 'kpis.thisMonth')}
      onPress={() => navigation.navigate(ofTeam ? 'TeamBoard' : 'Figures')}
    >
      <Hero>
        {kpis.map((kpi) => {
          const target = ofTeam ? undefined : targets?.find(({ metric }) => metric === kpi);
          const pace = target && targetPace(target, figures?.[kpi] ?? null, today);
          const name = t(`kpis.names.${kpi}`);
          const isBehind = pace?.state === 'behind' || pace?.state === 'missed';
          return (
            <HeroFigure
              key={kpi}
              isStale={isCounting}
              value={format(kpi, figures?.[kpi])}
              label={
                kpi === 'sales_value'
                  ? t('kpis.monthSales', { month: formatShortMonth(month) })
                  : name
              }
            >
              {pace && (
                <ProgressBar
                  onHero
                  label={name}
                  share={pace.share}
                  color={isBehind ? 'onHeroWarning' : 'onHero'}
                />
              )}
            </HeroFigure>
          );
        })}
      </Hero>
    </Touchable>
  );
}
