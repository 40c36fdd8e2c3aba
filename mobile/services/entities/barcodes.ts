import { barcodeKeys, type Product } from '@shelfround/domain';
import { and, eq, inArray, sql, type Column, type SQL } from 'drizzle-orm';
import type { Store } from '../core/store';
import { products } from '../tables/products';

/** `isSameBarcode` for a query. */
export function hasBarcode(column: Column, scanned: string): SQL {
  const key = sql`ltrim(upper(replace(replace(${column}, ' ', ''), '-', '')), '0')`;
  return inArray(key, barcodeKeys(scanned));
}

/** Several products may share one barcode. */
export function findProductsByBarcode({ db }: Store, scanned: string): Promise<Product[]> {
  return db
    .select()
    .from(products)
    .where(and(hasBarcode(products.barcode, scanned), eq(products.deleted, false)))
    .orderBy(products.name);
}
