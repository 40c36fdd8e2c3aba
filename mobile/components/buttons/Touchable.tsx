import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePress } from '@/hooks/core/usePress';

/** If `onPress` gives a promise, a double tap runs it once and its failure is shown. */
export type Action = { label: string; onPress(): unknown };

type Props = Omit<PressableProps, 'onPress' | 'style' | 'children'> & {
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((isBusy: boolean) => ReactNode);
};

/** Everything that can be tapped is built on this. */
export function Touchable({ onPress, style, children, disabled, ...rest }: Props): ReactNode {
  const { press, isBusy } = usePress(onPress);
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      {...rest}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    >
      {typeof children === 'function' ? children(isBusy) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
