import { openAmount } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '@/context/session';
import type { CollectionPlan, CollectionRow } from '@/hooks/payments/useCollection';
import { space } from '@/styles/theme';
import { formatDate } from '@/utils/format';
import { Item } from '../data/Item';
import { NumberInput } from '../form/NumberInput';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../ui/Text';

/** An open invoice to tick. Where there are several, each has its own amount. */
export function InvoiceShare({
  row,
  plan,
}: {
  row: CollectionRow;
  plan: CollectionPlan;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, company } = useProfile();
  const { invoice, isTicked, fromCredit, error } = row;
  const facts = [
    t('invoices.openAmount', { amount: formatMoney(openAmount(invoice)) }),
    t('invoices.dueOn', { date: formatDate(invoice.dueDate) }),
    fromCredit > 0 && t('payments.fromCredit', { amount: formatMoney(fromCredit) }),
  ];
  return (
    <View>
      <Row>
        <Stack flex={1}>
          <Item
            checked={isTicked}
            title={invoice.number}
            subtitle={facts.filter(Boolean).join('\n')}
            onPress={() => plan.toggle(invoice.id)}
          />
        </Stack>
        {isTicked && plan.rows.length > 1 && (
          <View style={styles.amount}>
            <NumberInput
              aria-label={t('payments.amountFor', { number: invoice.number })}
              selectTextOnFocus
              decimals={company.digits}
              invalid={Boolean(error)}
              value={row.amount}
              onChange={(amount) => plan.setAmount(invoice.id, amount)}
            />
          </View>
        )}
      </Row>
      {error ? (
        <Text role="alert" variant="small" color="danger" style={styles.error}>
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ amount: { width: 112 }, error: { paddingBottom: space.sm } });
