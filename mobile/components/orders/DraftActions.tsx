import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftEditor } from '@/hooks/orders/useOrderDraft';
import { useProfile } from '@/context/session';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { Sheet } from '../dialogs/Sheet';
import { Input } from '../form/Input';
import { Row, Stack } from '../layout/Stack';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';

type Props = { draft: DraftEditor; onSubmit(): Promise<void> };

/** Pinned under the products: the credit warning, the total, the note and Submit. */
export function DraftActions({ draft, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useProfile();
  const [isNoting, setIsNoting] = useState(false);
  return (
    <>
      {draft.overCredit > 0 && (
        <Banner
          tone="warning"
          message={t('orders.overCredit', { amount: formatMoney(draft.overCredit) })}
        />
      )}
      <Row>
        <Stack flex={1} gap="xs">
          <Text
            variant="small"
            color="muted"
          >{`${t('orders.total')} · ${t('orders.lines', { count: draft.lines.length })}`}</Text>
          <Text variant="title" adjustsFontSizeToFit numberOfLines={1}>
            {formatMoney(draft.total)}
          </Text>
        </Stack>
        <IconButton
          icon="edit-note"
          kind={draft.note ? 'primary' : 'secondary'}
          label={t('orders.note')}
          onPress={() => setIsNoting(true)}
        />
        <Button
          flex={1}
          label={t('orders.submit')}
          disabled={draft.lines.length === 0}
          onPress={onSubmit}
        />
      </Row>
      {isNoting && (
        <Sheet title={t('orders.note')} onClose={() => setIsNoting(false)}>
          <Input
            autoFocus
            multiline
            maxLength={1000}
            aria-label={t('orders.note')}
            placeholder={t('orders.noteHint')}
            value={draft.note}
            onChangeText={(note) => draft.change({ note })}
          />
          <Button label={t('common.done')} onPress={() => setIsNoting(false)} />
        </Sheet>
      )}
    </>
  );
}
