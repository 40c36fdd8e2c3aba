import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { memo, type ReactNode } from 'react';
import { usePalette, type Palette } from '@/styles/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

type Props = { name: IconName; size?: number; color?: keyof Palette };

export const Icon = memo(function Icon({ name, size = 24, color = 'accent' }: Props): ReactNode {
  return <MaterialIcons name={name} size={size} color={usePalette()[color]} aria-hidden />;
});
