import type { ReactNode } from 'react';
import { radius, space, themedStyles } from '@/styles/theme';
import { Icon } from '../ui/Icon';
import { Touchable, type Action } from './Touchable';

/** Floats over a list's bottom corner. */
export function AddButton({ label, onPress }: Action): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={useStyles().button}>
      <Icon name="add" size={28} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
    boxShadow: `0 3px 8px ${colors.shadow}`,
  },
}));
