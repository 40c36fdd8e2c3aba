import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { fontSize, themedStyles, type Palette } from '@/styles/theme';

type Props = TextProps & {
  variant?: keyof typeof variants;
  color?: keyof Palette;
  align?: 'center' | 'right';
};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...rest
}: Props): ReactNode {
  return (
    <NativeText
      {...rest}
      style={[variants[variant], useInks()[color], align && aligns[align], style]}
    />
  );
}

const useInks = themedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const aligns = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const variants = StyleSheet.create({
  display: { fontSize: fontSize.xxxl, fontWeight: '700' },
  title: { fontSize: fontSize.xl, fontWeight: '700' },
  heading: { fontSize: fontSize.lg, fontWeight: '700' },
  strong: { fontSize: fontSize.md, fontWeight: '600' },
  body: { fontSize: fontSize.md },
  label: { fontSize: fontSize.sm, fontWeight: '600' },
  small: { fontSize: fontSize.sm },
  caption: { fontSize: fontSize.xs, fontWeight: '600' },
});
