import { useNavigation } from '@react-navigation/native';
import { openAmount, type Invoice } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/context/session';
import { formatDate, joinFacts } from '@/utils/format';
import { Card } from '../data/Card';
import { InvoicePill } from './InvoicePill';

type Props = { invoice: Invoice; today: string; customerName?: string | null };

/** Shows what is still open, or the whole amount once it is paid. */
export function InvoiceCard({ invoice, today, customerName }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useProfile();
  return (
    <Card
      title={customerName ?? invoice.number}
      pill={<InvoicePill invoice={invoice} today={today} />}
      lines={[
        {
          icon: 'event',
          text: joinFacts(
            customerName && invoice.number,
            t('invoices.dueOn', { date: formatDate(invoice.dueDate) }),
          ),
          end: formatMoney(openAmount(invoice) || invoice.amount),
        },
      ]}
      onPress={() => navigation.navigate('Invoice', { id: invoice.id })}
    />
  );
}
