import { useNavigation } from '@react-navigation/native';
import { openAmount } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useToday } from '@/hooks/core/useToday';
import { listInvoices } from '@/services/entities/invoices';
import { Button } from '../buttons/Button';
import { InvoiceCard } from '../invoices/InvoiceCard';
import { Section } from '../layout/Section';

/** The invoice for goods just handed over, with the way to take its cash. */
export function HandoverInvoice({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { user, formatMoney } = useProfile();
  const invoice = useLocalQuery(listInvoices, { orderId }).data?.[0];
  if (!invoice) return null;

  const open = openAmount(invoice);
  return (
    <Section title={t('invoices.one')}>
      <InvoiceCard invoice={invoice} today={today} />
      {open > 0 && invoice.userId === user.id && (
        <Button
          icon="payments"
          label={t('deliveries.collect', { amount: formatMoney(open) })}
          onPress={() =>
            navigation.navigate('Collection', {
              customerId: invoice.customerId,
              invoiceId: invoice.id,
            })
          }
        />
      )}
    </Section>
  );
}
