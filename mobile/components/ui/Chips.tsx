import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, space, themedStyles, TOUCH_SIZE } from '@/styles/theme';
import { Touchable, type Action } from '../buttons/Touchable';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type ChipProps = Action & {
  selected?: boolean;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
};

export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  role = 'button',
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = selected ? 'onPrimary' : 'accent';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export type Choice<T> = { value: T; label: string };

type Props<T> = {
  choices: readonly Choice<T>[];
  value: T;
  onChange(value: T): unknown;
  wrap?: boolean;
};

/** One of a few. The row scrolls sideways unless it may wrap. */
export function Chips<T>({ choices, value, onChange, wrap }: Props<T>): ReactNode {
  const styles = useStyles();
  const chips = choices.map((choice) => (
    <Chip
      key={String(choice.value)}
      role="radio"
      label={choice.label}
      selected={choice.value === value}
      onPress={() => onChange(choice.value)}
    />
  ));
  if (wrap) return <View style={[styles.row, styles.wrap]}>{chips}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  target: {
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    alignSelf: 'flex-start',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 36,
    minWidth: TOUCH_SIZE,
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
    backgroundColor: colors.tint,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
