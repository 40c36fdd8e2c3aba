import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/styles/theme';

type Props = ViewProps & {
  gap?: keyof typeof space;
  flex?: number;
  align?: keyof typeof aligns;
};

export function Stack({ gap = 'sm', flex, align, style, ...rest }: Props): ReactNode {
  return (
    <View
      {...rest}
      style={[gaps[gap], align && aligns[align], flex !== undefined && { flex }, style]}
    />
  );
}

export function Row({ align = 'center', style, ...rest }: Props): ReactNode {
  return <Stack {...rest} align={align} style={[styles.row, style]} />;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const aligns = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
});

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
