import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles, usePalette, type Palette } from '@/styles/theme';

type Props = {
  label: string;
  /** From 0 to 1. */
  share: number;
  color?: keyof Palette;
  thin?: boolean;
};

export function ProgressBar({ label, share, color = 'primary', thin }: Props): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, thin && styles.thin]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: usePalette()[color] }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    alignSelf: 'stretch',
    height: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  thin: { height: space.xs },
  fill: { height: '100%', borderRadius: radius.round },
}));
