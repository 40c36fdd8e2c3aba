import { productSchema, type ImportField, type Product } from '@shelfround/domain';
import { ProductEntity } from '../../products/product.entity.ts';
import type { Kind } from './kind.ts';
import { SKU_HEADINGS } from './references.ts';

export const products: Kind<Product, ImportField<'products'>> = {
  entity: ProductEntity,
  schema: productSchema,
  key: 'sku',
  identifiedBy: ['sku'],
  fields: {
    sku: { type: 'code', headings: SKU_HEADINGS },
    name: {
      type: 'text',
      headings: [
        /^(product|item|article)(long)?name$/,
        /^(product|item|article)?(description|title)$/,
        /^(product|item|article)$/,
      ],
    },
    price: {
      type: 'number',
      headings: [/^(unit|sales?|selling)price$/, /^(current)?(list|display|product|item)?price$/],
    },
    unit: {
      type: 'text',
      headings: [/^(uom|unitofmeasure|(sales?|selling)unit)$/],
      lastResort: /^(quantityperunit|packaging|pack)$/,
      keepsWhenEmpty: true,
    },
    barcode: {
      type: 'barcode',
      headings: [/^(product|item)?(base)?(barcode|ean|upc|gtin)(13|code|number|no)?$/],
    },
    category: {
      type: 'text',
      headings: [
        /^(product|item)?category(name)?$/,
        /^(product|item)?(class|group|family)(name)?$/,
      ],
    },
  },
};
