import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState, type ComponentType, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { dayOf } from '@/utils/days';

export type DayPickerProps = {
  day: string;
  onPick(day: string): void;
  onCancel(): void;
  /** Puts the app's sheet around a calendar that is not a dialog by itself. `onDone` adds a button. */
  frame(calendar: ReactNode, onDone?: () => void): ReactNode;
};

/** Opened once: the library's component would reset the user's choice whenever a sync redraws it. */
function AndroidDialog({ day, onPick, onCancel }: DayPickerProps): ReactNode {
  const [value] = useState(() => dayjs(day).toDate());
  const pick = useEffectEvent(onPick);
  const cancel = useEffectEvent(onCancel);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onValueChange: (_, date) => pick(dayOf(date)),
      onDismiss: () => cancel(),
      onError: () => cancel(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value]);
  return null;
}

/** A change is not yet a choice: iOS also reports each turn of the month and year wheels. */
function IosCalendar({ day, onPick, frame }: DayPickerProps): ReactNode {
  const [value, setValue] = useState(() => dayjs(day).toDate());
  return frame(
    <DateTimePicker
      mode="date"
      display="inline"
      value={value}
      onValueChange={(_, date) => setValue(date)}
    />,
    () => onPick(dayOf(value)),
  );
}

/** Open for as long as it is mounted. */
export const DayPicker: ComponentType<DayPickerProps> =
  Platform.OS === 'ios' ? IosCalendar : AndroidDialog;
