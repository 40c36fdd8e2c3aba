import * as z from 'zod';

/** The fields that a file's columns can be matched to, in the order that they are shown. */
export const IMPORT_FIELDS = {
  customers: [
    'code',
    'name',
    'address',
    'city',
    'postcode',
    'lat',
    'lng',
    'territoryId',
    'assortmentId',
    'creditLimit',
    'paymentTermsDays',
    'contactName',
    'contactPhone',
    'contactEmail',
  ],
  products: ['sku', 'name', 'price', 'unit', 'barcode', 'category'],
  invoices: ['number', 'customerId', 'amount', 'paid', 'issueDate', 'dueDate'],
  stock: ['locationId', 'productId', 'qty'],
  territories: ['code', 'name', 'parentId'],
  assortments: ['assortmentId', 'productId', 'status'],
  assets: ['barcode', 'customerId', 'type', 'serial', 'condition'],
} as const;

export type ImportKind = keyof typeof IMPORT_FIELDS;
export type ImportField<Kind extends ImportKind = ImportKind> =
  (typeof IMPORT_FIELDS)[Kind][number];
export const IMPORT_KINDS = Object.keys(IMPORT_FIELDS) as ImportKind[];

export const IMPORT_LIMITS = {
  megabytes: 50,
  unpackedMegabytes: 200,
  rows: 200_000,
  columns: 500,
  cells: 10_000_000,
};
export const MAX_IMPORT_BYTES = IMPORT_LIMITS.megabytes * 1024 * 1024;

export const DECIMAL_MARKS = ['.', ','] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const importOptionsSchema = z.object({
  /** Our field to their heading. Null leaves the field out; a field not named is matched automatically. */
  mapping: z.record(z.string(), z.string().nullable()).default({}),
  /** What a new record gets where the file has no value. */
  defaults: z.record(z.string(), z.union([z.string(), z.number()]).nullable()).default({}),
  dryRun: z.union([z.boolean(), z.stringbool()]).default(false),
  encoding: z.string().default('utf-8'),
  /** A workbook's sheet. By default it is the one whose headings fit best. */
  sheet: z.string().optional(),
  /** Settles a number such as 1,234 where the file itself does not. */
  decimalMark: z.enum(DECIMAL_MARKS).optional(),
  /** Settles a date such as 05/03/2027 where the file itself does not. */
  dateOrder: z.enum(DATE_ORDERS).optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export type ImportError = {
  /** As a spreadsheet numbers it, counting headings, titles and empty rows. */
  row: number;
  /** The file's heading, our field if it has no column, or null for the row as a whole. */
  column: string | null;
  message: string;
  /** The option that would settle an ambiguous value. */
  option?: 'decimalMark' | 'dateOrder';
};

export type ImportCounts = { created: number; updated: number; unchanged: number };
export type ImportResult = ImportCounts & { errors: ImportError[] };

/** In rows. Both are 0 until the file has been read, and after the import. */
export type ImportProgress = { done: number; total: number };

/** What a file holds, and the matches that its headings suggest. */
export type ImportOutline = {
  rowCount: number;
  /** Of a workbook: the sheet that was read, and all that it has. */
  sheet?: string;
  sheets?: string[];
  columns: { heading: string; samples: string[] }[];
  mapping: ImportOptions['mapping'];
};
