import { useNavigation } from '@react-navigation/native';
import { monthOf } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompanyToday } from '@/hooks/reports/useCompanyToday';
import { useTeamTargets } from '@/hooks/reports/useTeamTargets';
import { ReportSection } from '../reports/ReportSection';
import { TargetMeter } from '../targets/TargetMeter';

export function BehindTarget({ territoryId }: { territoryId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const month = monthOf(useCompanyToday());
  const { targets = [], figures } = useTeamTargets(month, territoryId);
  return (
    <ReportSection
      title={t('dashboard.behind')}
      action={{ label: t('targets.title'), onPress: () => navigation.navigate('Targets') }}
      query={figures}
      empty={t(targets.length > 0 ? 'dashboard.noneBehind' : 'targets.emptyTitle')}
    >
      {() =>
        targets
          .filter(
            ({ actual, isPartial, pace }) =>
              actual !== undefined && !isPartial && pace.state === 'behind',
          )
          .map((target) => (
            <TargetMeter
              key={target.id}
              target={target}
              actual={target.actual}
              owner={target.userName}
              onPress={() => navigation.navigate('Figures', { userId: target.userId, month })}
            />
          ))
      }
    </ReportSection>
  );
}
