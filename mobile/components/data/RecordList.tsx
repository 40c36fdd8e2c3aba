import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import type { Rows } from '@/hooks/core/useList';
import { column, space } from '@/styles/theme';
import { AddButton } from '../buttons/AddButton';
import type { Action } from '../buttons/Touchable';
import { SearchBox } from '../form/SearchBox';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { QueryState } from './QueryState';
import { RecycledRows } from './RecycledRows';

export type RecordListProps<T> = {
  list: Rows<T>;
  renderItem(item: T): ReactElement;
  /** The search box's label. Without one there is no box. */
  searchLabel?: string;
  /** Pinned under the search box. */
  filters?: ReactNode;
  /** Scrolls with the rows, above them. */
  header?: ReactElement;
  /** The list goes back to its top when this changes, as it does for a new search. */
  topKey?: string;
  empty: EmptyStateProps;
  add?: Action;
  refreshControl?: ScrollViewProps['refreshControl'];
};

/** The list shell: search, endless scroll, the add button, and the loading, error and empty states. */
export function RecordList<T extends { id: string }>({
  list,
  renderItem,
  searchLabel,
  filters,
  header,
  topKey,
  empty,
  add,
  refreshControl,
}: RecordListProps<T>): ReactNode {
  const { t } = useTranslation();
  const rows = useRef<FlashListRef<T>>(null);
  const { query, search = '' } = list;
  const isEmpty = query.data?.length === 0 && !header;

  useEffect(() => rows.current?.scrollToOffset({ offset: 0, animated: false }), [search, topKey]);

  function body(): ReactNode {
    if (!query.data) return <QueryState query={query} />;
    if (isEmpty && search)
      return (
        <EmptyState
          icon="search-off"
          title={t('common.noMatches', { search })}
          message={t('common.noMatchesHint')}
          action={add}
        />
      );
    if (isEmpty)
      return (
        <ScrollView
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={styles.grow}
        >
          <EmptyState action={add} {...empty} />
        </ScrollView>
      );
    return (
      <RecycledRows
        ref={rows}
        data={query.data}
        search={{ text: search, isLoading: Boolean(query.isPlaceholderData) }}
        renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
        ListHeaderComponent={header && <View style={styles.row}>{header}</View>}
        refreshControl={refreshControl}
        overrideProps={{ style: styles.fill }}
        onEndReached={list.loadMore}
        contentContainerStyle={add ? styles.clearOfAdd : undefined}
      />
    );
  }

  return (
    <View aria-busy={query.isPlaceholderData} style={styles.list}>
      <View style={styles.tools}>
        {searchLabel && list.setSearch ? (
          <SearchBox label={searchLabel} value={search} onChange={list.setSearch} />
        ) : null}
        {filters}
      </View>
      {body()}
      {add && !isEmpty && <AddButton {...add} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { ...column, flex: 1 },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  tools: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.sm },
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  clearOfAdd: { paddingBottom: 80 },
});
