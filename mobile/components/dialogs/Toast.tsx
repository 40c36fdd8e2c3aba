import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, radius, space, themedStyles, type Tone } from '@/styles/theme';
import { Banner } from '../ui/Banner';

export type ToastMessage = { message: string; tone: Tone };

export const ToastContext = createContext<ToastMessage | null>(null);

/** Shows the current notice at the top, clear of the main action. Each modal needs its own, as it covers the app's. */
export function Toast(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = use(ToastContext);
  if (!toast) return null;
  return (
    <View style={[styles.layer, { top: top + space.sm }]}>
      <View style={styles.toast}>
        <Banner {...toast} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: { position: 'absolute', left: space.lg, right: space.lg, pointerEvents: 'none' },
  toast: {
    ...column,
    maxWidth: 480,
    borderRadius: radius.sm,
    boxShadow: `0 3px 12px ${colors.shadow}`,
  },
}));
