import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { VisitReview } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/data/Card';
import { PendingScreen, Screen } from '@/components/layout/Screen';
import {
  ReviewedAnswers,
  ReviewedAudits,
  ReviewedDocuments,
  ReviewedPhotos,
} from '@/components/reports/ReviewSections';
import { StepList } from '@/components/visits/StepList';
import { VisitPill } from '@/components/visits/VisitPill';
import { VisitSummary } from '@/components/visits/VisitSummary';
import { useSyncOnOpen } from '@/hooks/core/useSyncOnOpen';
import { useServerQuery } from '@/hooks/core/useServerQuery';
import { formatNumber, formatWeekday } from '@/utils/format';

export function VisitReviewScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  useSyncOnOpen();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useServerQuery<VisitReview>(`/reports/visits/${route.params.id}`);
  const review = query.data;
  if (!review) return <PendingScreen title={t('visits.title')} query={query} />;

  const { visit, customer, userName, steps } = review;
  return (
    <Screen title={t('visits.title')}>
      <Card
        title={customer.name}
        pill={<VisitPill status={visit.status} />}
        lines={[
          {
            icon: 'person',
            text: `${userName} · ${formatWeekday(visit.checkInAt ?? visit.plannedAt)}`,
            end:
              visit.storeScore === null
                ? undefined
                : t('review.score', { score: formatNumber(visit.storeScore) }),
          },
        ]}
        onPress={() => navigation.navigate('Customer', { id: customer.id })}
      />
      <ReviewedPhotos review={review} />
      <ReviewedDocuments review={review} />
      <ReviewedAudits review={review} />
      <ReviewedAnswers review={review} />
      <StepList steps={steps} isActive={false} />
      <VisitSummary visit={visit} />
    </Screen>
  );
}
