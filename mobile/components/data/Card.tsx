import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles, TOUCH_SIZE } from '@/styles/theme';
import { Touchable } from '../buttons/Touchable';
import { Row } from '../layout/Stack';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A line with no text is left out. `end` stands at its right, such as an amount. */
export type CardLine = { icon: IconName; text: string | null | undefined; end?: string };

type Props = {
  title: string;
  pill?: ReactNode;
  lines?: CardLine[];
  onPress?(): unknown;
  children?: ReactNode;
};

/** One record in a list: a bold title, its status, and a few lines with icons. */
export function Card({ title, pill, lines = [], onPress, children }: Props): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      <Row>
        <Text variant="strong" numberOfLines={2} style={styles.grow}>
          {title}
        </Text>
        {pill}
      </Row>
      {lines
        .filter(({ text }) => text)
        .map(({ icon, text, end }) => (
          <Row key={icon}>
            <Icon name={icon} size={16} />
            <Text variant="small" color="muted" numberOfLines={1} style={styles.grow}>
              {text}
            </Text>
            {end ? <Text variant="label">{end}</Text> : null}
          </Row>
        ))}
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.card}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.card}>{content}</View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  grow: { flex: 1 },
}));
