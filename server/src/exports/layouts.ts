import {
  lineTotal,
  visitTimeSql,
  type Company,
  type ExportKind,
  type Fields,
  type OrderLine,
} from '@shelfround/domain';
import { lookUp } from '../database/look-up.ts';
import { ASSORTMENT, TERRITORY, type Reference } from '../imports/kinds/references.ts';
import { QUESTION_LABEL } from '../monitorings/question-label.ts';

/** One kind of export. Its SQL is over the record `r`, and `zone` is the company's time zone. */
export type Layout = {
  recordType: string;
  join?: string;
  /** By heading: SQL, or a function of the other cells. */
  columns: Record<string, string | ((row: Fields, company: Company) => unknown)>;
  /** Columns of ids, to be written as an import would name them. */
  references?: Record<string, Reference>;
  /** What a period is matched against. */
  when?: { instant: string } | { day: string };
  order: string;
};

function own(...fields: string[]): Record<string, string> {
  return Object.fromEntries(fields.map((field) => [field, `r."${field}"`]));
}

function local(field: string, alias = 'r'): string {
  return `(${alias}."${field}" AT TIME ZONE zone)`;
}

/** Spreadsheets take this spelling for a time, but not ISO 8601's. */
function time(field: string, alias?: string): Record<string, string> {
  return { [field]: `to_char(${local(field, alias)}, 'YYYY-MM-DD HH24:MI:SS')` };
}

const CUSTOMER = {
  customerId: lookUp('customer', 'code'),
  customerName: lookUp('customer', 'name'),
};
const PRODUCT = { productId: lookUp('product', 'sku'), productName: lookUp('product', 'name') };
const USER = { userName: lookUp('user', 'name') };
const INVOICE = { invoiceNumber: lookUp('invoice', 'number') };
const INVOICE_DAY = `coalesce(r."issueDate", r."dueDate")`;
const VISIT_TIME = visitTimeSql('r');

export const LAYOUTS: Record<ExportKind, Layout> = {
  customers: {
    recordType: 'customer',
    columns: {
      ...own('code', 'name', 'address', 'lat', 'lng', 'territoryId', 'assortmentId'),
      ...own('creditLimit', 'paymentTermsDays'),
      contactName: `r.contacts->0->>'name'`,
      contactPhone: `r.contacts->0->>'phone'`,
      contactEmail: `r.contacts->0->>'email'`,
    },
    references: { territoryId: TERRITORY, assortmentId: ASSORTMENT },
    order: 'r.code',
  },
  products: {
    recordType: 'product',
    columns: own('sku', 'name', 'price', 'unit', 'barcode', 'category'),
    order: 'r.sku',
  },
  stock: {
    recordType: 'stockItem',
    columns: {
      locationId: lookUp('location', 'code'),
      locationName: lookUp('location', 'name'),
      ...PRODUCT,
      ...own('qty'),
      ...time('countedAt'),
    },
    order: 'cells."locationId", cells."productId"',
  },
  orders: {
    recordType: 'order',
    join: `CROSS JOIN jsonb_array_elements(r.lines) WITH ORDINALITY AS lines(line, place)
      LEFT JOIN product ON product.id = (line->>'productId')::uuid`,
    columns: {
      ...own('number', 'status'),
      ...time('orderedAt'),
      ...CUSTOMER,
      ...USER,
      productId: 'product.sku',
      productName: 'product.name',
      qty: `line->'qty'`,
      price: `line->'price'`,
      lineTotal: (row, { digits }) => lineTotal(row as OrderLine, digits),
      // On the first line only, so that the columns can be summed.
      total: 'CASE WHEN place = 1 THEN r.total END',
      deliveredTotal: 'CASE WHEN place = 1 THEN r."deliveredTotal" END',
      ...own('note', 'id'),
    },
    when: { instant: 'r."orderedAt"' },
    order: 'r."orderedAt", r.id, place',
  },
  invoices: {
    recordType: 'invoice',
    columns: {
      ...own('number'),
      ...CUSTOMER,
      ...own('amount', 'paid', 'issueDate', 'dueDate'),
      orderNumber: lookUp('order', 'number'),
    },
    when: { day: INVOICE_DAY },
    order: `${INVOICE_DAY}, r.number`,
  },
  payments: {
    recordType: 'payment',
    join: 'LEFT JOIN payment_reversal reversal ON reversal."paymentId" = r.id',
    columns: {
      ...own('number'),
      ...time('receivedAt'),
      ...CUSTOMER,
      ...INVOICE,
      ...own('amount', 'method', 'chequeNumber', 'chequeDate'),
      ...USER,
      ...time('reversedAt', 'reversal'),
      reversalReason: 'reversal.reason',
      ...own('id'),
    },
    when: { instant: 'r."receivedAt"' },
    order: 'r."receivedAt", r.id',
  },
  returns: {
    recordType: 'return',
    columns: {
      ...own('number', 'status'),
      ...time('returnedAt'),
      ...CUSTOMER,
      ...PRODUCT,
      ...own('qty', 'amount', 'reason', 'note'),
      ...INVOICE,
      ...USER,
      ...own('id'),
    },
    when: { instant: 'r."returnedAt"' },
    order: 'r."returnedAt", r.id',
  },
  visits: {
    recordType: 'visit',
    columns: {
      ...CUSTOMER,
      ...USER,
      ...own('status', 'unplanned'),
      ...time('plannedAt'),
      ...time('checkInAt'),
      ...time('checkOutAt'),
      checkInDistanceM: 'round(r."checkInDistanceM")',
      ...own('outOfRangeReason', 'skipReason', 'storeScore'),
      flags: `(SELECT string_agg(flag, ' ') FROM jsonb_array_elements_text(r.flags) flag)`,
      ...own('id'),
    },
    when: { instant: VISIT_TIME },
    order: `${VISIT_TIME}, r.id`,
  },
  answers: {
    recordType: 'answer',
    columns: {
      ...time('createdAt'),
      ...CUSTOMER,
      ...USER,
      monitoring: lookUp('monitoring', 'name'),
      question: QUESTION_LABEL,
      ...PRODUCT,
      ...own('category', 'value', 'source'),
      photos: 'cardinality(r."photoIds")',
      ...own('visitId'),
    },
    when: { instant: 'r."createdAt"' },
    order: 'r."createdAt", r.id',
  },
};
