import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_SIZE } from '@/styles/theme';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../ui/Text';

type Props = { label: string; value: string; onPress?(): unknown };

/** A label and its value, as a row of a `Panel`. */
export function Fact({ label, value, onPress }: Props): ReactNode {
  const content = (
    <>
      <Text color="muted" style={styles.label}>
        {label}
      </Text>
      <Text
        variant={onPress ? 'strong' : 'body'}
        color={onPress ? 'accent' : 'text'}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    minHeight: TOUCH_SIZE,
    paddingVertical: space.sm,
  },
  label: { maxWidth: '60%' },
  value: { flex: 1 },
});
