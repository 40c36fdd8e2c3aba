import { applyDecorators } from '@nestjs/common';
import { Column, ForeignKey, PrimaryColumn, type ColumnOptions, type ObjectType } from 'typeorm';

// Entities hold values as they are on the wire, so that each can implement its domain type.

export function InstantColumn(options: ColumnOptions = {}): PropertyDecorator {
  return Column({
    type: 'timestamptz',
    transformer: {
      to: (value: unknown) => value,
      from: (value: Date | null) => value?.toISOString() ?? null,
    },
    ...options,
  });
}

export function MoneyColumn(options: ColumnOptions = {}): PropertyDecorator {
  return Column({
    type: 'numeric',
    precision: 15,
    scale: 4,
    transformer: {
      to: (value: unknown) => value,
      from: (value: string | null) => (value === null ? null : Number(value)),
    },
    ...options,
  });
}

export function CoordinateColumn(): PropertyDecorator {
  return Column('double precision', { nullable: true });
}

type Target = () => ObjectType<RecordEntity>;

const REFERS_TO = Symbol('refersTo');

/** The entity whose id a field holds, if it holds one. */
export function referenceOf(
  entity: ObjectType<object>,
  field: string,
): ObjectType<RecordEntity> | undefined {
  return (
    Reflect.getMetadata(REFERS_TO, entity.prototype as object, field) as Target | undefined
  )?.();
}

/**
 * The id of a record of a kind that is never removed. An op waits until that record exists, so the
 * busiest tables are spared a foreign key, which costs as much as the rest of an insert.
 */
export function LastingReferenceColumn(
  target: Target,
  options: ColumnOptions = {},
): PropertyDecorator {
  return applyDecorators(Column({ type: 'uuid', ...options }), Reflect.metadata(REFERS_TO, target));
}

/** Another record's id. The check is deferred, so that a push can write its tables in any order. */
export function ReferenceColumn(target: Target, options: ColumnOptions = {}): PropertyDecorator {
  return applyDecorators(
    LastingReferenceColumn(target, options),
    ForeignKey(target, { deferrable: 'INITIALLY DEFERRED' }),
  );
}

export abstract class RecordEntity {
  @PrimaryColumn('uuid') id!: string;
  @InstantColumn() updatedAt!: string;
}
