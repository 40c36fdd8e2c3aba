import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';
import { dayOf } from '@/utils/days';

export type DayPickerProps = {
  day: string;
  onPick(day: string): void;
  onCancel(): void;
  /** Puts the app's sheet around a calendar that is not a dialog by itself. */
  frame(calendar: ReactNode): ReactNode;
};

/** Open for as long as it is mounted. */
export const DayPicker: ComponentType<DayPickerProps> = ({ day, onPick, onCancel, frame }) => {
  const calendar = (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={dayjs(day).toDate()}
      onValueChange={(_, date) => onPick(dayOf(date))}
      onDismiss={onCancel}
    />
  );
  return Platform.OS === 'ios' ? frame(calendar) : calendar;
};
