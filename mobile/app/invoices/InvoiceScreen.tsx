import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { openAmount, SELLERS, type OrderLine } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { CustomerFact } from '@/components/customers/CustomerFact';
import { Fact } from '@/components/data/Fact';
import { Headline } from '@/components/data/Headline';
import { InvoicePill } from '@/components/invoices/InvoicePill';
import { Panel } from '@/components/layout/Panel';
import { PendingScreen, Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/layout/Stack';
import { CollectionCard } from '@/components/payments/CollectionCard';
import { PricedLines } from '@/components/products/PricedLines';
import { ReturnCard } from '@/components/returns/ReturnCard';
import { RefusalBanner } from '@/components/sync/RefusalBanner';
import { useProfile } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useAgeingDay } from '@/hooks/reports/useAgeingDay';
import { listCollections } from '@/services/entities/collections';
import { findInvoice, type InvoiceSummary } from '@/services/entities/invoices';
import { withProducts } from '@/services/entities/products';
import { listReturns } from '@/services/entities/returns';
import { formatDate } from '@/utils/format';

export function InvoiceScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useLocalQuery(findInvoice, route.params.id);
  return query.data ? (
    <InvoiceDetail invoice={query.data} />
  ) : (
    <PendingScreen title={t('invoices.one')} query={query} />
  );
}

function InvoiceDetail({ invoice }: { invoice: InvoiceSummary }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { user, formatMoney } = useProfile();
  const today = useAgeingDay();
  const about = { customerId: invoice.customerId, invoiceId: invoice.id };
  const lines = useLocalQuery(withProducts<OrderLine>, invoice.lines).data ?? [];
  const collections = useLocalQuery(listCollections, about).data ?? [];
  const returns = useLocalQuery(listReturns, about).data ?? [];
  const open = openAmount(invoice);
  return (
    <Screen
      title={t('invoices.numbered', { number: invoice.number })}
      footer={
        SELLERS.includes(user.role) &&
        invoice.customerName !== null && (
          <Row gap="md">
            <Button
              flex={1}
              kind="secondary"
              label={t('returns.take')}
              onPress={() => navigate('Return', about)}
            />
            {open > 0 && (
              <Button
                flex={1}
                label={t('payments.collect')}
                onPress={() => navigate('Collection', about)}
              />
            )}
          </Row>
        )
      }
    >
      <RefusalBanner recordId={invoice.id} />
      <Headline label={t('invoices.leftToPay')} value={formatMoney(open)}>
        <InvoicePill invoice={invoice} today={today} />
      </Headline>
      <Section title={t('orders.details')}>
        <Panel>
          <CustomerFact of={invoice} />
          <Fact label={t('invoices.amount')} value={formatMoney(invoice.amount)} />
          <Fact label={t('invoices.paid')} value={formatMoney(invoice.paid)} />
          {invoice.issueDate && (
            <Fact label={t('invoices.issueDate')} value={formatDate(invoice.issueDate)} />
          )}
          <Fact label={t('invoices.dueDate')} value={formatDate(invoice.dueDate)} />
        </Panel>
      </Section>
      {lines.length > 0 && (
        <Section title={t('orders.lines', { count: lines.length })}>
          <PricedLines lines={lines} />
        </Section>
      )}
      {collections.length > 0 && (
        <Section title={t('payments.title')}>
          {collections.map((collection) => (
            <CollectionCard key={collection.id} collection={collection} atCustomer />
          ))}
        </Section>
      )}
      {returns.length > 0 && (
        <Section title={t('returns.title')}>
          {returns.map((goods) => (
            <ReturnCard key={goods.id} goods={goods} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
