import { Injectable, type Provider } from '@nestjs/common';
import { HISTORY_DAYS } from '@shelfround/domain';
import { DataSource, type ObjectLiteral, type ObjectType } from 'typeorm';
import { isGiven } from '../database/bulk.ts';
import { referenceOf } from '../database/columns.ts';
import { tableRow, wireColumns } from '../database/wire-sql.ts';
import type { RecordType, SyncedRecord } from './record-type.ts';

/** A record type with what its entity's metadata tells. */
export type KnownType = RecordType & {
  table: string;
  /** The field that names a record. Its column is always called `id`. */
  keyField: string;
  /** SQL over `r`: the select list of the wire's fields, and the array of the record's scopes. */
  columnsSql: string;
  scopesSql: string;
  /** SQL over `r`: it is one of the JSON list of ids in $1. */
  isGivenSql: string;
  /** SQL over `r`: phones no longer hold it. */
  isOldSql: string;
  /** SQL over `r`: the wire's fields as a `TableRow`. */
  tableRowSql: string;
  references: { field: string; entity: ObjectType<ObjectLiteral> }[];
  /** The fields that handlers see and the wire does not carry. */
  privateFields: string[];
};

const LOOKUPS = ['name', 'table', 'entity'] as const;
type Lookup = (typeof LOOKUPS)[number];

@Injectable()
export class RecordTypes {
  readonly all: KnownType[] = [];
  private readonly index: Record<Lookup, Map<unknown, KnownType>> = {
    name: new Map(),
    table: new Map(),
    entity: new Map(),
  };

  constructor(private readonly database: DataSource) {}

  add(type: RecordType): void {
    const metadata = this.database.getMetadata(type.entity);
    const fields = metadata.columns
      .filter(({ isSelect }) => isSelect)
      .map((one) => one.propertyName);
    const { outdatedWhen = 'false', closedWhen = 'false', keptDays = HISTORY_DAYS } = type;
    const known: KnownType = {
      ...type,
      table: metadata.tableName,
      keyField: metadata.primaryColumns[0]?.propertyName ?? 'id',
      columnsSql: wireColumns(metadata, Object.keys(type.schema.shape)),
      scopesSql: `(${['ARRAY[]::text[]', ...type.scopes.map(({ sql }) => `(${sql})`)].join(' || ')})`,
      isGivenSql: isGiven(metadata),
      isOldSql: `((${outdatedWhen}) OR (${closedWhen}) AND r."updatedAt" < now() - interval '${keptDays} days')`,
      tableRowSql: tableRow(metadata, Object.keys(type.schema.shape)),
      references: fields.flatMap((field) => {
        const entity = referenceOf(type.entity, field);
        return entity ? [{ field, entity }] : [];
      }),
      privateFields: fields.filter((field) => !(field in type.schema.shape)),
    };
    this.all.push(known);
    for (const by of LOOKUPS) this.index[by].set(known[by], known);
  }

  find(by: Lookup, value: unknown): KnownType | undefined {
    return this.index[by].get(value);
  }

  get(by: Lookup, value: unknown): KnownType {
    const type = this.find(by, value);
    if (!type) throw new TypeError(`No record type has the ${by} ${String(value)}`);
    return type;
  }
}

/** The provider with which a module registers one of its record types. */
export function syncs<T extends SyncedRecord>(
  type: RecordType<T> | ((types: RecordTypes) => RecordType<T>),
): Provider {
  return {
    provide: Symbol(type.name),
    inject: [RecordTypes],
    useFactory: (types: RecordTypes) =>
      types.add((typeof type === 'function' ? type(types) : type) as unknown as RecordType),
  };
}
