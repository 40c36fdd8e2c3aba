import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { hasPin, isVisitOpen, type Visit } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { PendingScreen, Screen } from '@/components/layout/Screen';
import { Attachments } from '@/components/media/Attachments';
import { DirectionsButton } from '@/components/map/DirectionsButton';
import { CustomerOrders } from '@/components/orders/CustomerOrders';
import { RefusalBanner } from '@/components/sync/RefusalBanner';
import { GiveUpButton } from '@/components/visits/GiveUpButton';
import { PinOffer } from '@/components/visits/PinOffer';
import { StepList } from '@/components/visits/StepList';
import { StopCard } from '@/components/visits/StopCard';
import { StoreBrief } from '@/components/visits/StoreBrief';
import { StoreScoreCard } from '@/components/visits/StoreScoreCard';
import { VisitActions } from '@/components/visits/VisitActions';
import { VisitSummary } from '@/components/visits/VisitSummary';
import { useSession } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { findStopWithSteps, removeVisit } from '@/services/entities/visits';

export function VisitScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useSession();
  const query = useLocalQuery(findStopWithSteps, id);
  const visit = query.data;
  if (!visit) return <PendingScreen title={t('visits.title')} query={query} />;

  const { customerId, status, steps } = visit;
  const isOwn = visit.userId === store.userId;
  const isPlanned = status === 'planned';
  const isOpen = isOwn && isVisitOpen(visit);
  const isActive = isOwn && status === 'in_progress';
  const awaitsOrder = steps.some((step) => step.type === 'order' && step.status === 'todo');

  async function remove(planned: Visit): Promise<void> {
    await removeVisit(store, planned);
    navigation.goBack();
  }

  return (
    <Screen
      title={t('visits.title')}
      actions={
        isOwn &&
        isPlanned && (
          <IconButton
            icon="delete-outline"
            label={t('visits.remove')}
            onPress={() => remove(visit)}
          />
        )
      }
      footer={(isOpen || (isOwn && isPlanned)) && <VisitActions visit={visit} steps={steps} />}
    >
      <RefusalBanner recordId={id} />
      <StopCard stop={visit} onPress={() => navigation.navigate('Customer', { id: customerId })} />
      {isPlanned && hasPin(visit) && <DirectionsButton to={visit} />}
      {isPlanned && <StoreBrief customerId={customerId} />}
      {isOpen && <PinOffer visit={visit} />}
      {!isOpen && visit.checkInAt && (
        <Button
          kind="secondary"
          icon="rate-review"
          label={t('review.open')}
          onPress={() => navigation.navigate('VisitReview', { id })}
        />
      )}
      <StepList steps={steps} isActive={isActive} />
      <StoreScoreCard visitId={id} />
      <CustomerOrders customerId={customerId} visitId={id} mayOrder={isActive && !awaitsOrder} />
      <Attachments
        owner={{ type: 'visit', id, label: visit.customerName ?? '' }}
        readOnly={!isOpen}
      />
      <VisitSummary visit={visit} />
      {isOpen && <GiveUpButton visit={visit} />}
    </Screen>
  );
}
