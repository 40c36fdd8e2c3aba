import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/context/device';
import { useNotices } from '@/context/notices';
import { Button } from '../buttons/Button';
import { Sheet } from './Sheet';

type Props = { title: string; day: string; onPick(day: string): unknown; onClose(): void };

export function DayDialog({ title, day, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { DayPicker } = useDevice();
  const { notifyError } = useNotices();

  function pick(picked: string): void {
    onClose();
    Promise.resolve(onPick(picked)).catch(notifyError);
  }
  return (
    <DayPicker
      day={day}
      onPick={pick}
      onCancel={onClose}
      frame={(calendar, onDone) => (
        <Sheet title={title} onClose={onClose}>
          {calendar}
          {onDone && <Button label={t('common.done')} onPress={onDone} />}
        </Sheet>
      )}
    />
  );
}
