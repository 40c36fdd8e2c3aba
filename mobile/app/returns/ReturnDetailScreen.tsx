import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerFact } from '@/components/customers/CustomerFact';
import { Fact } from '@/components/data/Fact';
import { Headline } from '@/components/data/Headline';
import { Panel } from '@/components/layout/Panel';
import { PendingScreen, Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Attachments } from '@/components/media/Attachments';
import { ReceiptActions } from '@/components/receipts/ReceiptActions';
import { ArchivedDocument } from '@/components/reports/ArchivedDocument';
import { ReturnPill } from '@/components/returns/ReturnPill';
import { RefusalBanner } from '@/components/sync/RefusalBanner';
import { useProfile } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { findReturn } from '@/services/entities/returns';
import { returnReceipt } from '@/services/receipts/documents';
import { formatMoment, formatNumber } from '@/utils/format';

export function ReturnDetailScreen({
  route,
}: StaticScreenProps<{ id: string; isNew?: boolean }>): ReactNode {
  const { id, isNew } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, formatMoney } = useProfile();
  const query = useLocalQuery(findReturn, id);
  const goods = query.data;
  if (goods === null) return <ArchivedDocument id={id} title={t('returns.one')} />;
  if (!goods) return <PendingScreen title={t('returns.one')} query={query} />;

  const { invoiceId, invoiceNumber, authorName, note } = goods;
  const title = t('returns.numbered', { number: goods.number ?? '' });
  return (
    <Screen
      title={title}
      footer={
        <ReceiptActions isNew={isNew} describe={(company) => returnReceipt(company, goods)} />
      }
    >
      <RefusalBanner recordId={id} />
      <Headline label={t('returns.value')} value={formatMoney(goods.amount)}>
        <ReturnPill goods={goods} />
      </Headline>
      <Section title={t('orders.details')}>
        <Panel>
          <CustomerFact of={goods} />
          <Fact label={t('returns.product')} value={goods.productName ?? t('products.unknown')} />
          <Fact label={t('returns.quantity')} value={formatNumber(goods.qty)} />
          <Fact label={t('returns.reason')} value={t(`returns.reasons.${goods.reason}`)} />
          {invoiceId && invoiceNumber && (
            <Fact
              label={t('invoices.one')}
              value={invoiceNumber}
              onPress={() => navigation.navigate('Invoice', { id: invoiceId })}
            />
          )}
          <Fact label={t('returns.returnedAt')} value={formatMoment(goods.returnedAt)} />
          {authorName && <Fact label={t('orders.author')} value={authorName} />}
          {note && <Fact label={t('orders.note')} value={note} />}
        </Panel>
      </Section>
      <Attachments
        owner={{ type: 'return', id, label: title }}
        readOnly={goods.userId !== user.id || goods.status !== 'pending'}
      />
    </Screen>
  );
}
