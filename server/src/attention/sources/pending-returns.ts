import { loadRows } from '../../database/bulk.ts';
import { ProductEntity } from '../../products/product.entity.ts';
import { ReturnEntity } from '../../returns/return.entity.ts';
import { ownJob, selectWaiting, type AttentionSource } from '../source.ts';

export const pendingReturns: AttentionSource = {
  async list(desk, id) {
    const returns = await selectWaiting(desk, ReturnEntity, `r.status = 'pending'`, id).getMany();
    const products = await loadRows(
      desk.manager,
      ProductEntity,
      returns.map(({ productId }) => productId),
    );
    const names = new Map(products.map((product) => [product.id, product.name]));
    return returns.map((goods) => ({
      id: goods.id,
      entity: 'return',
      recordId: goods.id,
      at: goods.returnedAt,
      userId: goods.userId,
      customerId: goods.customerId,
      label: `${goods.qty} × ${names.get(goods.productId)}`,
      amount: goods.amount,
      reasons: [{ code: goods.reason, message: goods.note }],
      actions: ['approve', 'reject'],
    }));
  },
  carryOut: (desk, { id }, { action }) => [
    ownJob(desk, 'return', 'update', {
      id,
      status: action === 'approve' ? 'approved' : 'rejected',
    }),
  ],
};
