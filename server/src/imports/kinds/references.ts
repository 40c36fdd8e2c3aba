import { groupBy, searchWords } from '@shelfround/domain';
import type { EntityManager } from 'typeorm';
import { quote, RowFault } from '../faults.ts';
import type { FieldRule } from './kind.ts';

export type Named = { id: string; code: string | null; name: string };

/** A kind of record that a row can name. `sql` lists them. */
export type Reference = { sql: string; one: string; many: string };

export const TERRITORY: Reference = {
  sql: 'SELECT id, code, name FROM territory',
  one: 'territory',
  many: 'territories',
};
export const LOCATION: Reference = {
  sql: 'SELECT id, code, name FROM location',
  one: 'warehouse or van',
  many: 'warehouses or vans',
};
export const ASSORTMENT: Reference = {
  sql: 'SELECT id, NULL AS code, name FROM assortment WHERE NOT deleted',
  one: 'assortment',
  many: 'assortments',
};

export const CUSTOMER_FIELD: FieldRule = {
  type: 'code',
  headings: [
    /^(cust|customer|client|store|outlet|account|debtor)(code|number|num|no|nr|#|id)$/,
    /^(customer|client|store|outlet|account|debtor|contact)(name)?$/,
  ],
  keepsWhenEmpty: true,
  refersTo: {
    sql: 'SELECT id, code, name FROM customer WHERE NOT deleted',
    one: 'customer',
    many: 'customers',
  },
};

export const SKU_HEADINGS = [
  /^(product|item)?sku(code|number|no|id|#)?$/,
  /^(product|item|article|material|stock)?code$/,
  /^(product|item|article|material|part)(number|num|no|nr|#)$/,
  /^(product|item|article)id$/,
];

export const PRODUCT_FIELD: FieldRule = {
  type: 'code',
  headings: [...SKU_HEADINGS, /^(product|item|article)(name)?$/],
  refersTo: {
    sql: 'SELECT id, sku AS code, name FROM product WHERE NOT deleted',
    one: 'product',
    many: 'products',
  },
};

/** A name without its letter case, accents and signs. */
export function simplify(text: string): string {
  return searchWords(text).join(' ') || text;
}

/** Finds records by what people call them: by id, then code, then name. */
export class Directory {
  private readonly byExactCode: Map<string | null, Named[]>;
  /** Built when first needed, as most files give exact codes. */
  private readonly indexes: Partial<Record<keyof Named, Map<string, Named[]>>> = {};

  constructor(
    private readonly reference: Reference,
    readonly all: Named[],
  ) {
    this.byExactCode = groupBy(all, ({ code }) => code);
  }

  static async load(manager: EntityManager, reference: Reference): Promise<Directory> {
    return new Directory(reference, await manager.query<Named[]>(reference.sql));
  }

  /** Enough to find these texts. If all are exact codes, no other record is read. */
  static async loadFor(
    manager: EntityManager,
    reference: Reference,
    texts: string[],
  ): Promise<Directory> {
    const coded = new Directory(
      reference,
      await manager.query<Named[]>(
        `SELECT * FROM (${reference.sql}) r WHERE code IN (SELECT unnest($1::text[]))`,
        [texts.filter((text) => !text.includes('\0'))],
      ),
    );
    const isEnough = texts.every((text) => coded.byExactCode.has(text));
    return isEnough ? coded : Directory.load(manager, reference);
  }

  matches(text: string): Named[] {
    return (
      this.byExactCode.get(text) ??
      this.by('id', text) ??
      this.by('code', text) ??
      this.by('name', text) ??
      []
    );
  }

  idOf(text: string, field: string): string {
    const { one, many } = this.reference;
    const [found, another] = this.matches(text);
    if (!found) throw new RowFault(field, `There is no ${one} ${quote(text)}.`);
    if (another) {
      const advice = found.code ? 'Use its code.' : 'Rename one of them.';
      throw new RowFault(field, `Several ${many} are called ${quote(text)}. ${advice}`);
    }
    return found.id;
  }

  private by(key: keyof Named, text: string): Named[] | undefined {
    this.indexes[key] ??= groupBy(this.all, (record) => simplify(record[key] ?? ''));
    return this.indexes[key].get(simplify(text));
  }
}
