import { useNavigation } from '@react-navigation/native';
import { isOffice, monthOf, targetPace, type Kpi, type Role } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useCompanyToday } from '@/hooks/reports/useCompanyToday';
import { useKpiFormat } from '@/hooks/reports/useKpiFormat';
import { getKpis } from '@/services/entities/kpis';
import { listTargets } from '@/services/entities/targets';
import { radius, space, themedStyles } from '@/styles/theme';
import { formatShortMonth } from '@/utils/format';
import { Touchable } from '../buttons/Touchable';
import { PACE_COLORS } from '../targets/TargetMeter';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

const OF_TEAM: Kpi[] = ['sales_value', 'visits', 'compliance', 'perfect_store'];

const SHOWN: Record<Role, Kpi[]> = {
  rep: ['sales_value', 'visits', 'compliance', 'numeric_distribution'],
  driver: ['sales_value', 'visits', 'strike_rate'],
  warehouse: [],
  supervisor: OF_TEAM,
  admin: OF_TEAM,
};

/** This month's figures: the user's own with a bar for each target, or for the office the team's. */
export function KpiStrip(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const format = useKpiFormat();
  const { user } = useProfile();
  const today = useCompanyToday();
  const [month, kpis, ofTeam] = [monthOf(today), SHOWN[user.role], isOffice(user)];
  const figures = useLocalQuery(getKpis, { month, kpis, ofTeam }).data;
  const targets = useLocalQuery(listTargets, month, user.id).data;
  if (kpis.length === 0) return null;

  return (
    <Touchable
      testID="kpi strip"
      accessibilityHint={t(ofTeam ? 'kpis.teamThisMonth' : 'kpis.thisMonth')}
      onPress={() => navigation.navigate(ofTeam ? 'TeamBoard' : 'Figures')}
      style={styles.strip}
    >
      {kpis.map((kpi) => {
        const target = ofTeam ? undefined : targets?.find(({ metric }) => metric === kpi);
        const pace = target && targetPace(target, figures?.[kpi] ?? null, today);
        const name = t(`kpis.names.${kpi}`);
        return (
          <View key={kpi} style={styles.cell}>
            <Text variant="strong" align="center">
              {format(kpi, figures?.[kpi])}
            </Text>
            <Text variant="caption" color="muted" align="center" style={styles.name}>
              {kpi === 'sales_value'
                ? t('kpis.monthSales', { month: formatShortMonth(month) })
                : name}
            </Text>
            {pace && (
              <ProgressBar thin label={name} share={pace.share} color={PACE_COLORS[pace.state]} />
            )}
          </View>
        );
      })}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  cell: { flexGrow: 1, gap: 2 },
  name: { fontWeight: '400' },
}));
