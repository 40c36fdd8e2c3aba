import type { AnswerSummary, Question } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerQuery } from '@/hooks/core/useServerQuery';
import type { Filtering } from '@/hooks/reports/useReportFilter';
import { formatAnswer } from '@/utils/answers';
import { formatNumber } from '@/utils/format';
import { Meter } from '../data/Meter';
import { Panel } from '../layout/Panel';

/** How one question was answered across stores. Tapping a value lists only its answers. */
export function AnswerTally({
  type,
  filter,
  change,
}: Filtering & Pick<Question, 'type'>): ReactNode {
  const { t } = useTranslation();
  const summary = useServerQuery<AnswerSummary>('/reports/answers/summary', {
    ...filter,
    value: undefined,
  }).data;
  if (!summary) return null;
  const { count, average, values } = summary;
  return (
    <Panel>
      <Meter
        title={t('answers.count', { count })}
        figure={
          average === null
            ? ''
            : t('answers.average', { value: formatAnswer(type, formatNumber(average)) })
        }
      />
      {values.map((one) => (
        <Meter
          key={one.value}
          title={formatAnswer(type, one.value)}
          figure={`${formatNumber(one.count)} · ${t('kpis.percent', { value: Math.round((one.count * 100) / count) })}`}
          share={one.count / count}
          color={filter.value && filter.value !== one.value ? 'fieldBorder' : undefined}
          onPress={() => change({ value: filter.value === one.value ? undefined : one.value })}
        />
      ))}
    </Panel>
  );
}
