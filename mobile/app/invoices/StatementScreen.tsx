import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/components/data/Fact';
import { Headline } from '@/components/data/Headline';
import { Item } from '@/components/data/Item';
import { Ageing } from '@/components/invoices/Ageing';
import { Panel } from '@/components/layout/Panel';
import { PendingScreen, Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Stack } from '@/components/layout/Stack';
import { ReceiptActions } from '@/components/receipts/ReceiptActions';
import { Text } from '@/components/ui/Text';
import { useProfile, useSession } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useAgeingDay } from '@/hooks/reports/useAgeingDay';
import { getDebts, getStatement } from '@/services/entities/receivables';
import { statementReceipt } from '@/services/receipts/documents';
import { formatDate } from '@/utils/format';

export function StatementScreen({ route }: StaticScreenProps<{ customerId: string }>): ReactNode {
  const { customerId } = route.params;
  const { t } = useTranslation();
  const { formatMoney } = useProfile();
  const { clock } = useSession().store;
  const today = useAgeingDay();
  const debtsQuery = useLocalQuery(getDebts, customerId);
  const statementQuery = useLocalQuery(getStatement, customerId);
  const [debts, statement] = [debtsQuery.data, statementQuery.data];
  if (!debts || !statement)
    return (
      <PendingScreen title={t('statements.title')} query={debts ? statementQuery : debtsQuery} />
    );

  return (
    <Screen
      title={debts.customerName}
      footer={
        <ReceiptActions
          describe={(company) =>
            statementReceipt(company, debts.customerName, clock.now(), statement)
          }
        />
      }
    >
      <Headline label={t('customers.balance')} value={formatMoney(statement.balance)} />
      <Ageing debts={debts} today={today} />
      <Section title={t('statements.title')}>
        <Panel>
          {[...statement.entries].reverse().map(({ kind, number, at, amount, balance }, index) => (
            <Item
              key={index}
              title={t(`statements.kinds.${kind}`, { number: number ?? '' })}
              subtitle={formatDate(at)}
              end={
                <Stack gap="xs" align="flex-end">
                  <Text variant="strong" color={amount < 0 ? 'success' : 'text'}>
                    {formatMoney(amount)}
                  </Text>
                  <Text variant="small" color="muted">
                    {t('statements.balanceAfter', { amount: formatMoney(balance) })}
                  </Text>
                </Stack>
              }
            />
          ))}
          <Fact
            label={t('statements.broughtForward')}
            value={formatMoney(statement.broughtForward)}
          />
        </Panel>
      </Section>
    </Screen>
  );
}
