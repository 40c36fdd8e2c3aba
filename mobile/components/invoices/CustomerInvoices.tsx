import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useAgeingDay } from '@/hooks/reports/useAgeingDay';
import { getDebts } from '@/services/entities/receivables';
import { Button } from '../buttons/Button';
import { Section } from '../layout/Section';
import { Text } from '../ui/Text';
import { Ageing } from './Ageing';
import { InvoiceCard } from './InvoiceCard';

const SHOWN = 3;

/** What a customer owes, by age and by invoice. */
export function CustomerInvoices({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const today = useAgeingDay();
  const debts = useLocalQuery(getDebts, customerId).data;
  if (!debts) return null;

  const { invoices } = debts;
  return (
    <Section
      title={t('invoices.open')}
      action={{
        label: t('statements.title'),
        onPress: () => navigate('Statement', { customerId }),
      }}
    >
      {invoices.length === 0 && <Text color="muted">{t('payments.nothingOwed')}</Text>}
      <Ageing debts={debts} today={today} />
      {invoices.slice(0, SHOWN).map((invoice) => (
        <InvoiceCard key={invoice.id} invoice={invoice} today={today} />
      ))}
      {invoices.length > SHOWN && (
        <Button
          kind="plain"
          label={t('invoices.seeAll', { count: invoices.length })}
          onPress={() => navigate('Invoices', { customerId })}
        />
      )}
    </Section>
  );
}
