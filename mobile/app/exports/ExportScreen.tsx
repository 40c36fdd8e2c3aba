import {
  addMonths,
  DATED_EXPORTS,
  isOffice,
  LIST_EXPORTS,
  monthOf,
  monthRange,
  STOCK_KEEPERS,
  type ExportFilters,
} from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportItem } from '@/components/exports/ExportItem';
import { Panel } from '@/components/layout/Panel';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Banner } from '@/components/ui/Banner';
import { Chips } from '@/components/ui/Chips';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/context/session';
import { useIsOffline } from '@/hooks/core/useSyncState';
import { useCompanyToday } from '@/hooks/reports/useCompanyToday';

const PERIODS = ['today', 'thisMonth', 'lastMonth', 'all'] as const;
type Period = (typeof PERIODS)[number];

function daysOf(period: Period, today: string): ExportFilters {
  if (period === 'all') return {};
  if (period === 'today') return { from: today, to: today };
  return monthRange(addMonths(monthOf(today), period === 'lastMonth' ? -1 : 0));
}

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useProfile();
  const today = useCompanyToday();
  const isOffline = useIsOffline();
  const [period, setPeriod] = useState<Period>('thisMonth');
  const lists = LIST_EXPORTS.filter(
    (kind) => kind !== 'stock' || STOCK_KEEPERS.includes(user.role),
  );

  return (
    <Screen title={t('exporting.title')}>
      {isOffline && <Banner tone="warning" icon="cloud-off" message={t('exporting.offline')} />}
      <Text color="muted">{t('exporting.hint')}</Text>
      <Section title={t('exporting.lists')}>
        <Panel>
          {lists.map((kind) => (
            <ExportItem key={kind} kind={kind} />
          ))}
        </Panel>
      </Section>
      {isOffice(user) && (
        <Section title={t('exporting.history')}>
          <Chips
            wrap
            choices={PERIODS.map((value) => ({ value, label: t(`exporting.periods.${value}`) }))}
            value={period}
            onChange={setPeriod}
          />
          <Panel>
            {DATED_EXPORTS.map((kind) => (
              <ExportItem key={kind} kind={kind} days={daysOf(period, today)} />
            ))}
          </Panel>
        </Section>
      )}
    </Screen>
  );
}
