import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftEditor } from '@/hooks/orders/useOrderDraft';
import { Button } from '../buttons/Button';
import { Sheet } from '../dialogs/Sheet';
import { Input } from '../form/Input';

export function NoteSheet({ draft, onClose }: { draft: DraftEditor; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('orders.note')} onClose={onClose}>
      <Input
        autoFocus
        multiline
        maxLength={1000}
        aria-label={t('orders.note')}
        placeholder={t('orders.noteHint')}
        value={draft.note}
        onChangeText={(note) => draft.change({ note })}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
