import type { ReactNode } from 'react';
import { Hero } from '../layout/Hero';
import { Stack } from '../layout/Stack';
import { Text } from '../ui/Text';

type Props = { label: string; value: string; children?: ReactNode };

/** The large figure that leads a detail screen. */
export function Headline({ label, value, children }: Props): ReactNode {
  return (
    <Hero>
      <Stack flex={1} gap="xs" align="center">
        <Text variant="small" color="onHeroMuted" align="center">
          {label}
        </Text>
        <Text variant="display" color="onHero" align="center">
          {value}
        </Text>
        {children}
      </Stack>
    </Hero>
  );
}
