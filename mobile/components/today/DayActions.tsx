import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeliveryStop } from '@/services/entities/deliveries';
import type { Stop } from '@/services/entities/visits';
import { Button } from '../buttons/Button';
import { Row } from '../layout/Stack';

type Props = { round: DeliveryStop[]; stops: Stop[]; isToday: boolean };

/** While today has a stop left, opening it is the main action. Otherwise planning is. */
export function DayActions({ round, stops, isToday }: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const delivery = round.find(({ status }) => status === 'assigned');
  const next = isToday && (delivery ?? stops.find(({ status }) => status === 'planned'));
  return (
    <Row gap="md">
      <Button
        flex={1}
        kind={next ? 'secondary' : 'primary'}
        icon="route"
        label={t('today.plan')}
        onPress={() => navigate('Planner')}
      />
      {next && (
        <Button
          flex={2}
          icon="arrow-forward"
          label={t('today.nextStop')}
          onPress={() => navigate(delivery ? 'Delivery' : 'Visit', { id: next.id })}
        />
      )}
    </Row>
  );
}
