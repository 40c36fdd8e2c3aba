import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, TOUCH_SIZE, usePalette } from '@/styles/theme';
import { Icon, type IconName } from '../ui/Icon';
import { BUTTON_COLORS, type ButtonKind } from './Button';
import { Touchable, type Action } from './Touchable';

type Props = Action & { icon: IconName; kind?: ButtonKind; disabled?: boolean };

export function IconButton({ label, onPress, icon, kind = 'plain', disabled }: Props): ReactNode {
  const colors = usePalette();
  const { ink, ground } = BUTTON_COLORS[kind];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, { backgroundColor: ground && colors[ground] }]}
    >
      <Icon name={icon} color={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
