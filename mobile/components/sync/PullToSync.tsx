import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';
import { useSession } from '@/context/session';
import { usePalette } from '@/styles/theme';

/** A scroll view's `refreshControl`. On Android the scroll view passes itself in as the child. */
export function PullToSync(wrapped: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const { sync } = useSession();
  const client = useQueryClient();
  const colors = usePalette();
  const [isPulled, setIsPulled] = useState(false);

  async function refresh(): Promise<void> {
    setIsPulled(true);
    await sync.syncNow();
    await client.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'local' });
    setIsPulled(false);
  }

  return (
    <RefreshControl
      {...wrapped}
      refreshing={isPulled}
      onRefresh={() => void refresh()}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
