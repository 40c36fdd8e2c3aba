import { useNavigation } from '@react-navigation/native';
import { openAmount, type AttentionAction, type AttentionItem } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotices } from '@/context/notices';
import { useProfile } from '@/context/session';
import type { Decide } from '@/hooks/attention/useAttention';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { listOpenInvoices } from '@/services/entities/invoices';
import { Button } from '../buttons/Button';
import { Item } from '../data/Item';
import { Sheet } from '../dialogs/Sheet';
import { Input } from '../form/Input';
import { Panel } from '../layout/Panel';
import { Stack } from '../layout/Stack';
import { Banner } from '../ui/Banner';
import { AttentionCard } from './AttentionCard';
import { ATTENTION_LOOKS } from './kinds';

const REFUSING: AttentionAction[] = ['dismiss', 'cancel', 'reject'];

type Props = { item: AttentionItem; decide: Decide; onClose(): void };

export function RulingSheet({ item, decide, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { notify } = useNotices();
  const [note, setNote] = useState('');
  const [isMoving, setIsMoving] = useState(false);
  const { open } = ATTENTION_LOOKS[item.kind];
  const { recordId, userName } = item;

  async function rule(action: AttentionAction, invoiceId?: string): Promise<void> {
    await decide(item, { action, note, invoiceId });
    onClose();
    notify(t(`attention.actions.${action}.done`));
  }

  if (isMoving) {
    return (
      <Sheet
        title={t('attention.actions.move_to_invoice.label')}
        onClose={() => setIsMoving(false)}
      >
        <InvoiceChoice item={item} onChoose={(id) => rule('move_to_invoice', id)} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('attention.decide')} onClose={onClose}>
      <AttentionCard item={item} />
      {userName ? (
        <Input
          icon="edit-note"
          aria-label={t('attention.note', { name: userName })}
          placeholder={t('attention.note', { name: userName })}
          maxLength={500}
          value={note}
          onChangeText={setNote}
        />
      ) : null}
      <Stack>
        {item.actions.map((action, index) => (
          <Button
            key={action}
            kind={REFUSING.includes(action) ? 'danger' : index === 0 ? 'primary' : 'secondary'}
            label={t(`attention.actions.${action}.label`)}
            onPress={() => (action === 'move_to_invoice' ? setIsMoving(true) : rule(action))}
          />
        ))}
        {open && recordId ? (
          <Button
            kind="plain"
            label={t('attention.details')}
            onPress={() => open(navigate, recordId)}
          />
        ) : null}
      </Stack>
    </Sheet>
  );
}

function InvoiceChoice({
  item,
  onChoose,
}: {
  item: AttentionItem;
  onChoose(id: string): Promise<void>;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useProfile();
  const invoices = useLocalQuery(listOpenInvoices, [item.customerId ?? '']).data?.filter(
    (invoice) => openAmount(invoice) >= (item.amount ?? 0),
  );
  if (invoices?.length === 0) return <Banner tone="info" message={t('attention.noInvoiceFits')} />;
  return (
    <Panel>
      {invoices?.map((invoice) => (
        <Item
          key={invoice.id}
          title={invoice.number}
          subtitle={t('invoices.openAmount', { amount: formatMoney(openAmount(invoice)) })}
          onPress={() => onChoose(invoice.id)}
        />
      ))}
    </Panel>
  );
}
