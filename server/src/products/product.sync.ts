import { productSchema, type Product } from '@shelfround/domain';
import type { RecordType } from '../sync/record-type.ts';
import { COMPANY } from '../sync/scopes.ts';
import { ProductEntity } from './product.entity.ts';

export const productSync: RecordType<Product> = {
  name: 'product',
  entity: ProductEntity,
  schema: productSchema,
  scopes: [COMPANY],
  writes: { roles: { create: ['admin'], update: ['admin'], delete: ['admin'] } },
};
