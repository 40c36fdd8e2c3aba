/** The triggers that every synced table needs. Its migration creates them. */
export function noteChanges(table: string): string {
  return Object.entries({ insert: 'NEW', update: 'NEW', delete: 'OLD' })
    .map(
      ([event, rows]) => `CREATE TRIGGER note_${event} AFTER ${event} ON "${table}"
        REFERENCING ${rows} TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION note_changes()`,
    )
    .join(';');
}

/** For a table whose `column` decides who sees other records too, so that they follow it. */
export function noteMoves(table: string, column: string): string {
  return `CREATE TRIGGER note_move AFTER UPDATE ON "${table}" FOR EACH ROW
    WHEN (OLD."${column}" IS DISTINCT FROM NEW."${column}") EXECUTE FUNCTION note_change('moved')`;
}

/** What the first migrations create, and a later one replaces with `noteChanges`. */
export function noteEachRow(table: string): string {
  return `CREATE TRIGGER note_change AFTER INSERT OR UPDATE OR DELETE ON "${table}"
    FOR EACH ROW EXECUTE FUNCTION note_change()`;
}
