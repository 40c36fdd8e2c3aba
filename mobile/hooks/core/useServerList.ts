import { foldText, searchWords } from '@shelfround/domain';
import { useState } from 'react';
import type { List } from './useList';
import { useServerQuery } from './useServerQuery';

/** The list shell's data, for a short list that the server gives whole. `textOf` is what search looks in. */
export function useServerList<T>(path: string, textOf: (item: T) => string): List<T> {
  const query = useServerQuery<T[]>(path);
  const [search, setSearch] = useState('');
  const words = searchWords(search);
  const data = query.data?.filter((item) =>
    words.every((word) => foldText(textOf(item)).includes(word)),
  );
  return {
    query: { ...query, data } as typeof query,
    search,
    setSearch,
    loadMore: () => undefined,
  };
}
