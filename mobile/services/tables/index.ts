import type { SyncedTable } from '../core/syncedTable';
import { assortmentItemType, assortmentType } from './assortments';
import { attachmentType } from './attachments';
import { customerType } from './customers';
import { invoiceType } from './invoices';
import { orderType } from './orders';
import { productType } from './products';
import { settingType } from './settings';
import { stepType, visitTemplateType } from './steps';
import { refusedOpType } from './sync';
import { taskType } from './tasks';
import { territoryType } from './territories';
import { userType } from './users';
import { visitType } from './visits';

export const SYNCED_TABLES: readonly SyncedTable[] = [
  assortmentItemType,
  assortmentType,
  attachmentType,
  customerType,
  invoiceType,
  orderType,
  productType,
  refusedOpType,
  settingType,
  stepType,
  taskType,
  territoryType,
  userType,
  visitTemplateType,
  visitType,
];
