import type { EntityMetadata } from 'typeorm';

export type Column = EntityMetadata['columns'][number];

function wireValue({ databaseName, type }: Column): string {
  return type === 'timestamptz'
    ? `to_char(r."${databaseName}" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : `r."${databaseName}"`;
}

/** A select list over the alias `r` that gives each field as it is on the wire. */
export function wireColumns(metadata: EntityMetadata, fields?: readonly string[]): string {
  return metadata.columns
    .filter(({ propertyName, isSelect }) => fields?.includes(propertyName) ?? isSelect)
    .map((column) => `${wireValue(column)} AS "${column.propertyName}"`)
    .join(', ');
}

/** SQL over `r` that gives these fields as a `TableRow`. */
export function tableRow(metadata: EntityMetadata, fields: readonly string[]): string {
  const values = fields.map((field) => {
    const column = metadata.findColumnWithPropertyName(field) as Column;
    const value = wireValue(column);
    if (column.isArray) return `to_json(${value})::text`;
    if (column.type === 'jsonb') return `${value}::text`;
    return column.type === 'boolean' ? `${value}::int` : value;
  });
  return `json_build_array(${values.join()})`;
}
