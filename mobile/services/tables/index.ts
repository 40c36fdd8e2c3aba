import type { SyncedTable } from '../core/syncedTable';
import { assortmentItemType, assortmentType } from './assortments';
import { attachmentType } from './attachments';
import { assetAuditType, locationAuditType, tradeAssetType } from './audits';
import { campaignType } from './campaigns';
import { creditType, creditUseType } from './credit';
import { customerType } from './customers';
import { dayCloseType } from './dayCloses';
import { decisionType } from './decisions';
import { deliveryType } from './deliveries';
import { driverLogEntryType } from './driverLog';
import { invoiceType } from './invoices';
import { answerType, monitoringType } from './monitorings';
import { orderType } from './orders';
import { paymentReversalType, paymentType } from './payments';
import { planogramCheckType, planogramType } from './planograms';
import { productType } from './products';
import { returnType } from './returns';
import { settingType } from './settings';
import { stepType, visitTemplateType } from './steps';
import { locationType, stockItemType, stockMoveType } from './stock';
import { refusedOpType } from './sync';
import { targetType } from './targets';
import { taskType } from './tasks';
import { territoryType } from './territories';
import { userType } from './users';
import { visitType } from './visits';

export const SYNCED_TABLES: readonly SyncedTable[] = [
  answerType,
  assetAuditType,
  assortmentItemType,
  assortmentType,
  attachmentType,
  campaignType,
  creditType,
  creditUseType,
  customerType,
  dayCloseType,
  decisionType,
  deliveryType,
  driverLogEntryType,
  invoiceType,
  locationAuditType,
  locationType,
  monitoringType,
  orderType,
  paymentReversalType,
  paymentType,
  planogramCheckType,
  planogramType,
  productType,
  refusedOpType,
  returnType,
  settingType,
  stepType,
  stockItemType,
  stockMoveType,
  targetType,
  taskType,
  territoryType,
  tradeAssetType,
  userType,
  visitTemplateType,
  visitType,
];
