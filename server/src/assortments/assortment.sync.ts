import {
  assortmentItemId,
  assortmentItemSchema,
  assortmentSchema,
  OFFICE,
  parseOrRefuse,
  Refusal,
  type Assortment,
  type AssortmentItem,
} from '@shelfround/domain';
import { CustomerEntity } from '../customers/customer.entity.ts';
import type { RecordType } from '../sync/record-type.ts';
import { COMPANY } from '../sync/scopes.ts';
import { AssortmentItemEntity } from './assortment-item.entity.ts';
import { AssortmentEntity } from './assortment.entity.ts';

const roles = { create: OFFICE, update: OFFICE, delete: OFFICE };
const byPair = assortmentItemSchema.pick({ assortmentId: true, productId: true });
const byId = assortmentItemSchema.pick({ id: true });

export const assortmentSync: RecordType<Assortment> = {
  name: 'assortment',
  entity: AssortmentEntity,
  schema: assortmentSchema,
  scopes: [COMPANY],
  writes: {
    roles,
    async apply({ id, deleted }, op) {
      if (!deleted) return;
      const manager = await op.database();
      if (await manager.existsBy(CustomerEntity, { assortmentId: id, deleted: false }))
        throw new Refusal('assortment_in_use', 'Some customers still have this assortment.', 409);
      await manager.delete(AssortmentItemEntity, { assortmentId: id });
    },
  },
};

export const assortmentItemSync: RecordType<AssortmentItem> = {
  name: 'assortmentItem',
  entity: AssortmentItemEntity,
  schema: assortmentItemSchema,
  scopes: [COMPANY],
  writes: {
    roles,
    editable: ['status'],
    idOf(payload) {
      const pair = byPair.safeParse(payload).data;
      return pair
        ? assortmentItemId(pair.assortmentId, pair.productId)
        : parseOrRefuse(byId, payload).id;
    },
  },
};
