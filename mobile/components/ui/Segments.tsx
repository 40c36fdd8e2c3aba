import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles, TOUCH_SIZE } from '@/styles/theme';
import { Touchable } from '../buttons/Touchable';
import type { Choice } from './Chips';
import { Text } from './Text';

type Props<T> = {
  label: string;
  choices: readonly Choice<T>[];
  value: T | null | undefined;
  onChange(value: T): unknown;
};

/** One of two or three, on a single line of a card, where chips would wrap. */
export function Segments<T extends string>({
  label,
  choices,
  value,
  onChange,
}: Props<T>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.bar}>
      {choices.map((choice, index) => {
        const isChosen = choice.value === value;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Text variant="label" color={isChosen ? 'onPrimary' : 'accent'} align="center">
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: 2, marginTop: 2, overflow: 'hidden', borderRadius: radius.sm },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    backgroundColor: colors.tint,
  },
  chosen: { backgroundColor: colors.primary },
}));
