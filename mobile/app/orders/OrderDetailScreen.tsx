import type { StaticScreenProps } from '@react-navigation/native';
import { isOffice, mayCancelOrder } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { CustomerFact } from '@/components/customers/CustomerFact';
import { Fact } from '@/components/data/Fact';
import { Headline } from '@/components/data/Headline';
import { OrderDeliveries } from '@/components/deliveries/DeliverySections';
import { HandoverInvoice } from '@/components/deliveries/HandoverInvoice';
import { Panel } from '@/components/layout/Panel';
import { PendingScreen, Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Attachments } from '@/components/media/Attachments';
import { OrderHistory } from '@/components/orders/OrderHistory';
import { OrderPill } from '@/components/orders/OrderPill';
import { PricedLines } from '@/components/products/PricedLines';
import { ReceiptActions } from '@/components/receipts/ReceiptActions';
import { ArchivedDocument } from '@/components/reports/ArchivedDocument';
import { RefusalBanner } from '@/components/sync/RefusalBanner';
import { Banner } from '@/components/ui/Banner';
import { useNotices } from '@/context/notices';
import { useProfile, useSession } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { cancelOrder, findOrderDetail } from '@/services/entities/orders';
import { orderReceipt } from '@/services/receipts/documents';

export function OrderDetailScreen({
  route,
}: StaticScreenProps<{ id: string; isNew?: boolean }>): ReactNode {
  const { id, isNew } = route.params;
  const { t } = useTranslation();
  const { store } = useSession();
  const { user, formatMoney } = useProfile();
  const { confirm } = useNotices();
  const query = useLocalQuery(findOrderDetail, id);
  const order = query.data;
  if (order === null) return <ArchivedDocument id={id} title={t('orders.one')} />;
  if (!order) return <PendingScreen title={t('orders.one')} query={query} />;

  const title = t('orders.numbered', { number: order.number ?? '' });
  const flags = order.status === 'submitted' ? order.flags : [];
  const mayAct = (order.userId === user.id || isOffice(user)) && order.unsent !== 'failed';
  const mayCancel = mayAct && mayCancelOrder(user, order.status);

  async function cancel(): Promise<void> {
    const question = {
      title: t('orders.cancelTitle'),
      message: t('orders.cancelMessage'),
      action: t('orders.cancel'),
      cancel: t('orders.keep'),
      destructive: true,
    };
    if (await confirm(question)) await cancelOrder(store, id);
  }

  return (
    <Screen
      title={title}
      footer={<ReceiptActions isNew={isNew} describe={(company) => orderReceipt(company, order)} />}
    >
      <RefusalBanner recordId={id} />
      <Headline label={t('orders.total')} value={formatMoney(order.total)}>
        <OrderPill status={order.status} unsent={order.unsent} />
      </Headline>
      {flags.length > 0 && (
        <Banner tone="warning" message={flags.map((flag) => t(`orders.flags.${flag}`)).join(' ')} />
      )}
      <Panel>
        <CustomerFact of={order} />
        {order.note && <Fact label={t('orders.note')} value={order.note} />}
      </Panel>
      <HandoverInvoice orderId={id} />
      <Section title={t('orders.lines', { count: order.lines.length })}>
        <PricedLines lines={order.lines} showsListPrice={flags.includes('off_list_price')} />
      </Section>
      <OrderDeliveries orderId={id} />
      <OrderHistory order={order} />
      <Attachments owner={{ type: 'order', id, label: title }} readOnly={!mayAct} />
      {mayCancel && <Button kind="danger" label={t('orders.cancel')} onPress={cancel} />}
    </Screen>
  );
}
