import type { Return } from '@shelfround/domain';
import type { EntityManager } from 'typeorm';
import { loadRows } from '../../database/bulk.ts';
import { ProductEntity } from '../../products/product.entity.ts';

/** Such as "3 × Cola", by the return's id. */
export async function goodsLabels(
  manager: EntityManager,
  returns: Pick<Return, 'id' | 'productId' | 'qty'>[],
): Promise<Map<string | null, string>> {
  const products = await loadRows(manager, ProductEntity, [
    ...new Set(returns.map(({ productId }) => productId)),
  ]);
  const names = new Map(products.map(({ id, name }) => [id, name]));
  return new Map(
    returns
      .filter(({ productId }) => names.has(productId))
      .map(({ id, productId, qty }) => [id, `${qty} × ${names.get(productId)}`]),
  );
}
