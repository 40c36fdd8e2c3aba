import type { StaticScreenProps } from '@react-navigation/native';
import { isOffice } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerFact } from '@/components/customers/CustomerFact';
import { Fact } from '@/components/data/Fact';
import { Headline } from '@/components/data/Headline';
import { Panel } from '@/components/layout/Panel';
import { PendingScreen, Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Attachments } from '@/components/media/Attachments';
import { PaymentItem } from '@/components/payments/PaymentItem';
import { PaymentPill } from '@/components/payments/PaymentPill';
import { ReceiptActions } from '@/components/receipts/ReceiptActions';
import { ArchivedDocument } from '@/components/reports/ArchivedDocument';
import { RefusalBanner } from '@/components/sync/RefusalBanner';
import { useProfile } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { findCollection, keeperOf } from '@/services/entities/collections';
import { collectionReceipt } from '@/services/receipts/documents';
import { formatDate, formatMoment } from '@/utils/format';

export function CollectionDetailScreen({
  route,
}: StaticScreenProps<{ id: string; isNew?: boolean }>): ReactNode {
  const { id, isNew } = route.params;
  const { t } = useTranslation();
  const { user, formatMoney } = useProfile();
  const query = useLocalQuery(findCollection, id);
  const collection = query.data;
  if (collection === null) return <ArchivedDocument id={id} title={t('payments.one')} />;
  if (!collection) return <PendingScreen title={t('payments.one')} query={query} />;

  const { payments, chequeNumber, chequeDate, collectorName } = collection;
  const title = t('payments.numbered', { number: collection.number ?? '' });
  const keeper = keeperOf(collection);
  const mayAttach = keeper?.userId === user.id || isOffice(user);
  return (
    <Screen
      title={title}
      footer={
        <ReceiptActions
          isNew={isNew}
          describe={(company) => collectionReceipt(company, collection)}
        />
      }
    >
      {payments.map((payment) => (
        <RefusalBanner key={payment.id} recordId={payment.id} />
      ))}
      <Headline
        label={t(`payments.methods.${collection.method}`)}
        value={formatMoney(collection.total)}
      >
        <PaymentPill payments={payments} />
      </Headline>
      <Section title={t('payments.paidTowards')}>
        <Panel>
          {payments.map((payment) => (
            <PaymentItem key={payment.id} payment={payment} />
          ))}
        </Panel>
      </Section>
      <Section title={t('orders.details')}>
        <Panel>
          <CustomerFact of={collection} />
          <Fact label={t('payments.states.received')} value={formatMoment(collection.receivedAt)} />
          {collectorName && <Fact label={t('orders.author')} value={collectorName} />}
          {chequeNumber && <Fact label={t('payments.chequeNumber')} value={chequeNumber} />}
          {chequeDate && <Fact label={t('payments.chequeDate')} value={formatDate(chequeDate)} />}
        </Panel>
      </Section>
      {payments.map((payment) => (
        <Attachments
          key={payment.id}
          owner={{ type: 'payment', id: payment.id, label: title }}
          readOnly={!mayAttach || payment !== keeper || payment.unsent === 'failed'}
        />
      ))}
    </Screen>
  );
}
