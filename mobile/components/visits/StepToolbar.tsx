import type { ReactNode } from 'react';
import { View } from 'react-native';
import { column, space, themedStyles, TOUCH_SIZE } from '@/styles/theme';
import { Row, Stack } from '../layout/Stack';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** The bar under a step's header. */
export function StepToolbar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

type ProgressProps = { label: string; share: number; end?: ReactNode };

export function StepProgress({ label, share, end }: ProgressProps): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.progress}>
      <Stack gap="xs" flex={1}>
        <Text variant="label">{label}</Text>
        <ProgressBar label={label} share={share || 0} />
      </Stack>
      {end}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  content: { ...column, gap: 2, paddingHorizontal: space.lg, paddingVertical: space.xs },
  progress: { minHeight: TOUCH_SIZE },
}));
