import { sumByProduct } from '@shelfround/domain';
import { useState } from 'react';
import { findSpareVanStock } from '@/services/entities/vanSales';
import { useLocalQuery } from '../core/useLocalQuery';

export type VanSale = {
  hasVan: boolean;
  isOn: boolean;
  toggle(): void;
  /** While it is on: the products on board. */
  productIds: string[] | undefined;
  /** While it is on: how many are not promised to later stops. */
  freeOf(productId: string): number | undefined;
};

export function useVanSale(): VanSale {
  const [isWanted, setIsWanted] = useState(false);
  const spare = useLocalQuery(findSpareVanStock).data;
  const free = isWanted && spare ? sumByProduct(spare) : undefined;
  return {
    hasVan: Boolean(spare),
    isOn: Boolean(free),
    toggle: () => setIsWanted(!isWanted),
    productIds: free && [...free.keys()],
    freeOf: (productId) => free && (free.get(productId) ?? 0),
  };
}
