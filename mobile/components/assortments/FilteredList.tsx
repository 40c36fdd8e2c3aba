import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { ProductFilter } from '@/hooks/assortments/useProductFilter';
import { column, space } from '@/styles/theme';
import { EmptyState } from '../data/EmptyState';
import { RecycledRows } from '../data/RecycledRows';

type Props<T> = Pick<FlashListProps<T>, 'getItemType'> & {
  filter: ProductFilter;
  rows: readonly T[];
  renderRow(row: T): ReactElement;
};

/** The cards of a step that goes through a store's products. */
export function FilteredList<T extends { id: string }>({
  filter,
  rows,
  renderRow,
  getItemType,
}: Props<T>): ReactNode {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<T>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  if (rows.length === 0) {
    const words = filter.search || filter.status ? 'noProducts' : 'nothingToAsk';
    return (
      <EmptyState
        icon="search-off"
        title={t(`monitorings.${words}`)}
        message={t(`monitorings.${words}Hint`)}
      />
    );
  }
  return (
    <View style={styles.list}>
      <RecycledRows
        ref={list}
        data={rows}
        getItemType={getItemType}
        renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
        // Rows are reused, so a field that kept the focus would take digits for another product.
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { ...column, flex: 1 },
  content: { paddingTop: space.sm },
  row: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
