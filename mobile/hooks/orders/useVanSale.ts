import { sumByProduct, type Quantity } from '@shelfround/domain';
import { useState } from 'react';

export type VanSale = {
  hasVan: boolean;
  isOn: boolean;
  toggle(): void;
  /** While it is on: the products on board. */
  productIds: string[] | undefined;
  /** While it is on: how many are not promised to later stops. */
  freeOf(productId: string): number | undefined;
};

export function useVanSale(spare: Quantity[] | undefined): VanSale {
  const [isWanted, setIsWanted] = useState(false);
  const free = isWanted && spare ? sumByProduct(spare) : undefined;
  return {
    hasVan: Boolean(spare),
    isOn: Boolean(free),
    toggle: () => setIsWanted(!isWanted),
    productIds: free && [...free.keys()],
    freeOf: (productId) => free && (free.get(productId) ?? 0),
  };
}
