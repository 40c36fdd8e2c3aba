import { useNavigation } from '@react-navigation/native';
import { isOffice } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useProfile, useSession } from '@/context/session';
import { t } from '@/locales';
import type { ShownPayment } from '@/services/entities/collections';
import { reversePayment } from '@/services/entities/payments';
import { IconButton } from '../buttons/IconButton';
import { Item } from '../data/Item';
import { ReasonSheet } from '../dialogs/ReasonSheet';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../ui/Text';

export function howUndone({
  reversalReason: reason,
  refunded,
}: Pick<ShownPayment, 'reversalReason' | 'refunded'>): string | null {
  return reason && t(refunded ? 'payments.states.refunded' : 'payments.reversedFor', { reason });
}

/** One payment of a receipt. The office can reverse it. */
export function PaymentItem({ payment }: { payment: ShownPayment }): ReactNode {
  const navigation = useNavigation();
  const { store } = useSession();
  const { user, formatMoney } = useProfile();
  const [isReversing, setIsReversing] = useState(false);
  const { id, invoiceId, invoiceNumber } = payment;
  const name = invoiceNumber ?? t(invoiceId ? 'invoices.one' : 'payments.onAccount');
  const amount = formatMoney(payment.amount);
  const hasFailed = payment.unsent === 'failed';
  const undone = howUndone(payment);
  return (
    <Row gap="xs">
      <Stack flex={1}>
        <Item
          title={name}
          subtitle={hasFailed ? t('payments.notApplied') : undone}
          end={
            <Text variant="strong" color={undone ? 'muted' : 'text'}>
              {amount}
            </Text>
          }
          onPress={
            invoiceId && invoiceNumber
              ? () => navigation.navigate('Invoice', { id: invoiceId })
              : undefined
          }
        />
      </Stack>
      {isOffice(user) && !undone && !hasFailed && (
        <IconButton
          icon="undo"
          label={t('payments.reverse', { name })}
          onPress={() => setIsReversing(true)}
        />
      )}
      {isReversing && (
        <ReasonSheet
          title={t('payments.reverseTitle', { amount })}
          message={t('payments.reverseMessage')}
          reasons={t('payments.reverseReasons', { returnObjects: true })}
          onGive={(given) => reversePayment(store, id, given)}
          onClose={() => setIsReversing(false)}
        />
      )}
    </Row>
  );
}
