import type { SyncedTable } from '../core/syncedTable';
import { assortmentItemType, assortmentType } from './assortments';
import { attachmentType } from './attachments';
import { creditType, creditUseType } from './credit';
import { customerType } from './customers';
import { decisionType } from './decisions';
import { driverLogEntryType } from './driverLog';
import { invoiceType } from './invoices';
import { orderType } from './orders';
import { paymentReversalType, paymentType } from './payments';
import { productType } from './products';
import { returnType } from './returns';
import { settingType } from './settings';
import { stepType, visitTemplateType } from './steps';
import { locationType, stockItemType, stockMoveType } from './stock';
import { refusedOpType } from './sync';
import { taskType } from './tasks';
import { territoryType } from './territories';
import { userType } from './users';
import { visitType } from './visits';

export const SYNCED_TABLES: readonly SyncedTable[] = [
  assortmentItemType,
  assortmentType,
  attachmentType,
  creditType,
  creditUseType,
  customerType,
  decisionType,
  driverLogEntryType,
  invoiceType,
  locationType,
  orderType,
  paymentReversalType,
  paymentType,
  productType,
  refusedOpType,
  returnType,
  settingType,
  stepType,
  stockItemType,
  stockMoveType,
  taskType,
  territoryType,
  userType,
  visitTemplateType,
  visitType,
];
