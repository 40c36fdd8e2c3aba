import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, space, usePalette, type Palette } from '@/styles/theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable, type Action } from './Touchable';

export type ButtonKind = 'primary' | 'secondary' | 'neutral' | 'danger' | 'plain';

export const BUTTON_COLORS: Record<ButtonKind, { ink: keyof Palette; ground?: keyof Palette }> = {
  primary: { ink: 'onPrimary', ground: 'primary' },
  secondary: { ink: 'accent', ground: 'tint' },
  neutral: { ink: 'neutral', ground: 'neutralTint' },
  danger: { ink: 'danger', ground: 'dangerTint' },
  plain: { ink: 'accent' },
};

type Props = Action & {
  kind?: ButtonKind;
  icon?: IconName;
  /** The icon stands over a smaller label, so that three fit across a phone. */
  stacked?: boolean;
  disabled?: boolean;
  /** Its share of a row's width. */ flex?: number;
};

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  stacked,
  disabled,
  flex,
}: Props): ReactNode {
  const colors = usePalette();
  const { ink, ground } = BUTTON_COLORS[kind];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.button,
        stacked && styles.stacked,
        { flex, backgroundColor: ground && colors[ground] },
      ]}
    >
      {(isBusy) => (
        <>
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colors[ink]} />
          ) : (
            icon && <Icon name={icon} size={20} color={ink} />
          )}
          <Text
            variant={stacked ? 'label' : 'strong'}
            color={ink}
            align="center"
            style={styles.label}
          >
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
  stacked: {
    flexDirection: 'column',
    gap: 2,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
  label: { flexShrink: 1 },
});
