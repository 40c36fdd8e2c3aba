import type { ImportField, ImportKind } from '@shelfround/domain';
import type { IconName } from '../ui/Icon';

type KindLook = {
  icon: IconName;
  /** The fields that a new record cannot do without, unless a default gives them. */
  needed: ImportField[];
  defaults: ('territoryId' | 'locationId' | 'unit' | 'assortmentId')[];
  /** What a sample row's card shows. The title is the name by default. */
  title?: ImportField;
  lines: { icon: IconName; fields: ImportField[] }[];
};

export const KIND_LOOKS: Record<ImportKind, KindLook> = {
  customers: {
    icon: 'storefront',
    needed: ['name'],
    defaults: ['territoryId'],
    lines: [
      { icon: 'tag', fields: ['code'] },
      { icon: 'place', fields: ['address', 'city', 'postcode'] },
    ],
  },
  products: {
    icon: 'inventory-2',
    needed: ['sku', 'name', 'price'],
    defaults: ['unit'],
    lines: [
      { icon: 'tag', fields: ['sku', 'category'] },
      { icon: 'sell', fields: ['price', 'unit'] },
    ],
  },
  invoices: {
    icon: 'request-quote',
    needed: ['number', 'customerId', 'amount', 'dueDate'],
    defaults: [],
    title: 'number',
    lines: [
      { icon: 'storefront', fields: ['customerId'] },
      { icon: 'payments', fields: ['amount', 'paid'] },
      { icon: 'event', fields: ['issueDate', 'dueDate'] },
    ],
  },
  stock: {
    icon: 'warehouse',
    needed: ['productId', 'qty'],
    defaults: ['locationId'],
    title: 'productId',
    lines: [{ icon: 'inventory-2', fields: ['qty', 'locationId'] }],
  },
  territories: {
    icon: 'public',
    needed: ['name'],
    defaults: [],
    lines: [
      { icon: 'tag', fields: ['code'] },
      { icon: 'account-tree', fields: ['parentId'] },
    ],
  },
  assortments: {
    icon: 'playlist-add-check',
    needed: ['productId'],
    defaults: ['assortmentId'],
    title: 'productId',
    lines: [{ icon: 'playlist-add-check', fields: ['assortmentId', 'status'] }],
  },
  assets: {
    icon: 'kitchen',
    needed: ['barcode', 'customerId', 'type'],
    defaults: [],
    title: 'barcode',
    lines: [
      { icon: 'kitchen', fields: ['type', 'serial'] },
      { icon: 'storefront', fields: ['customerId'] },
    ],
  },
};
