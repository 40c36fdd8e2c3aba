import { Refusal, type ReportedDocument } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/context/session';
import { useServerQuery } from '@/hooks/core/useServerQuery';
import { formatDate, formatNumber, formatTime, joinFacts } from '@/utils/format';
import { CustomerFact } from '../customers/CustomerFact';
import { Fact } from '../data/Fact';
import { Headline } from '../data/Headline';
import { Item } from '../data/Item';
import { Panel } from '../layout/Panel';
import { PendingScreen, Screen } from '../layout/Screen';
import { Section } from '../layout/Section';
import { FileList } from '../media/FileList';
import { OrderPill } from '../orders/OrderPill';
import { howUndone } from '../payments/PaymentItem';
import { PaymentPill } from '../payments/PaymentPill';
import { PricedLines } from '../products/PricedLines';
import { ReturnPill } from '../returns/ReturnPill';
import { Text } from '../ui/Text';

/** A document that the phone does not hold, such as one closed long ago, read from the server. */
export function ArchivedDocument({ id, title }: { id: string; title: string }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useProfile();
  const query = useServerQuery<ReportedDocument>(`/reports/documents/${id}`);
  if (!query.data) {
    const isGone = query.error instanceof Refusal && query.error.status === 404;
    return <PendingScreen title={title} query={isGone ? { ...query, error: null } : query} />;
  }

  const { number, amount, at, userName, note, content, attachments } = query.data;
  return (
    <Screen title={joinFacts(title, number)}>
      <Headline
        label={t(
          content.kind === 'payment' ? `payments.methods.${content.method}` : 'orders.total',
        )}
        value={formatMoney(amount)}
      >
        {content.kind === 'order' && <OrderPill status={content.status} />}
        {content.kind === 'return' && (
          <ReturnPill goods={{ status: content.status, unsent: null }} />
        )}
        {content.kind === 'payment' && (
          <PaymentPill payments={content.payments.map((one) => ({ ...one, unsent: null }))} />
        )}
      </Headline>
      <Panel>
        <CustomerFact of={query.data} />
        <Fact label={t('review.date')} value={joinFacts(formatDate(at), formatTime(at))} />
        <Fact label={t('orders.author')} value={userName} />
        {content.kind === 'order' && content.deliveredTotal !== null && (
          <Fact label={t('review.deliveredValue')} value={formatMoney(content.deliveredTotal)} />
        )}
        {note && <Fact label={t('orders.note')} value={note} />}
      </Panel>
      <Content content={content} />
      {attachments.length > 0 && (
        <Section title={t('media.title')}>
          <FileList files={attachments.map((file) => ({ ...file, state: 'uploaded' }))} />
        </Section>
      )}
    </Screen>
  );
}

function Content({ content }: Pick<ReportedDocument, 'content'>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useProfile();
  if (content.kind === 'order')
    return (
      <Section title={t('orders.lines', { count: content.lines.length })}>
        <PricedLines lines={content.lines} />
      </Section>
    );
  if (content.kind === 'return')
    return (
      <Panel>
        <Fact label={t('returns.product')} value={content.productName} />
        <Fact label={t('returns.quantity')} value={formatNumber(content.qty)} />
        <Fact label={t('returns.reason')} value={t(`returns.reasons.${content.reason}`)} />
      </Panel>
    );
  return (
    <Section title={t('payments.paidTowards')}>
      <Panel>
        {content.payments.map((payment) => (
          <Item
            key={payment.id}
            title={payment.invoiceNumber ?? t('payments.onAccount')}
            subtitle={howUndone(payment)}
            end={
              <Text variant="strong" color={payment.reversalReason ? 'muted' : 'text'}>
                {formatMoney(payment.amount)}
              </Text>
            }
          />
        ))}
      </Panel>
    </Section>
  );
}
