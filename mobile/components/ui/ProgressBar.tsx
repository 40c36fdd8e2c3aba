import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles, usePalette, type Palette } from '@/styles/theme';

type Props = {
  label: string;
  /** From 0 to 1. */
  share: number;
  color?: keyof Palette;
  /** Thin, on the ground of a `Hero`. */
  onHero?: boolean;
};

export function ProgressBar({ label, share, color = 'primary', onHero }: Props): ReactNode {
  const styles = useStyles();
  const fill = usePalette()[color === 'warning' ? 'warningBar' : color];
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, onHero && styles.onHero]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: fill }]} />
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
  onHero: { height: space.xs, backgroundColor: colors.heroTrack },
  fill: { height: '100%', borderRadius: radius.round },
}));
