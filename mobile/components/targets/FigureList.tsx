import { useNavigation } from '@react-navigation/native';
import { isOffice, KPIS, monthRange, type Kpi, type Kpis } from '@shelfround/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useServerQuery } from '@/hooks/core/useServerQuery';
import { useKpiFormat } from '@/hooks/reports/useKpiFormat';
import { getKpis } from '@/services/entities/kpis';
import { listTargets } from '@/services/entities/targets';
import { listPartlyCoveredIds } from '@/services/entities/territoryUsers';
import { Item } from '../data/Item';
import { QueryState } from '../data/QueryState';
import { Panel } from '../layout/Panel';
import { Section } from '../layout/Section';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';
import { TargetMeter } from './TargetMeter';

type Props = { userId: string; month: string };

export function PhoneFigures(props: Props): ReactNode {
  return (
    <FigureList {...props} query={useLocalQuery(getKpis, { month: props.month, kpis: KPIS })} />
  );
}

export function ServerFigures(props: Props): ReactNode {
  return <FigureList {...props} query={useServerQuery<Kpis>('/reports/kpis', props)} />;
}

function FigureList({
  userId,
  month,
  query,
}: Props & { query: UseQueryResult<Partial<Kpis>> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useKpiFormat();
  const isManager = isOffice(useProfile().user);
  const targets = useLocalQuery(listTargets, month, userId).data ?? [];
  const isPartial = useLocalQuery(listPartlyCoveredIds).data?.includes(userId);
  const figures = query.data;

  function open(kpi: Kpi): void {
    const filter = { userId, ...monthRange(month) };
    if (kpi === 'sales_value') navigation.navigate('Sales', filter);
    else if (kpi === 'numeric_distribution') navigation.navigate('Distribution', { userId, month });
    else navigation.navigate('VisitReviews', { ...filter, kpi });
  }

  return (
    <>
      {isPartial && <Banner tone="info" message={t('kpis.partial')} />}
      {targets.length > 0 && (
        <Section title={t('targets.title')}>
          <Panel>
            {targets.map((target) => (
              <TargetMeter
                key={target.id}
                target={target}
                actual={figures?.[target.metric]}
                isPartial={isPartial}
                onPress={
                  isManager
                    ? () => navigation.navigate('TargetForm', { id: target.id, month })
                    : undefined
                }
              />
            ))}
          </Panel>
        </Section>
      )}
      {figures ? (
        <Section title={t('kpis.figures')}>
          <Panel>
            {KPIS.map((kpi) => (
              <Item
                key={kpi}
                title={t(`kpis.names.${kpi}`)}
                subtitle={t(`kpis.meanings.${kpi}`)}
                end={
                  <Text variant="heading" color="accent">
                    {format(kpi, figures[kpi])}
                  </Text>
                }
                onPress={() => open(kpi)}
              />
            ))}
          </Panel>
        </Section>
      ) : (
        <QueryState query={query} />
      )}
    </>
  );
}
