import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { isHandedOver, isOffice, linesTotal } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { CustomerFact } from '@/components/customers/CustomerFact';
import { Fact } from '@/components/data/Fact';
import { Headline } from '@/components/data/Headline';
import { DeliveryPill } from '@/components/deliveries/DeliveryCard';
import { HandoverInvoice } from '@/components/deliveries/HandoverInvoice';
import { OpenDelivery } from '@/components/deliveries/OpenDelivery';
import { Panel } from '@/components/layout/Panel';
import { PendingScreen, Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Attachments } from '@/components/media/Attachments';
import { PricedLines } from '@/components/products/PricedLines';
import { ReceiptActions } from '@/components/receipts/ReceiptActions';
import { RefusalBanner } from '@/components/sync/RefusalBanner';
import { Banner } from '@/components/ui/Banner';
import { useProfile } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { findDelivery } from '@/services/entities/deliveries';
import { deliveryNote } from '@/services/receipts/logistics';
import { formatMoment, formatWeekday } from '@/utils/format';

export function DeliveryScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, company, formatMoney } = useProfile();
  const query = useLocalQuery(findDelivery, id);
  const delivery = query.data;
  if (!delivery) return <PendingScreen title={t('deliveries.one')} query={query} />;

  const { customerId, orderId, invoiceId, deliveredAt, signerName, reason } = delivery;
  const isOwn = delivery.driverId === user.id;
  if (isOwn && delivery.status === 'assigned' && !delivery.isRefused)
    return <OpenDelivery delivery={delivery} />;

  const isDone = isHandedOver(delivery.status);
  const lines = isDone ? delivery.delivered : delivery.ordered;
  return (
    <Screen
      title={t('deliveries.one')}
      footer={
        isDone && <ReceiptActions isNew={isOwn} describe={() => deliveryNote(company, delivery)} />
      }
    >
      <RefusalBanner recordId={id} />
      <Headline label={t('orders.total')} value={formatMoney(linesTotal(lines, company.digits))}>
        <DeliveryPill stop={delivery} />
      </Headline>
      {delivery.flags.map((flag) => (
        <Banner key={flag} tone="warning" message={t(`deliveries.flags.${flag}`)} />
      ))}
      {delivery.status !== 'failed' && <HandoverInvoice orderId={orderId} />}
      {isOwn && isDone && !invoiceId && (
        <Button
          icon="payments"
          label={t('deliveries.takePayment')}
          onPress={() => navigation.navigate('Collection', { customerId })}
        />
      )}
      {isOwn && (
        <Button
          kind="secondary"
          icon="assignment-return"
          label={t('deliveries.takeReturn')}
          onPress={() => navigation.navigate('Return', { customerId })}
        />
      )}
      <Panel>
        <CustomerFact of={delivery} />
        <Fact
          label={t('orders.one')}
          value={delivery.orderNumber ?? t('dispatch.open')}
          onPress={() => navigation.navigate('OrderDetail', { id: orderId })}
        />
        <Fact label={t('roles.driver')} value={delivery.driverName ?? ''} />
        <Fact
          label={t('dispatch.date')}
          value={deliveredAt ? formatMoment(deliveredAt) : formatWeekday(delivery.date)}
        />
        {signerName && <Fact label={t('deliveries.signer')} value={signerName} />}
        {reason && <Fact label={t('deliveries.reason')} value={reason} />}
      </Panel>
      <Section title={t('orders.lines', { count: lines.length })}>
        <PricedLines lines={lines} />
      </Section>
      <Attachments
        owner={{ type: 'delivery', id, label: t('deliveries.one') }}
        readOnly={!(isOwn || isOffice(user)) || delivery.isRefused}
      />
    </Screen>
  );
}
