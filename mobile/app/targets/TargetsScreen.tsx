import { useNavigation } from '@react-navigation/native';
import { groupBy, monthOf, TARGET_METRICS } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/data/Card';
import { ListScreen } from '@/components/data/ListScreen';
import { Row } from '@/components/layout/Stack';
import { MonthSwitcher } from '@/components/targets/MonthSwitcher';
import { TargetMeter } from '@/components/targets/TargetMeter';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { useNotices } from '@/context/notices';
import { useSession } from '@/context/session';
import { useCompanyToday } from '@/hooks/reports/useCompanyToday';
import { useTeamTargets } from '@/hooks/reports/useTeamTargets';
import { copyLastMonth } from '@/services/entities/targets';

export function TargetsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useSession();
  const { notify } = useNotices();
  const [month, setMonth] = useState(monthOf(useCompanyToday()));
  const { targets, figures } = useTeamTargets(month);
  const people =
    targets && [...groupBy(targets, ({ userId }) => userId)].map(([id, own]) => ({ id, own }));

  async function copy(): Promise<void> {
    notify(t('targets.copied', { count: await copyLastMonth(store, month) }));
  }

  return (
    <ListScreen
      title={t('targets.title')}
      list={{
        query: {
          data: people,
          isPending: !people,
          isPlaceholderData: figures.isPending || figures.isPlaceholderData,
          error: null,
          refetch: figures.refetch,
        },
      }}
      filters={
        <>
          <MonthSwitcher month={month} onChange={setMonth} />
          {figures.isError && (
            <Banner
              tone="warning"
              message={t('targets.noProgress')}
              action={{ label: t('common.retry'), onPress: figures.refetch }}
            />
          )}
        </>
      }
      topKey={month}
      empty={{
        icon: 'track-changes',
        title: t('targets.emptyTitle'),
        message: t('targets.emptyMessage'),
      }}
      footer={
        <Row gap="md">
          <Button flex={1} kind="secondary" label={t('targets.copy')} onPress={copy} />
          <Button
            flex={1}
            label={t('targets.add')}
            onPress={() => navigation.navigate('TargetForm', { month })}
          />
        </Row>
      }
      renderItem={({ id: userId, own }) => (
        <Card
          title={own[0]?.userName ?? ''}
          pill={<Icon name="chevron-right" color="muted" />}
          onPress={() => navigation.navigate('Figures', { userId, month })}
        >
          {TARGET_METRICS.flatMap((metric) => own.filter((target) => target.metric === metric)).map(
            (target) => (
              <TargetMeter
                key={target.id}
                target={target}
                actual={target.actual}
                isPartial={target.isPartial}
              />
            ),
          )}
        </Card>
      )}
    />
  );
}
