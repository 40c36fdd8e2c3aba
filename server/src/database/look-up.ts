/** SQL over `r`: one column of the record that a field points to. */
export function lookUp(table: string, column: string, field = `${table}Id`): string {
  return `(SELECT other."${column}" FROM "${table}" other WHERE other.id = r."${field}")`;
}
