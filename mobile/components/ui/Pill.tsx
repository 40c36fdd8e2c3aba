import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, usePalette, type Tone } from '@/styles/theme';
import { Text } from './Text';

type Props = { label: string; tone: Tone };

export function Pill({ label, tone }: Props): ReactNode {
  return (
    <View style={[styles.pill, { backgroundColor: usePalette()[`${tone}Tint`] }]}>
      <Text variant="caption" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: space.sm, paddingVertical: 3, borderRadius: radius.round },
});
