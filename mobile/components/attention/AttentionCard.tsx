import type { AttentionItem, AttentionReason } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/context/session';
import { entityName } from '@/locales/entityName';
import { describeRefusal } from '@/services/core/errors';
import { formatMoment } from '@/utils/format';
import { Card } from '../data/Card';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { ATTENTION_LOOKS } from './kinds';

/** What, for whom, how much, who and why. */
export function AttentionCard({
  item,
  onPress,
}: {
  item: AttentionItem;
  onPress?(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useProfile();
  const { tone, reasons } = ATTENTION_LOOKS[item.kind];
  const { count, amount, customerName } = item;

  function word({ code, message = null, amounts = {} }: AttentionReason): string {
    if (!reasons) return describeRefusal({ code, message });
    const sums = Object.fromEntries(
      Object.entries(amounts).map(([name, sum]) => [name, formatMoney(sum)]),
    );
    const reason = t(`${reasons}.${code}`, { defaultValue: '', replace: sums });
    return message ? t('attention.withWords', { text: reason, words: message }) : reason;
  }

  return (
    <Card
      title={[entityName(item.entity), count > 1 ? t('attention.several', { count }) : item.label]
        .filter(Boolean)
        .join(' ')}
      pill={<Pill tone={tone} label={t(`attention.kinds.${item.kind}.state`)} />}
      lines={[
        {
          icon: 'storefront',
          text: customerName ?? (amount ? t('attention.noCustomer') : null),
          end: amount === null ? undefined : formatMoney(amount),
        },
        {
          icon: item.userName ? 'person' : 'schedule',
          text: [item.userName, formatMoment(item.at)].filter(Boolean).join(' · '),
        },
      ]}
      onPress={onPress}
    >
      {item.reasons.map((reason) => (
        <Text key={reason.code} variant="small" color={tone}>
          {word(reason)}
        </Text>
      ))}
    </Card>
  );
}
