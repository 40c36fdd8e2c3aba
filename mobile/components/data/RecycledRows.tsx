import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  memo,
  use,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { View, type ViewProps } from 'react-native';

type Props<T> = Omit<FlashListProps<T>, 'onScroll'> & {
  ref: Ref<FlashListRef<T>>;
  /** What has been typed, and whether its rows are still to come. */
  search?: { text: string; isLoading: boolean };
};

/** How far past the screen rows are drawn. Until a list is scrolled, every key would redraw them unseen. */
const AHEAD = { atRest: 50, scrolled: 250 };

const RowCount = createContext({ current: 0 });

/** A row's size may be reported after the list has shrunk, and FlashList then crashes on its old index. */
function Cell({ index, onLayout, ...cell }: ViewProps & { index: number }): ReactNode {
  const count = use(RowCount);
  return <View {...cell} onLayout={(event) => index < count.current && onLayout?.(event)} />;
}

function Rows<T extends { id: string }>({ search: _, ...list }: Props<T>): ReactNode {
  const [ahead, setAhead] = useState(AHEAD.atRest);
  const count = useRef(0);
  useLayoutEffect(() => void (count.current = list.data?.length ?? 0));
  return (
    <RowCount value={count}>
      <FlashList
        CellRendererComponent={Cell}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        drawDistance={ahead}
        onScroll={() => setAhead(AHEAD.scrolled)}
        {...list}
      />
    </RowCount>
  );
}

/** A long list. It holds still from a keystroke until the results are in, so each key draws it once. */
export const RecycledRows = memo(
  Rows,
  (drawn, { search }) => Boolean(search?.isLoading) && search?.text !== drawn.search?.text,
) as typeof Rows;
