import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import Database from 'better-sqlite3';

export function tablesIn(sqlite) {
  return sqlite
    .prepare(`SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'`)
    .pluck()
    .all();
}

export function dumpPhone(file) {
  const sqlite = new Database(file);
  const column = (query, ...values) => sqlite.prepare(query).pluck().all(values);
  const inserts = tablesIn(sqlite).flatMap((table) => {
    const values = column('SELECT name FROM pragma_table_info(?)', table).map(
      (name) => `quote("${name}")`,
    );
    return column(`SELECT concat_ws(',', ${values}) FROM "${table}"`).map(
      (row) => `INSERT INTO "${table}" VALUES (${row})`,
    );
  });
  const statements = [
    `PRAGMA user_version = ${column('PRAGMA user_version')}`,
    ...column(`SELECT sql FROM sqlite_master WHERE name NOT LIKE 'sqlite%'`).map((sql) =>
      sql.replace(/\s+/g, ' '),
    ),
    ...inserts,
  ];
  sqlite.close();
  return `${statements.join(';\n')};\n`;
}

/** Without comments, and without the commands that only psql knows. */
export function dumpServer(url) {
  const options = ['--inserts', '--no-owner', '--no-privileges', '--exclude-table-data=session'];
  return String(execFileSync('pg_dump', [...options, `--dbname=${url}`])).replace(
    /^(--.*|\\.*)?\n/gm,
    '',
  );
}

/** Base64, by path. */
export function dumpFiles(folder) {
  const paths = readdirSync(folder, { recursive: true }).filter((path) =>
    statSync(join(folder, path)).isFile(),
  );
  return Object.fromEntries(
    paths.map((path) => [path, readFileSync(join(folder, path), 'base64')]),
  );
}

export function loadFiles(folder, files) {
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), content, 'base64');
  }
}
