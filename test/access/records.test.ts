import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { SYNCED_TABLES } from '@/services/tables';
import { addCompany, draftAt, pushAll, sendDrafts } from '../support/company.ts';
import { makeOp } from '../support/server.ts';
import { phoneOf, serverForSuite } from '../support/suite.ts';
import { asRow, cellsOf, ENTITIES, NOBODY } from './table.ts';

const server = await serverForSuite();
const company = await addCompany(server);
const NAMES = Object.keys(ENTITIES);

const byEntity = (rowOf) => Object.fromEntries(NAMES.map((name) => [name, rowOf(name)]));
const tableOf = (cells) => byEntity((name) => asRow(cells.filter(({ entity }) => entity === name)));

/** A cell for every entity, role and site, each with a record of its own. */
async function prepare(how) {
  const cells = NAMES.flatMap((entity) =>
    cellsOf(company).map((cell) => {
      const draft = draftAt(cell.site);
      return { ...cell, entity, draft, record: draft[how](entity) };
    }),
  );
  await sendDrafts(cells.map(({ draft }) => draft));
  return cells;
}

/** Sends the ops that the table forbids and sees that they change nothing, then sends the rest. */
async function expectTableHolds(kind, cells, payloadOf) {
  const expected = byEntity((name) => ENTITIES[name][kind] ?? NOBODY);
  const isListed = ({ entity, column, letter }) =>
    expected[entity].split('|')[column].includes(letter);
  const tries = cells.map((cell) => ({ ...cell, op: makeOp(cell.entity, kind, payloadOf(cell)) }));
  const forbidden = tries.filter((cell) => !isListed(cell));

  const { cursor } = await server.admin.pull();
  await pushAll(forbidden);
  const { changes, removed } = await server.admin.pull(cursor);
  await pushAll(tries.filter(isListed));

  expect(
    tableOf(tries.map((cell) => ({ ...cell, isAllowed: cell.result.status === 200 }))),
  ).toEqual(expected);
  expect(
    forbidden
      .filter(({ result }) => result.status !== 403)
      .map(({ entity, result }) => [entity, result]),
  ).toEqual([]);
  expect(Object.keys({ ...changes, ...removed })).toEqual(['refusedOp']);
  return tries.filter(isListed);
}

const stored = await prepare('stored');
const keyOf = ({ record: { id = randomUUID(), key, paymentId } }) => ({ id, key, paymentId });

test('the table has every entity that the phone or the server syncs', async () => {
  const tables = await server.sql(
    `SELECT relname FROM pg_trigger JOIN pg_class c ON c.oid = tgrelid WHERE tgname = 'note_insert'`,
  );

  expect(SYNCED_TABLES.map(({ name }) => name).sort()).toEqual(NAMES.toSorted());
  expect(
    tables
      .map(({ relname }) => relname.replace(/_(.)/g, (_, letter) => letter.toUpperCase()))
      .sort(),
  ).toEqual(NAMES.toSorted());
});

test('each role pulls what the table says, and no more', async () => {
  const pulled = {};
  for (const [letter, user] of Object.entries(company.users))
    pulled[letter] = (await user.pull()).changes;

  const cells = stored.map((cell) => {
    const field = ['id', 'key', 'recordId'].find((name) => cell.record[name]);
    return {
      ...cell,
      isAllowed: pulled[cell.letter][cell.entity]?.some((one) => one[field] === cell.record[field]),
    };
  });

  expect(tableOf(cells)).toEqual(byEntity((name) => ENTITIES[name].pull));
  expect(JSON.stringify(pulled)).not.toMatch(/"login"|password|argon2/i);
});

test('a phone, which pulls tables, holds every kind of record as the API gives it', async () => {
  const phone = await phoneOf(server.admin);
  const { changes } = await server.admin.pull();

  for (const name of NAMES) {
    const held = new Map((await phone.records(name)).map((one) => [one.id ?? one.key, one]));
    expect(
      changes[name].map((one) => held.get(one.id ?? one.key)),
      name,
    ).toMatchObject(changes[name]);
  }
});

test('each role creates what the table says, and no more', async () => {
  await expectTableHolds('create', await prepare('fresh'), ({ record }) => record);
});

test('a push answers with each record as a pull then gives it, in full or briefly', async () => {
  const isTaken = ({ result }) => result.status === 200;
  const tries = (await prepare('fresh')).map((cell) => ({
    ...cell,
    op: makeOp(cell.entity, 'create', cell.record),
  }));
  for (const user of Object.values(company.users)) {
    const own = tries.filter((cell) => cell.user === user);
    await pushAll(own);
    const { changes } = await user.pull();
    const taken = own.filter(isTaken);
    const { results } = await user.call('POST', '/sync/ops', {
      ops: taken.map(({ op }) => op),
      brief: true,
    });

    expect(taken).not.toEqual([]);
    taken.forEach(({ entity, op, result }, index) => {
      const [record] = result.records[entity] ?? [];
      const { changed } = results[index];
      const pulled = changes[entity]?.find(
        ({ id, key }) => id === record?.id && key === record.key,
      );
      expect(record, entity).toEqual(pulled);
      expect({ ...(changed && op.payload), ...changed }, entity).toMatchObject(record ?? {});
    });
  }
});

test('each role updates what the table says, and no more', async () => {
  const taken = await expectTableHolds('update', stored, (cell) => ({
    ...keyOf(cell),
    ...cell.draft.change(cell.entity),
  }));

  for (const { entity, draft, result } of taken)
    expect(result.records[entity][0], entity).toMatchObject(draft.change(entity));
});

test('each role deletes what the table says, and no more', async () => {
  const taken = await expectTableHolds('delete', stored, keyOf);

  for (const { entity, result } of taken)
    expect(result.records[entity]?.[0].deleted ?? true, entity).toBe(true);
});
