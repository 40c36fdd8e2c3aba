import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '@/styles/theme';

type Props = ViewProps & {
  gap?: keyof typeof space;
  flex?: number;
  align?: ViewStyle['alignItems'];
};

export function Stack({ gap = 'sm', flex, align, style, ...rest }: Props): ReactNode {
  return <View {...rest} style={[{ gap: space[gap], flex, alignItems: align }, style]} />;
}

export function Row({ align = 'center', style, ...rest }: Props): ReactNode {
  return <Stack {...rest} align={align} style={[{ flexDirection: 'row' }, style]} />;
}
