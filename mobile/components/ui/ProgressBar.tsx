import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '@/styles/theme';

type Props = { label: string; /** From 0 to 1. */ share: number };

export function ProgressBar({ label, share }: Props): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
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
  fill: { height: '100%', borderRadius: radius.round, backgroundColor: colors.primary },
}));
