import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_SIZE, type Palette } from '@/styles/theme';
import { Touchable } from '../buttons/Touchable';
import { Row } from '../layout/Stack';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

type Props = {
  title: string;
  figure: string;
  /** From 0 to 1. Without it there is no bar. */
  share?: number;
  color?: keyof Palette;
  note?: string;
  onPress?(): unknown;
  children?: ReactNode;
};

/** A row of a `Panel`: a name and its figure, over a bar. */
export function Meter({ title, figure, share, color, note, onPress, children }: Props): ReactNode {
  const content = (
    <>
      <Row gap="md">
        <Text numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Text variant="label">{figure}</Text>
      </Row>
      {share !== undefined && <ProgressBar label={title} share={share} color={color} />}
      {note ? (
        <Text variant="small" color="muted">
          {note}
        </Text>
      ) : null}
      {children}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: space.xs, minHeight: TOUCH_SIZE, paddingVertical: 10 },
  title: { flex: 1 },
});
