import type { ImportKind } from '@shelfround/domain';
import { customers } from './customers.ts';
import { invoices } from './invoices.ts';
import type { Kind } from './kind.ts';
import { products } from './products.ts';

export const KINDS: Record<ImportKind, Kind> = { customers, products, invoices };
