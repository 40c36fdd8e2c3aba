import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReportedAnswer, ReportFilter } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/data/Card';
import { ListScreen } from '@/components/data/ListScreen';
import { MONITORINGS } from '@/components/dialogs/pickerSources';
import { PhotoRow } from '@/components/media/PhotoRow';
import { AnswerTally } from '@/components/reports/AnswerTally';
import { FilterChip } from '@/components/reports/FilterChip';
import { PeriodChips } from '@/components/reports/PeriodChips';
import { ScopeChips } from '@/components/reports/ScopeChips';
import { Chips } from '@/components/ui/Chips';
import { Pill } from '@/components/ui/Pill';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useReportFilter } from '@/hooks/reports/useReportFilter';
import { useReportList } from '@/hooks/reports/useReportList';
import { findMonitoring } from '@/services/entities/monitorings';
import { formatAnswer } from '@/utils/answers';
import { formatMoment } from '@/utils/format';

export function AnswersScreen({ route }: StaticScreenProps<ReportFilter | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { filter, change } = useReportFilter(route.params);
  // A value is chosen from one tally, so it does not outlast that tally's filters.
  const filtering = {
    filter,
    change: (changes: ReportFilter) => change({ value: undefined, ...changes }),
  };
  const list = useReportList<ReportedAnswer>('/reports/answers', filter);
  const questions = useLocalQuery(findMonitoring, filter.monitoringId ?? '').data?.questions;
  const question = questions?.find(({ id }) => id === filter.questionId);

  return (
    <ListScreen
      title={t('answers.title')}
      list={list}
      filters={
        <>
          <PeriodChips {...filtering} />
          <ScopeChips {...filtering}>
            <FilterChip
              title={t('entities.monitoring')}
              allLabel={t('answers.allMonitorings')}
              source={MONITORINGS}
              id={filter.monitoringId}
              onChange={(monitoringId) => filtering.change({ monitoringId, questionId: undefined })}
            />
          </ScopeChips>
          {questions && (
            <Chips
              choices={[
                { value: undefined, label: t('answers.allQuestions') },
                ...questions.map(({ id, label }) => ({ value: id, label })),
              ]}
              value={filter.questionId}
              onChange={(questionId) => filtering.change({ questionId })}
            />
          )}
        </>
      }
      header={
        question && list.query.data?.length ? (
          <AnswerTally key={question.id} type={question.type} {...filtering} />
        ) : undefined
      }
      empty={{
        icon: 'question-answer',
        title: t('answers.emptyTitle'),
        message: t('reports.emptyMessage'),
      }}
      renderItem={({
        visitId,
        customerName,
        userName,
        at,
        label,
        productName,
        type,
        value,
        photoIds,
      }) => (
        <Card
          title={customerName}
          pill={
            value !== '' && (
              <Pill
                label={formatAnswer(type, value)}
                tone={type === 'bool' && value === 'false' ? 'warning' : 'info'}
              />
            )
          }
          lines={[
            { icon: 'help-outline', text: [label, productName].filter(Boolean).join(' · ') },
            { icon: 'person', text: `${userName} · ${formatMoment(at)}` },
          ]}
          onPress={
            photoIds.length > 0
              ? undefined
              : () => navigation.navigate('VisitReview', { id: visitId })
          }
        >
          {photoIds.length > 0 && <PhotoRow ids={photoIds} />}
        </Card>
      )}
    />
  );
}
