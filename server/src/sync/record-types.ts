import { Injectable, type Provider } from '@nestjs/common';
import { DataSource, type ObjectLiteral, type ObjectType } from 'typeorm';
import { wireColumns } from '../database/bulk.ts';
import type { RecordType, SyncedRecord } from './record-type.ts';

/** A record type with what its entity's metadata tells. */
export type KnownType = RecordType & {
  table: string;
  /** The field that names a record. Its column is always called `id`. */
  keyField: string;
  /** SQL over `r`: the select list of the wire's fields, and the array of the record's scopes. */
  columnsSql: string;
  scopesSql: string;
  references: { field: string; entity: ObjectType<ObjectLiteral> }[];
};

@Injectable()
export class RecordTypes {
  readonly all: KnownType[] = [];

  constructor(private readonly database: DataSource) {}

  add(type: RecordType): void {
    const metadata = this.database.getMetadata(type.entity);
    this.all.push({
      ...type,
      table: metadata.tableName,
      keyField: metadata.primaryColumns[0]?.propertyName ?? 'id',
      columnsSql: wireColumns(metadata, Object.keys(type.schema.shape)),
      scopesSql: `(${['ARRAY[]::text[]', ...type.scopes.map(({ sql }) => `(${sql})`)].join(' || ')})`,
      references: metadata.foreignKeys.flatMap(({ columns, referencedEntityMetadata }) =>
        columns.map(({ propertyName }) => ({
          field: propertyName,
          entity: referencedEntityMetadata.target as ObjectType<ObjectLiteral>,
        })),
      ),
    });
  }

  find(by: 'name' | 'table' | 'entity', value: unknown): KnownType | undefined {
    return this.all.find((type) => type[by] === value);
  }

  get(by: 'name' | 'table' | 'entity', value: unknown): KnownType {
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
