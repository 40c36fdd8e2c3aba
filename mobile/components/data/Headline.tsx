import type { ReactNode } from 'react';
import { Stack } from '../layout/Stack';
import { Text } from '../ui/Text';

type Props = { label: string; value: string; children?: ReactNode };

/** The large figure that leads a detail screen. */
export function Headline({ label, value, children }: Props): ReactNode {
  return (
    <Stack gap="xs" align="center">
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text variant="display">{value}</Text>
      {children}
    </Stack>
  );
}
