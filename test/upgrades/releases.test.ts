import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { foldText } from '@shelfround/domain';
import Database from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { updateCustomer } from '@/services/entities/customers';
import { submitDraft } from '@/services/entities/orderDrafts';
import { SYNCED_TABLES } from '@/services/tables';
import { needsAttention } from '../support/attention.ts';
import { runScript } from '../support/command.ts';
import { download } from '../support/media.ts';
import { newPhone } from '../support/phone.ts';
import { PASSWORD } from '../support/server.ts';
import { serverForSuite } from '../support/suite.ts';
import { loadFiles, tablesIn } from './dumps.ts';

const RELEASES = join(import.meta.dirname, 'releases');
const server = await serverForSuite();
const { admin, env, sql } = server;

function phoneRows(file) {
  const sqlite = new Database(file);
  const rows = tablesIn(sqlite).map((table) => [
    table,
    sqlite.prepare(`SELECT * FROM "${table}"`).all(),
  ]);
  sqlite.close();
  return Object.fromEntries(rows);
}

function loadServer(release) {
  const dump = readFileSync(join(RELEASES, release, 'server.sql'), 'utf8');
  return sql(`DROP SCHEMA public CASCADE; CREATE SCHEMA public; ${dump}; RESET ALL`);
}

async function serverRows() {
  const rows = {};
  for (const { tablename } of await sql(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  ))
    rows[tablename] = await sql(`TABLE "${tablename}"`);
  // A note of 0.1.0 names one record.
  rows.change_note = rows.change_note.map(({ recordId, ...note }) => ({
    recordIds: [recordId],
    ...note,
  }));
  return rows;
}

function expectAllKept(before, after) {
  for (const [table, rows] of Object.entries(before))
    expect(after[table], table).toEqual(
      expect.arrayContaining(rows.map((row) => expect.objectContaining(row))),
    );
}

test.each(readdirSync(RELEASES))(
  'what %s stored opens whole, and its unsent work then syncs once',
  async (release) => {
    const read = (name) => readFileSync(join(RELEASES, release, name), 'utf8');
    const files = JSON.parse(read('files.json'));

    await server.restart(async () => {
      await loadServer(release);
      loadFiles(env.MEDIA_DIR, files.media);
      const before = await serverRows();
      // This migrates too and, unlike a server, tidies nothing away for its age.
      const migration = await runScript(
        ['server/src/commands/create-admin.ts', '--login', 'new'],
        env,
        PASSWORD,
      );
      expect(migration).toMatchObject({ exitCode: 0 });
      expectAllKept(before, await serverRows());
    });
    await admin.signIn('admin', PASSWORD);

    const phone = await newPhone();
    onTestFinished(() => phone.stop());
    const [{ id: userId }] = await sql(`SELECT id FROM "user" WHERE login = 'admin'`);
    const file = join(phone.folder, `${userId}.db`);
    new Database(file).exec(read('phone.sql')).close();
    loadFiles(join(phone.folder, 'documents'), files.documents);
    const before = phoneRows(file);
    await phone.signIn(admin);

    expect(new Set(before.outbox.map(({ status }) => status))).toEqual(
      new Set(['accepted', 'failed', 'queued']),
    );
    expectAllKept(before, phoneRows(file));
    for (const { name, schema, searchFields } of SYNCED_TABLES) {
      for (const record of await phone.records(name)) {
        expect(record).toMatchObject(schema.parse(record));
        const searched = searchFields?.map((field) => record[field]).join(' ');
        expect(record.search).toBe(searched && foldText(searched));
      }
    }

    await phone.sync();
    const [kiosk, ...others] = await phone.unsent();
    expect([kiosk, ...others]).toMatchObject([{ code: 'duplicate' }, { code: 'missing_record' }]);
    const [cafe] = await sql(`SELECT id FROM customer WHERE code = 'CAFE'`);
    await updateCustomer(phone.store, kiosk.recordId, { code: 'KIOSK' });
    await submitDraft(phone.store, cafe.id);
    await phone.sync();

    expect(await phone.unsent()).toEqual([]);
    const orders = await sql(
      'SELECT total::int FROM "order" WHERE "customerId" IN ($1, $2) ORDER BY 1',
      [cafe.id, kiosk.recordId],
    );
    expect(orders.map(({ total }) => total)).toEqual([5, 10, 15, 20, 25]);
    for (const { id, fileName } of before.held_file ?? [])
      expect((await download(admin, id)).toString('base64')).toBe(files.documents[fileName]);
    const { changes } = await admin.pull();
    for (const { name } of SYNCED_TABLES)
      expectAllKept({ [name]: changes[name] ?? [] }, { [name]: await phone.records(name) });
  },
  180_000,
);

test('flags that the office acknowledged under 0.2.0 stay acknowledged', async () => {
  let unseen;
  await server.restart(async () => {
    await loadServer('0.2.0');
    const [seen, grown] = await sql(`SELECT id FROM visit ORDER BY id`);
    unseen = grown.id;
    await sql(`UPDATE visit SET flags = '["no_location"]' WHERE id = $1`, [seen.id]);
    await sql(`UPDATE visit SET flags = '["no_location", "overlapping"]' WHERE id = $1`, [unseen]);
    await sql(
      `INSERT INTO decision (id, "updatedAt", "deciderId", entity, "recordId", label, action, note, reasons)
       SELECT id, now(), "userId", 'visit', id, '', 'acknowledge', '', '["no_location"]' FROM visit WHERE flags <> '[]'`,
    );
  });
  await admin.signIn('admin', PASSWORD);

  const items = await needsAttention(admin);

  expect(items.filter(({ kind }) => kind === 'visit')).toMatchObject([{ id: unseen }]);
}, 180_000);
