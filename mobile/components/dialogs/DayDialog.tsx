import type { ReactNode } from 'react';
import { useDevice } from '@/context/device';
import { useNotices } from '@/context/notices';
import { Sheet } from './Sheet';

type Props = { title: string; day: string; onPick(day: string): unknown; onClose(): void };

export function DayDialog({ title, day, onPick, onClose }: Props): ReactNode {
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
      frame={(calendar) => (
        <Sheet title={title} onClose={onClose}>
          {calendar}
        </Sheet>
      )}
    />
  );
}
