/** The trigger that every synced table needs. Its migration creates it. */
export function noteChanges(table: string): string {
  return `CREATE TRIGGER note_change AFTER INSERT OR UPDATE OR DELETE ON "${table}"
    FOR EACH ROW EXECUTE FUNCTION note_change()`;
}

/** For a table whose `column` decides who sees other records too, so that they follow it. */
export function noteMoves(table: string, column: string): string {
  return `CREATE TRIGGER note_move AFTER UPDATE ON "${table}" FOR EACH ROW
    WHEN (OLD."${column}" IS DISTINCT FROM NEW."${column}") EXECUTE FUNCTION note_change('moved')`;
}
