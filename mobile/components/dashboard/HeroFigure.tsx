import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE } from '@/styles/theme';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../ui/Text';

type Props = {
  value: string;
  label: string;
  isStale?: boolean;
  onPress?(): unknown;
  children?: ReactNode;
};

/** One of several figures across a `Hero`. */
export function HeroFigure({ value, label, isStale, onPress, children }: Props): ReactNode {
  const content = (
    <>
      <Text variant="heading" color={isStale ? 'onHeroMuted' : 'onHero'}>
        {value}
      </Text>
      <Text variant="caption" color="onHeroMuted" style={styles.label}>
        {label}
      </Text>
      {children}
    </>
  );
  return onPress ? (
    <Touchable style={[styles.figure, styles.tappable]} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.figure}>{content}</View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, gap: 2 },
  tappable: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
  label: { fontWeight: '400' },
});
