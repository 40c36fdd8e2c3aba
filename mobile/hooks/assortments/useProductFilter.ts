import { searchWords, type AssortmentStatus } from '@shelfround/domain';
import { useMemo, useState } from 'react';
import type { ListedProduct } from '@/services/entities/assortments';

export type ProductFilter = {
  search: string;
  setSearch(search: string): void;
  status: AssortmentStatus | null;
  setStatus(status: AssortmentStatus | null): void;
  passes(product: ListedProduct): boolean;
};

/** Narrows a store's products, which are already in memory, by name and assortment status. */
export function useProductFilter(): ProductFilter {
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<AssortmentStatus | null>(null);
  return useMemo(() => {
    const words = searchWords(search);
    const passes = (product: ListedProduct): boolean =>
      (!status || product.status === status) &&
      words.every((word) => product.search.includes(word));
    return { search, setSearch, status, setStatus, passes };
  }, [search, status]);
}
