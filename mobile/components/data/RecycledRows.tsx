import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactNode, type Ref } from 'react';

type Props<T> = FlashListProps<T> & {
  ref: Ref<FlashListRef<T>>;
  /** What has been typed, and whether its rows are still to come. */
  search?: { text: string; isLoading: boolean };
};

function Rows<T extends { id: string }>({ search: _, ...list }: Props<T>): ReactNode {
  return (
    <FlashList
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      // The default on a phone. A browser's is twice as far.
      drawDistance={250}
      {...list}
    />
  );
}

/** A long list. It holds still from a keystroke until the results are in, so each key draws it once. */
export const RecycledRows = memo(
  Rows,
  (drawn, { search }) => Boolean(search?.isLoading) && search?.text !== drawn.search?.text,
) as typeof Rows;
