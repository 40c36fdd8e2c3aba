/** The same SQLite, but `before` runs ahead of each statement, and may fail it. */
export function watchedSqlite(sqlite, before) {
  return {
    async open(name) {
      const connection = await sqlite.open(name);
      async function query(sql, params) {
        await before(sql, params, name);
        return connection.query(sql, params);
      }
      return { ...connection, query };
    },
  };
}
