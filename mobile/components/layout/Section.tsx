import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, TOUCH_SIZE } from '@/styles/theme';
import { Touchable, type Action } from '../buttons/Touchable';
import { Text } from '../ui/Text';
import { Row, Stack } from './Stack';

type Props = { title: string; action?: Action; children: ReactNode };

export function Section({ title, action, children }: Props): ReactNode {
  return (
    <Stack>
      <Row>
        <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
          {title}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  action: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    marginVertical: -space.sm,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
