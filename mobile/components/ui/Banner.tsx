import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_SIZE, usePalette, type Tone } from '@/styles/theme';
import { Touchable, type Action } from '../buttons/Touchable';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  success: 'check-circle',
  warning: 'warning-amber',
  danger: 'error-outline',
  info: 'info-outline',
  neutral: 'info-outline',
};

type Props = { message: string; tone: Tone; icon?: IconName; action?: Action };

export function Banner({ message, tone, icon = ICONS[tone], action }: Props): ReactNode {
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: usePalette()[`${tone}Tint`] }]}
    >
      <Icon name={icon} size={20} color={tone} />
      <Text variant="small" color={tone} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color={tone} style={styles.link}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
  },
  message: { flex: 1, paddingVertical: space.md },
  action: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  link: { textDecorationLine: 'underline' },
});
