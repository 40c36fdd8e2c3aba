import type { ImportKind } from '@shelfround/domain';
import { assets } from './assets.ts';
import { assortments } from './assortments.ts';
import { customers } from './customers.ts';
import { invoices } from './invoices.ts';
import type { Kind } from './kind.ts';
import { products } from './products.ts';
import { stock } from './stock.ts';
import { territories } from './territories.ts';

export const KINDS: Record<ImportKind, Kind> = {
  customers,
  products,
  invoices,
  stock,
  territories,
  assortments,
  assets,
};
