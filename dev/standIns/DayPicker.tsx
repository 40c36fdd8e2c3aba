import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/buttons/IconButton';
import { Touchable } from '@/components/buttons/Touchable';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/ui/Text';
import type { DayPickerProps } from '@/services/device/DayPicker';
import { radius, TOUCH_SIZE, usePalette } from '@/styles/theme';

/** A month's grid, in place of the system's calendar. Each day is labelled `YYYY-MM-DD`. */
export function DayPicker({ day, onPick, frame }: DayPickerProps): ReactNode {
  const colors = usePalette();
  const [month, setMonth] = useState(dayjs(day).startOf('month'));
  const days = Array.from({ length: month.daysInMonth() }, (_, index) =>
    month.add(index, 'day').format('YYYY-MM-DD'),
  );

  return frame(
    <View>
      <Row>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonth(month.subtract(1, 'month'))}
        />
        <Text variant="strong" align="center" style={styles.month}>
          {month.format('MMMM YYYY')}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          onPress={() => setMonth(month.add(1, 'month'))}
        />
      </Row>
      <View style={styles.grid}>
        {Array.from({ length: 7 + month.day() }, (_, index) => (
          <View key={index} style={styles.cell}>
            {index < 7 && (
              <Text variant="caption" color="muted">
                {month.day(index).format('dd')}
              </Text>
            )}
          </View>
        ))}
        {days.map((other, index) => (
          <Touchable
            key={other}
            aria-label={other}
            onPress={() => onPick(other)}
            style={[styles.cell, other === day && { backgroundColor: colors.primary }]}
          >
            <Text color={other === day ? 'onPrimary' : 'text'}>{index + 1}</Text>
          </Touchable>
        ))}
      </View>
    </View>,
  );
}

const styles = StyleSheet.create({
  month: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '14.28%',
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
});
