import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { hasPin, isVisitOpen, type Visit } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { Fact } from '@/components/data/Fact';
import { Panel } from '@/components/layout/Panel';
import { PendingScreen, Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { CustomerOrders } from '@/components/orders/CustomerOrders';
import { RefusalBanner } from '@/components/sync/RefusalBanner';
import { StopCard } from '@/components/visits/StopCard';
import { useNotices } from '@/context/notices';
import { useSession } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useCheckIn } from '@/hooks/visits/useCheckIn';
import { checkOut, findStop, removeVisit } from '@/services/entities/visits';
import { formatPoint, formatTime, formatWeekday } from '@/utils/format';

export function VisitScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useSession();
  const { notify } = useNotices();
  const { checkIn } = useCheckIn();
  const query = useLocalQuery(findStop, id);
  const visit = query.data;
  if (!visit) return <PendingScreen title={t('visits.title')} query={query} />;

  const { customerId, status, checkInAt, checkOutAt } = visit;
  const place = { lat: visit.checkInLat, lng: visit.checkInLng };

  async function finish(): Promise<void> {
    await checkOut(store, id);
    notify(t('visits.checkedOut'));
    navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
  }

  async function remove(planned: Visit): Promise<void> {
    await removeVisit(store, planned);
    navigation.goBack();
  }

  return (
    <Screen
      title={t('visits.title')}
      actions={
        status === 'planned' && (
          <IconButton
            icon="delete-outline"
            label={t('visits.remove')}
            onPress={() => remove(visit)}
          />
        )
      }
      footer={
        status === 'planned' ? (
          <Button icon="login" label={t('visits.checkIn')} onPress={() => checkIn(id)} />
        ) : (
          isVisitOpen(visit) && (
            <Button icon="logout" label={t('visits.checkOut')} onPress={finish} />
          )
        )
      }
    >
      <RefusalBanner recordId={id} />
      <StopCard stop={visit} onPress={() => navigation.navigate('Customer', { id: customerId })} />
      <CustomerOrders customerId={customerId} visitId={id} mayOrder={status === 'in_progress'} />
      <Section title={t('visits.times')}>
        <Panel>
          {!visit.unplanned && (
            <Fact label={t('visits.plannedFor')} value={formatWeekday(visit.plannedAt)} />
          )}
          {checkInAt && <Fact label={t('visits.checkInAt')} value={formatTime(checkInAt)} />}
          {checkInAt && (
            <Fact
              label={t('visits.place')}
              value={hasPin(place) ? formatPoint(place) : t('visits.noPlace')}
            />
          )}
          {checkOutAt && <Fact label={t('visits.checkOutAt')} value={formatTime(checkOutAt)} />}
        </Panel>
      </Section>
    </Screen>
  );
}
