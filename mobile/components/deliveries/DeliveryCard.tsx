import { useNavigation } from '@react-navigation/native';
import { isHandedOver, totalUnits, type DeliveryStatus } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeliveryStop } from '@/services/entities/deliveries';
import type { Tone } from '@/styles/colors';
import { formatWeekday } from '@/utils/format';
import { Card } from '../data/Card';
import type { IconName } from '../ui/Icon';
import { Pill } from '../ui/Pill';

export const DELIVERY_LOOKS: Record<DeliveryStatus, { tone: Tone; icon: IconName }> = {
  assigned: { tone: 'info', icon: 'local-shipping' },
  delivered: { tone: 'success', icon: 'check' },
  partial: { tone: 'warning', icon: 'check' },
  failed: { tone: 'neutral', icon: 'close' },
};

export function DeliveryPill({
  stop: { status, calledOff, unsent },
}: {
  stop: DeliveryStop;
}): ReactNode {
  const { t } = useTranslation();
  if (unsent === 'failed') return <Pill tone="danger" label={t('deliveries.withOffice')} />;
  return (
    <Pill
      tone={DELIVERY_LOOKS[status].tone}
      label={t(calledOff ? 'deliveries.calledOff' : `deliveries.statuses.${status}`)}
    />
  );
}

type Props = {
  stop: DeliveryStop;
  /** On its order's screen, it names the driver and the day. */ onOrder?: boolean;
};

export function DeliveryCard({ stop, onOrder }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const end = t('stock.units', {
    count: totalUnits(isHandedOver(stop.status) ? stop.deliveredLines : stop.lines),
  });
  return (
    <Card
      title={(onOrder ? stop.driverName : stop.customerName) ?? t('customers.gone')}
      pill={<DeliveryPill stop={stop} />}
      lines={[
        onOrder || !stop.address
          ? { icon: 'event', text: formatWeekday(stop.date), end }
          : { icon: 'place', text: stop.address, end },
      ]}
      onPress={() => navigation.navigate('Delivery', { id: stop.id })}
    />
  );
}
