import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROW_HEIGHT, space, type Palette } from '@/styles/theme';
import { Touchable } from '../buttons/Touchable';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

type Props = {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  iconColor?: keyof Palette;
  /** Stands at the right. A row that can be tapped has a chevron there by default. */
  end?: ReactNode;
  /** Makes the row a checkbox. */
  checked?: boolean;
  onPress?(): unknown;
};

/** A row of a `Panel` or a picker. */
export function Item({
  title,
  subtitle,
  icon,
  iconColor,
  end,
  checked,
  onPress,
}: Props): ReactNode {
  const isCheckbox = checked !== undefined;
  const content = (
    <>
      {isCheckbox && <Icon name={checked ? 'check-box' : 'check-box-outline-blank'} />}
      {icon && <Icon name={icon} color={iconColor} />}
      <View style={styles.texts}>
        <Text>{title}</Text>
        {subtitle ? (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {end ?? (onPress && !isCheckbox && <Icon name="chevron-right" color="muted" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={checked}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: ROW_HEIGHT,
    paddingVertical: space.sm,
  },
  texts: { flex: 1, gap: 2 },
});
