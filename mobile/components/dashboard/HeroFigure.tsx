import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';

type Props = { value: string; label: string; children?: ReactNode };

/** One of several figures across a `Hero`. */
export function HeroFigure({ value, label, children }: Props): ReactNode {
  return (
    <View style={styles.figure}>
      <Text variant="heading" color="onHero">
        {value}
      </Text>
      <Text variant="caption" color="onHeroMuted" style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, gap: 2 },
  label: { fontWeight: '400' },
});
