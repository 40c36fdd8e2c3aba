import { useNavigation } from '@react-navigation/native';
import { GAP_CAUSES, type GapCause, type ReportFilter, type StoreScores } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerQuery } from '@/hooks/core/useServerQuery';
import { formatNumber, formatShortDay } from '@/utils/format';
import { Item } from '../data/Item';
import { Meter } from '../data/Meter';
import { ReportSection } from '../reports/ReportSection';
import { ScorePill } from '../reports/ScorePill';

export function GapCauses({ territoryId }: { territoryId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useServerQuery<Record<GapCause, number>>('/reports/empty-shelves/causes', {
    territoryId,
  });
  const open = (cause?: GapCause): void =>
    navigation.navigate('EmptyShelves', { territoryId, cause });
  return (
    <ReportSection
      title={t('gaps.title')}
      action={{ label: t('common.seeAll'), onPress: () => open() }}
      query={query}
      empty={t('gaps.emptyMessage')}
    >
      {(counts) =>
        GAP_CAUSES.filter((cause) => counts[cause] > 0).map((cause) => (
          <Meter
            key={cause}
            title={t(`gaps.causes.${cause}`)}
            figure={formatNumber(counts[cause])}
            share={counts[cause] / Math.max(...Object.values(counts))}
            onPress={() => open(cause)}
          />
        ))
      }
    </ReportSection>
  );
}

export function PerfectStores({ filter }: { filter: ReportFilter }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useServerQuery<StoreScores>('/reports/stores', filter);
  return (
    <>
      <ReportSection title={t('perfectStore.title')} query={query} empty={t('dashboard.noScores')}>
        {({ territories }) =>
          territories.map(({ id, name, score, stores }) => (
            <Meter
              key={id}
              title={name}
              figure={formatNumber(score)}
              share={score / 100}
              note={t('reports.stores', { count: stores })}
              onPress={() =>
                navigation.navigate('VisitReviews', {
                  ...filter,
                  territoryId: id,
                  kpi: 'perfect_store',
                })
              }
            />
          ))
        }
      </ReportSection>
      {Boolean(query.data?.worst.length) && (
        <ReportSection
          title={t('dashboard.worstStores')}
          query={query}
          empty={t('dashboard.noScores')}
        >
          {({ worst }) =>
            worst.map(({ id, customerName, userName, at, score }) => (
              <Item
                key={id}
                title={customerName}
                subtitle={`${userName} · ${formatShortDay(at)}`}
                end={<ScorePill score={score} />}
                onPress={() => navigation.navigate('VisitReview', { id })}
              />
            ))
          }
        </ReportSection>
      )}
    </>
  );
}
